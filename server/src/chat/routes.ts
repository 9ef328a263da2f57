import { toCalendarDate } from '../dates/calendarDate.js';
import type { Dependencies } from '../Dependencies.js';
import { createRoute, type Route } from '../http/createRoute.js';
import { answerMessage } from './answerMessage.js';
import { chatEndpoints } from './contract.js';
import { createRaceFinder } from './raceFinder.js';

export function createChatRoutes({ database, getNow }: Dependencies): Route[] {
  const raceFinder = createRaceFinder(database);
  return [
    createRoute(chatEndpoints.sendChatMessage, ({ body }) => {
      const { sport = 'run', unitSystem = 'metric', today = toCalendarDate(getNow()) } = body;
      return answerMessage({ ...body, sport, unitSystem, today }, raceFinder);
    }),
  ];
}
