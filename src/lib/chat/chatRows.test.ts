import { buildTimestamp, TODAY } from '../../../test/support/builders';
import { buildChatRows } from './chatRows';

function buildMessage(id, date, time) {
  return { id, role: 'user', text: id, at: buildTimestamp(date, time) };
}

function listRowNames(messages) {
  return buildChatRows(messages, TODAY).map((row) => row.label ?? row.key);
}

it('puts a separator before each local day', () => {
  const messages = [
    buildMessage('a', '2026-12-31', '23:30'),
    buildMessage('b', '2027-01-10', '00:30'),
    buildMessage('c', '2027-01-10', '23:30'),
    buildMessage('d', TODAY, '00:30'),
  ];

  expect(listRowNames(messages)).toEqual(['Thu 31 Dec 2026', 'a', 'Yesterday', 'b', 'c', 'Today', 'd']);
});
