import { runCommand } from '../runtime/runCommand.js';
import { runDisputesCommand } from './runDisputesCommand.js';

await runCommand(async (database) => {
  console.log(await runDisputesCommand(database, process.argv.slice(2), new Date()));
});
