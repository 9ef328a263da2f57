import { countDaysBetween, toCalendarDate } from '../dates/calendarDate';
import { formatWeekdayDate } from '../dates/formatDate';
import type { ChatMessage } from '../records';

export const MAX_MESSAGE_LENGTH = 500;

export type ChatRow = { key: string } & ({ type: 'day'; label: string } | { type: 'message'; message: ChatMessage });

function formatDayLabel(date: string, today: string): string {
  if (date === today) return 'Today';
  return countDaysBetween(date, today) === 1 ? 'Yesterday' : formatWeekdayDate(date, today);
}

/** `messages`, which must be oldest first, with a separator before each local day. */
export function buildChatRows(messages: ChatMessage[], today: string): ChatRow[] {
  const rows: ChatRow[] = [];
  let lastDate: string | undefined;
  for (const message of messages) {
    const date = toCalendarDate(message.at);
    if (date !== lastDate) rows.push({ type: 'day', key: `day:${date}`, label: formatDayLabel(date, today) });
    rows.push({ type: 'message', key: message.id, message });
    lastDate = date;
  }
  return rows;
}
