import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

export const CSV_HEADER = 'id,name,date,lat,lon,distanceKm,gainM,road,gravel,trail,cutoffMin,sport,registrationUrlOpen';

export const SPRING_HALF = {
  id: 'r_102',
  name: 'Spring Half',
  date: '2027-04-13',
  lat: 51.5,
  lon: -0.12,
  distanceKm: 21.1,
  gainM: 120,
  surface: { road: 1, gravel: 0, trail: 0 },
  cutoffMin: 210,
  sport: 'run',
  registrationUrlOpen: true,
};

/** Returns the CSV row of SPRING_HALF, with the text of some cells replaced. */
export function buildCsvRow(cells = {}) {
  const values = { ...SPRING_HALF, ...SPRING_HALF.surface, ...cells };
  return CSV_HEADER.split(',')
    .map((column) => values[column])
    .join(',');
}

export function buildCsv(...rows) {
  return [CSV_HEADER, ...rows.map(buildCsvRow)].join('\n');
}

/** Call once at the top level of a test file. The directory is removed after its tests. */
export async function setUpFileDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'startworthy-catalog-'));
  afterAll(() => rm(directory, { recursive: true }));

  return async function writeCatalogFile(content, fileName = 'races.csv') {
    const filePath = join(directory, fileName);
    await writeFile(filePath, content);
    return filePath;
  };
}
