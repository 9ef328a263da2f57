import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Database } from '../database/Database.js';
import { CatalogFileError } from './CatalogFileError.js';
import { importRaces, previewImport } from './importRaces.js';
import { readCatalogFile } from './readCatalogFile.js';

const USAGE = 'Usage: npm run catalog:import --prefix server -- FILE [--dry-run]';

/** Imports the file that `args` names and returns the summary to print. */
export async function runImportCommand(
  database: Database,
  args: string[],
  environment: NodeJS.ProcessEnv,
  now: Date,
): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    options: { 'dry-run': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [fileName, ...extraArguments] = positionals;
  if (fileName === undefined || extraArguments.length > 0) throw new Error(USAGE);
  // npm takes a --dry-run that is written before "--" as its own option, and still runs the script.
  const isDryRun = values['dry-run'] === true || environment.npm_config_dry_run === 'true';

  try {
    // npm runs scripts in the package's directory and keeps the operator's in INIT_CWD.
    const { races, ignoredColumns } = await readCatalogFile(resolve(environment.INIT_CWD ?? '', fileName));
    const { addedCount, changedCount, unchangedCount } = await (isDryRun ? previewImport : importRaces)(
      database,
      races,
      now,
    );
    const summary = `${isDryRun ? 'Dry run, nothing saved' : 'Imported'}: ${addedCount} added, ${changedCount} changed, ${unchangedCount} unchanged`;
    return ignoredColumns.length > 0 ? `Ignored columns: ${ignoredColumns.join(', ')}\n${summary}` : summary;
  } catch (error) {
    if (error instanceof CatalogFileError) throw new CatalogFileError([...error.problems, 'Nothing was imported.']);
    throw error;
  }
}
