import { answerNumberStatement } from './answerNumberStatement.js';
import { answerRaceIntent } from './answerRaceIntent.js';
import type { ChatContext, ChatResponse } from './chatTypes.js';
import { type Refusal, parseMessage } from './parseMessage.js';
import type { RaceFinder } from './raceFinder.js';

const RACE_EXAMPLES = '“add Manchester Marathon”, “signed up for Berlin”, “drop the half”';
const NUMBER_EXAMPLES = { run: '“my threshold pace is 4:50”', ride: '“FTP 260”' };

function describeRefusal(refusal: Refusal, { sport }: ChatContext): string {
  const examples = `Try ${RACE_EXAMPLES} or ${NUMBER_EXAMPLES[sport]}.`;
  const replies: Record<Refusal, string> = {
    question: `I can’t answer questions, but Search shows how each race fits you. To change something, just say so. ${examples}`,
    negation: 'OK, I’ll leave things as they are.',
    uncertainty: 'No rush. Tell me when you’ve decided.',
    severalActions: 'One change at a time, please. Send the first and we’ll take it from there.',
    notUnderstood: `I can add, drop or register a race, or update one of your numbers. ${examples}`,
  };
  return replies[refusal];
}

export async function answerMessage(context: ChatContext, raceFinder: RaceFinder): Promise<ChatResponse> {
  const intent = parseMessage(context.text);
  if (intent.type === 'none') return { text: describeRefusal(intent.refusal, context) };
  if (intent.type === 'setNumber') return answerNumberStatement(intent.text, context);
  return answerRaceIntent(intent, context, raceFinder);
}
