import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mergeRecords } from '../../src/sync/mergeRecords.js';
import { buildNumberRecord } from '../support/syncClient.js';

const NOW = new Date('2027-01-11T12:00:00.000Z');

const editArbitrary = fc
  .record({
    updatedAt: fc.constantFrom('2027-01-10T08:00:00.000Z', '2027-01-10T09:00:00.000Z'),
    value: fc.option(fc.integer({ min: 298, max: 300 })),
  })
  .map(({ updatedAt, value }) =>
    value === null
      ? { type: 'fitnessNumber', id: 'pace', updatedAt }
      : buildNumberRecord({ id: 'pace', updatedAt, value }),
  );

function applyEdits(edits) {
  return edits.reduce((storedRecords, edit) => {
    const writes = mergeRecords([edit], storedRecords, NOW);
    return writes.length > 0 ? writes : storedRecords;
  }, []);
}

describe('mergeRecords', () => {
  it('has the same winner in any order of arrival, ties included', () => {
    const property = fc.property(fc.array(editArbitrary, { minLength: 2, maxLength: 6 }), (edits) => {
      expect(applyEdits(edits.toReversed())).toEqual(applyEdits(edits));
    });

    fc.assert(property, { seed: 1 });
  });

  it('keeps the data when a deletion has the same updatedAt', () => {
    const edit = buildNumberRecord({ id: 'pace' });

    expect(applyEdits([edit, { ...edit, data: undefined }])).toEqual([edit]);
  });

  it('limits updatedAt to 5 minutes after now', () => {
    const [record] = mergeRecords([buildNumberRecord({ updatedAt: '2099-01-01T00:00:00.000Z' })], [], NOW);

    expect(record.updatedAt).toBe('2027-01-11T12:05:00.000Z');
  });
});
