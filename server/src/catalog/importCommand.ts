import { runCommand } from '../runtime/runCommand.js';
import { runImportCommand } from './runImportCommand.js';

await runCommand(async (database) => {
  console.log(await runImportCommand(database, process.argv.slice(2), process.env, new Date()));
});
