import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { Database } from '../database/Database.js';
import { CatalogFileError } from './CatalogFileError.js';
import { importRaces, previewImport, type ImportSummary } from './importRaces.js';
import { readCatalogFile } from './readCatalogFile.js';

const USAGE = 'Usage: npm run catalog:import --prefix server -- FILE [--dry-run]';

function formatReport(summary: ImportSummary, ignoredColumns: Set<string>, isDryRun: boolean): string {
  const counts = `${summary.addedCount} added, ${summary.changedCount} changed, ${summary.unchangedCount} unchanged`;
  const result = `${isDryRun ? 'Dry run, nothing saved' : 'Imported'}: ${counts}`;
  return ignoredColumns.size > 0 ? `Ignored columns: ${[...ignoredColumns].join(', ')}\n${result}` : result;
}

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
    const summary = await (isDryRun ? previewImport : importRaces)(database, races, now);
    return formatReport(summary, ignoredColumns, isDryRun);
  } catch (error) {
    if (error instanceof CatalogFileError) throw new CatalogFileError([...error.problems, 'Nothing was imported.']);
    throw error;
  }
}
