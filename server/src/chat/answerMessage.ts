import type { Sport } from '../races/raceSchemas.js';
import { answerNumberStatement } from './answerNumberStatement.js';
import { answerRaceIntent, answerRaceName } from './answerRaceIntent.js';
import type { ChatContext, ChatResponse } from './chatTypes.js';
import { type Intent, type Refusal, parseMessage } from './parseMessage.js';
import type { RaceFinder } from './raceFinder.js';

const REFUSAL_REPLIES: Record<Refusal, string> = {
  question:
    'I can’t answer questions, but Search shows how each race fits you. Tell me when you want to add, drop or register one.',
  negation: 'OK, I’ll leave things as they are.',
  uncertainty: 'No rush. Tell me when you’ve decided.',
  intention: 'Sounds like a plan. Tell me when it’s done and I’ll record it.',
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
    const raceResponse = intent.alternative && (await answerIntent(intent.alternative, context, raceFinder));
    return raceResponse?.proposedAction ? raceResponse : answerNumberStatement(intent.text, context);
  }
  if (intent.type !== 'noAction') return answerRaceIntent(intent, context, raceFinder);
  return (
    (await answerRaceName(intent.text, context, raceFinder)) ?? { text: `${INTRODUCTION} ${EXAMPLES[context.sport]}` }
  );
}

export function answerMessage(context: ChatContext, raceFinder: RaceFinder): Promise<ChatResponse> {
  return answerIntent(parseMessage(context.text), context, raceFinder);
}
