import { countDaysBetween, toCalendarDate } from '../dates/calendarDate';
import { formatWeekdayDate } from '../dates/formatDate';
import type { ChatMessage } from '../records';

export const MAX_MESSAGE_LENGTH = 500;

export type ChatRow = { key: string } & (
  | { type: 'day'; label: string }
  | { type: 'message'; message: ChatMessage }
  /** A message that the server has not answered yet. */
  | { type: 'pending'; text: string }
);

function formatDayLabel(date: string, today: string): string {
  if (date === today) return 'Today';
  return countDaysBetween(date, today) === 1 ? 'Yesterday' : formatWeekdayDate(date, today);
}

/** `messages`, which must be oldest first, with a separator before each local day. */
export function buildChatRows(messages: ChatMessage[], pendingText: string | undefined, today: string): ChatRow[] {
  const rows: ChatRow[] = [];
  let lastDate: string | undefined;

  function appendRow(row: ChatRow, date: string): void {
    if (date !== lastDate) rows.push({ type: 'day', key: `day:${date}`, label: formatDayLabel(date, today) });
    rows.push(row);
    lastDate = date;
  }

  for (const message of messages) {
    appendRow({ type: 'message', key: message.id, message }, toCalendarDate(new Date(message.at)));
  }
  if (pendingText !== undefined) appendRow({ type: 'pending', key: 'pending', text: pendingText }, today);
  return rows;
}
