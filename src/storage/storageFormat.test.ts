import { z } from 'zod';

import { decodeValue, encodeValue } from './storageFormat';

const format = {
  schema: z.object({ distanceKm: z.number() }),
  migrations: [(distanceM) => ({ distanceM }), ({ distanceM }) => ({ distanceKm: distanceM / 1000 })],
};

it('writes the version that follows the last migration', () => {
  expect(encodeValue(format, { distanceKm: 5 })).toBe('{"version":3,"value":{"distanceKm":5}}');
});

it.each([
  '{"version":1,"value":5000}',
  '{"version":2,"value":{"distanceM":5000}}',
  '{"version":3,"value":{"distanceKm":5}}',
])('migrates %s to the current version', (text) => {
  expect(decodeValue(format, text)).toEqual({ distanceKm: 5 });
});

it('refuses a later version', () => {
  expect(() => decodeValue(format, '{"version":4,"value":{"distanceKm":5}}')).toThrow('expected at most 3, received 4');
});
