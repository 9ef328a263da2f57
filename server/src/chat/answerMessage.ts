import type { Sport } from '../races/raceSchemas.js';
import { answerNumberStatement } from './answerNumberStatement.js';
import { answerRaceIntent, answerRaceName } from './answerRaceIntent.js';
import type { ChatContext, ChatResponse } from './chatTypes.js';
import type { Refusal } from './findRefusal.js';
import { type Intent, parseMessage } from './parseMessage.js';
import type { RaceFinder } from './raceFinder.js';

const REFUSAL_REPLIES: Record<Refusal, string> = {
  question:
    'I can’t answer questions, but Search shows how each race fits you. Tell me when you want to add, drop or register one.',
  negation: 'OK, I’ll leave things as they are. Tell me when you want a change.',
  uncertainty: 'No rush. Tell me when you’ve decided.',
  intention: 'Sounds like a plan. Tell me when it’s done and I’ll record it.',
  otherPerson: 'I only keep your own races and numbers. If it’s yours, start with “I”, like “I signed up for Berlin”.',
  otherAction: 'I can only add, drop or register a race. For other changes, open it in Races.',
  severalActions: 'One change at a time, please. Send the first and we’ll take it from there.',
};

const INTRODUCTION = 'I can add, drop or register a race, or update one of your numbers.';
const EXAMPLES: Record<Sport, string> = {
  run: 'Try “add Manchester Marathon”, “signed up for Berlin”, “drop the half” or “my threshold pace is 4:50”.',
  ride: 'Try “add Mallorca 312”, “signed up for the Fred Whitton”, “drop Dirty Reiver” or “FTP 260”.',
};

async function answerIntent(intent: Intent, context: ChatContext, raceFinder: RaceFinder): Promise<ChatResponse> {
  if (intent.type === 'refusal') return { text: REFUSAL_REPLIES[intent.refusal] };
  if (intent.type === 'setNumber') {
    const raceResponse = intent.alternative && (await answerRaceIntent(intent.alternative, context, raceFinder));
    if (raceResponse?.proposedAction) return raceResponse;
    return intent.refusal ? { text: REFUSAL_REPLIES[intent.refusal] } : answerNumberStatement(intent.text, context);
  }
  if (intent.type !== 'noAction') return answerRaceIntent(intent, context, raceFinder);
  return (
    (await answerRaceName(intent.text, context, raceFinder)) ?? { text: `${INTRODUCTION} ${EXAMPLES[context.sport]}` }
  );
}

export function answerMessage(context: ChatContext, raceFinder: RaceFinder): Promise<ChatResponse> {
  return answerIntent(parseMessage(context.text), context, raceFinder);
}
