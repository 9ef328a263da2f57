import { parseArgs } from 'node:util';

import { closeDatabase } from '../src/database/Database.js';
import { createLogger } from '../src/runtime/createLogger.js';
import { runMain } from '../src/runtime/runCommand.js';
import { openDevDatabase } from './devDatabase.js';
import { importMatchingRaces } from './importMatchingRaces.js';

await runMain(async () => {
  const { values, positionals } = parseArgs({
    options: { count: { type: 'string', default: '1' } },
    allowPositionals: true,
  });
  if (!/^[1-9]\d?$/.test(values.count)) {
    throw new Error(`Invalid count: expected an integer from 1 to 99, received "${values.count}"`);
  }

  const database = await openDevDatabase(createLogger('warn'));
  const races = await importMatchingRaces(
    database,
    { email: positionals[0], raceCount: Number(values.count) },
    new Date(),
  );
  for (const { id, name, date } of races) console.log(`Added ${name} on ${date} (${id})`);
  await closeDatabase(database);
});
