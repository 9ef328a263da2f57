import { parseArgs } from 'node:util';
import { z } from 'zod';

import type { Queryable } from '../database/Database.js';
import { MAX_NOTE_LENGTH } from '../http/fieldSchemas.js';
import { listDisputeRows, resolveDispute, type DisputeRow } from './disputes.js';

const USAGE = `Usage:
  disputes list [--all]
  disputes resolve NUMBER "REPLY"    REPLY has 1 to ${MAX_NOTE_LENGTH} characters and is shown to the athlete`;

const positionalsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.literal('resolve'), z.coerce.number().pipe(z.int32()), z.string().trim().min(1).max(MAX_NOTE_LENGTH)]),
]);

/** Replaces control characters, with which an athlete's text could forge lines or send commands to the terminal. */
function sanitizeLine(line: string): string {
  return line.replace(/\p{Cc}+/gu, ' ');
}

function formatDispute(row: DisputeRow): string {
  const status = row.resolvedAt ? 'resolved' : 'open';
  const lines = [
    `#${row.ticketNumber} ${status}, ${row.createdAt.toISOString()}, account ${row.accountId}`,
    `  ${row.targetType} ${row.targetId}: ${row.targetLabel}`,
    ...row.values.map(({ label, value }) => `    ${label}: ${value}`),
    `  Note: ${row.note}`,
    ...(row.reply === null ? [] : [`  Reply: ${row.reply}`]),
  ];
  return lines.map(sanitizeLine).join('\n');
}

/** Returns the text to print. */
export async function runDisputesCommand(database: Queryable, args: string[], now: Date): Promise<string> {
  const { values, positionals } = parseArgs({ args, options: { all: { type: 'boolean' } }, allowPositionals: true });
  const { data: command } = positionalsSchema.safeParse(positionals);
  if (!command) throw new Error(USAGE);

  if (command[0] === 'list') {
    const rows = await listDisputeRows(database, values.all ?? false);
    return rows.length === 0 ? 'No disputes' : rows.map(formatDispute).join('\n\n');
  }

  const [, ticketNumber, reply] = command;
  await resolveDispute(database, ticketNumber, reply, now);
  return `Resolved #${ticketNumber}`;
}
