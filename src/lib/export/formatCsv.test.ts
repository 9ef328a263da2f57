import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsv } from './formatCsv';

function formatLines(records) {
  return formatCsv(records).slice(1).split('\r\n');
}

describe('formatCsv', () => {
  it('starts with a byte order mark, so that spreadsheets keep accents', () => {
    expect(formatCsv([{ city: 'Zürich' }])).toBe('\uFEFFcity\r\nZürich');
  });

  it('keeps a comma, quotes and a line break in one quoted cell', () => {
    expect(formatLines([{ note: 'tired, "ok"\nsore' }])).toEqual(['note', '"tired, ""ok""\nsore"']);
  });

  it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])('keeps the formula %j as text', (note) => {
    expect(formatLines([{ note }])).toEqual(['note', `"'${note}"`]);
  });

  it('keeps a negative number a number', () => {
    expect(formatLines([{ lon: -2.24 }])).toEqual(['lon', '-2.24']);
  });

  it('has a column for a field that the first record lacks', () => {
    expect(formatLines([{ id: 'a' }, { id: 'b', effort: 7 }])).toEqual(['id,effort', 'a,', 'b,7']);
  });

  it('gives each nested field a column', () => {
    expect(formatLines([{ surface: { road: 1, trail: 0 } }])).toEqual(['surface.road,surface.trail', '1,0']);
  });

  it('writes a list as JSON in one cell', () => {
    expect(formatLines([{ months: [4, 5] }])).toEqual(['months', '"[4,5]"']);
  });

  it('lets a reader recover any note that is not a formula', () => {
    const characters = fc.constantFrom('a', 'é', '🏃', ' ', ',', ';', '"', "'", '\n', '\r', '=');
    const notes = fc.string({ unit: characters }).filter((note) => !/^[=\r]/.test(note));

    fc.assert(
      fc.property(notes, (note) => {
        const { data } = Papa.parse(formatCsv([{ id: 'a', note }]), { header: true, delimiter: ',', newline: '\r\n' });
        expect(data).toEqual([{ id: 'a', note }]);
      }),
      { seed: 1 },
    );
  });
});
