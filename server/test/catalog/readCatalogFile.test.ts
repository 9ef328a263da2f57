import { truncate } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';

import { readCatalogFile } from '../../src/catalog/readCatalogFile.js';
import { CSV_HEADER, SPRING_HALF, buildCsv, buildCsvRow, setUpFileDirectory } from './support.js';

const writeCatalogFile = await setUpFileDirectory();

const CLEAN_CSV = buildCsv({});
const toSemicolonCsv = (csv) => csv.replaceAll(',', ';').replaceAll('.', ',');

async function readRaces(content, fileName) {
  const races = [];
  for await (const race of (await readCatalogFile(await writeCatalogFile(content, fileName))).races) races.push(race);
  return races;
}

async function readProblems(content, fileName) {
  return readRaces(content, fileName).then(
    () => [],
    (error) => error.problems,
  );
}

describe('CSV catalog', () => {
  it.each([
    ['nothing unusual', CLEAN_CSV],
    ['a BOM', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', `${CLEAN_CSV.replace('\n', '\r\n')}\r\n`],
    ['semicolons and decimal commas', toSemicolonCsv(CLEAN_CSV)],
    ['tabs in UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
    ['other header case and spaces', CLEAN_CSV.replace('id,name', ' ID , Name').replace('distanceKm', 'Distance (km)')],
    ['blank rows', `\n${CSV_HEADER}\n\n,,,,\n${buildCsvRow()}\n  \n`],
    ['a title row', `Races 2027, "final" list\n\n${CLEAN_CSV}`],
    ['a title row above semicolons', `Races, spring, 2027\n${toSemicolonCsv(CLEAN_CSV)}`],
    ['empty trailing columns', CLEAN_CSV.replace(/$/gm, ',,')],
    ['spreadsheet values', buildCsv({ sport: 'Run ', registrationUrlOpen: 'TRUE', road: '100%', trail: '' })],
  ])('reads a file with %s', async (_, content) => {
    expect(await readRaces(content)).toEqual([{ ...SPRING_HALF, isCancelled: false }]);
  });

  it.each([
    '2027/04/13',
    '13/04/2027',
    '4/13/2027',
    '13.04.2027',
    '13-Apr-27',
    '"April 13, 2027"',
    '2027-04-13 00:00:00',
  ])('reads the date %s', async (date) => {
    expect(await readRaces(buildCsv({ date }))).toMatchObject([{ date: '2027-04-13' }]);
  });

  it('reads a comma as a thousands separator beside decimal points', async () => {
    expect(await readRaces(buildCsv({ gainM: '"1,200"' }))).toMatchObject([{ gainM: 1200 }]);
  });

  it('tells thousands from three decimals beside decimal commas', async () => {
    const csv = toSemicolonCsv(buildCsv({ distanceKm: 42.195, gainM: 'GAIN' })).replace('GAIN', '1.200');

    expect(await readRaces(csv)).toMatchObject([{ distanceKm: 42.195, gainM: 1200 }]);
  });

  it('reads a decimal comma in a distance that is too long to be thousands', async () => {
    expect(await readRaces(buildCsv({ distanceKm: '"42,195"' }))).toMatchObject([{ distanceKm: 42.195 }]);
  });

  it('accepts the surface 0.7 + 0.2 + 0.1', async () => {
    expect(await readProblems(buildCsv({ road: 0.7, gravel: 0.2, trail: 0.1 }))).toEqual([]);
  });

  it.each([
    [
      { date: '03/04/2027' },
      'Invalid date in row 2: ambiguous date, write 2027-04-03 or 2027-03-04, received "03/04/2027"',
    ],
    [
      { date: '2027-02-30' },
      'Invalid date in row 2: expected a date from 2000 to 2099 as YYYY-MM-DD, received "2027-02-30"',
    ],
    [{ gainM: 'abc' }, 'Invalid gainM in row 2: expected a number from 0 to 100000, received "abc"'],
    [{ gainM: '' }, 'Invalid gainM in row 2: expected a number from 0 to 100000, received no value'],
    [{ gainM: '1.200' }, 'Invalid gainM in row 2: ambiguous number, write 1200 or 1.2, received "1.200"'],
    [{ distanceKm: '13.1 mi' }, 'Invalid distanceKm in row 2: expected a number from 0.1 to 5000, received "13.1 mi"'],
    [{ lat: 151.2 }, 'Invalid lat in row 2: expected a number from -90 to 90, received 151.2'],
    [{ sport: 'swim' }, 'Invalid sport in row 2: expected run or ride, received "swim"'],
    [{ name: 'A\0' }, 'Invalid name in row 2: expected text without control characters, received "A\\u0000"'],
    [
      { road: 0.5 },
      'Invalid surface in row 2: expected road, gravel and trail to sum to 1, received {"road":0.5,"gravel":0,"trail":0}',
    ],
  ])('names the row and column of %j', async (cells, expectedProblem) => {
    expect(await readProblems(buildCsv(cells))).toEqual([expectedProblem]);
  });

  it('lists every error with the row number that a spreadsheet shows', async () => {
    const rows = [{ id: 'a', name: '"Two\nlines"' }, { id: 'b', lat: 'x', sport: 'x' }, { id: 'a' }].map(buildCsvRow);

    const problems = await readProblems(['Title', CSV_HEADER, '', ...rows].join('\n'));

    expect(problems.map((problem) => problem.split(':')[0])).toEqual([
      'Invalid lat in row 5',
      'Invalid sport in row 5',
      'Invalid id in row 6',
    ]);
  });

  it('refuses a row with more cells than the header', async () => {
    expect(await readProblems(`${CLEAN_CSV},extra`)).toEqual([expect.stringMatching(/^Invalid column 14 in row 2/)]);
  });

  it('refuses an unclosed quote', async () => {
    const problems = await readProblems(buildCsv({}, { id: 'b', name: '"Open' }, { id: 'c' }));

    expect(problems).toEqual([expect.stringMatching(/^Invalid CSV in row 3, column 2/)]);
  });

  it('refuses text in another encoding', async () => {
    const problems = await readProblems(Buffer.from(buildCsv({ name: 'Zürich' }), 'latin1'));

    expect(problems).toEqual([expect.stringMatching(/^Invalid name in row 2: expected UTF-8 text/)]);
  });

  it('names a missing column', async () => {
    expect(await readProblems(CLEAN_CSV.replace('distanceKm', 'distance (mi)'))).toEqual([
      'Invalid header in row 1: expected a CSV file with the missing columns distanceKm',
    ]);
  });

  it('refuses a duplicate column', async () => {
    expect(await readProblems(`${CSV_HEADER},Date`)).toEqual(['Invalid header in row 1: duplicate column date']);
  });

  it('refuses a file without races', async () => {
    expect(await readProblems(CSV_HEADER)).toEqual(['Invalid file: expected at least one race, received 0']);
  });

  it('refuses a file above 40 MB without reading it', async () => {
    const filePath = await writeCatalogFile('', 'large.csv');
    await truncate(filePath, 40_000_001);

    await expect(readCatalogFile(filePath)).rejects.toThrow('expected at most 40 MB, received 40000001 bytes');
  });
});

describe('JSON catalog', () => {
  it.each([
    ['an array', `${JSON.stringify([SPRING_HALF], null, 2)}\n`],
    ['a BOM', `\uFEFF${JSON.stringify([SPRING_HALF])}`],
    ['a races property', JSON.stringify({ races: [SPRING_HALF] })],
    [
      'numbers as strings',
      JSON.stringify([SPRING_HALF], (_, value) => (typeof value === 'number' ? `${value}` : value)),
    ],
    ['one race', JSON.stringify(SPRING_HALF)],
  ])('reads a file with %s', async (_, content) => {
    expect(await readRaces(content, 'races.json')).toEqual([{ ...SPRING_HALF, isCancelled: false }]);
  });

  it('lists every error by position in the array', async () => {
    const races = [SPRING_HALF, { ...SPRING_HALF, id: 'b', websiteUrl: 'http://example.com' }, 7];

    expect(await readProblems(JSON.stringify(races), 'races.json')).toEqual([
      'Invalid websiteUrl in row 2: expected an https address, received "http://example.com"',
      'Invalid race in row 3: expected a race object, received 7',
    ]);
  });

  it('names the row of a syntax error', async () => {
    const problems = await readProblems(`[${JSON.stringify(SPRING_HALF)}, {"lat": NaN}]`, 'races.json');

    expect(problems).toEqual([expect.stringMatching(/^Invalid JSON in row 2: Unexpected "N"/)]);
  });

  it('reads the elements of a races property before the end of the file', async () => {
    const problems = await readProblems(`{"races": [${JSON.stringify(SPRING_HALF)}, {"lat": NaN}]}`, 'races.json');

    expect(problems).toEqual([expect.stringMatching(/^Invalid JSON in row 2: Unexpected "N"/)]);
  });

  it('refuses text after the array', async () => {
    const json = JSON.stringify([SPRING_HALF]);

    expect(await readProblems(json + json, 'races.json')).toEqual([expect.stringMatching(/^Invalid JSON/)]);
  });

  it('refuses a truncated file', async () => {
    expect(await readProblems(`[${JSON.stringify(SPRING_HALF)}`, 'races.json')).toEqual([
      expect.stringMatching(/^Invalid JSON/),
    ]);
  });
});
