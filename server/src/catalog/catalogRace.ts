import { z } from 'zod';

import { MAX_COURSE_PATH_LENGTH } from '../races/raceSchemas.js';

export const MAX_DISTANCE_KM = 5000;
const SURFACE_SUM_TOLERANCE = 0.001;
const FLOATING_POINT_TOLERANCE = 1e-9;

function createNumberSchema(min: number, max: number): z.ZodNumber {
  return z
    .number({ error: `expected a number from ${min} to ${max}` })
    .min(min)
    .max(max);
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string({ error: `expected text of 1 to ${maxLength} characters` })
    .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(1)
    .max(maxLength)
    .regex(/^[^\uFFFD]*$/, 'expected UTF-8 text (save the file with the UTF-8 encoding)')
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'expected text without control characters');
}

const idSchema = z
  .string({ error: 'expected text of 1 to 100 letters, digits, "-" or "_"' })
  .trim()
  .regex(/^[\w-]{1,100}$/);
const booleanSchema = z.boolean({ error: 'expected true or false' });
const fractionSchema = createNumberSchema(0, 1);
const coordinatesSchema = z.object({ lat: createNumberSchema(-90, 90), lon: createNumberSchema(-180, 180) });

const surfaceSchema = z
  .object(
    { road: fractionSchema, gravel: fractionSchema, trail: fractionSchema },
    { error: 'expected an object with road, gravel and trail' },
  )
  .refine(
    ({ road, gravel, trail }) =>
      Math.abs(road + gravel + trail - 1) <= SURFACE_SUM_TOLERANCE + FLOATING_POINT_TOLERANCE,
    {
      error: 'expected road, gravel and trail to sum to 1',
      when: ({ issues }) => issues.length === 0,
    },
  );

/** A race of an import file. A nullish descriptive field is kept when undefined and cleared when null. */
export const catalogRaceSchema = z.object(
  {
    id: idSchema,
    name: createTextSchema(200),
    date: z.iso
      .date({ error: 'expected a date from 2000 to 2099 as YYYY-MM-DD', abort: true })
      .startsWith('20', 'expected a date from 2000 to 2099 as YYYY-MM-DD'),
    ...coordinatesSchema.shape,
    distanceKm: createNumberSchema(0.1, MAX_DISTANCE_KM),
    gainM: createNumberSchema(0, 100_000),
    surface: surfaceSchema,
    cutoffMin: createNumberSchema(1, 100_000).nullable().default(null),
    sport: z
      .string({ error: 'expected run or ride' })
      .trim()
      .toLowerCase()
      .pipe(z.enum(['run', 'ride'], { error: 'expected run or ride' })),
    registrationUrlOpen: booleanSchema.nullish().transform(Boolean),
    isCancelled: booleanSchema.nullish().transform(Boolean),
    seriesId: idSchema.nullish(),
    city: createTextSchema(100).nullish(),
    countryCode: z
      .string({ error: 'expected a two-letter ISO 3166 country code' })
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/)
      .nullish(),
    websiteUrl: createTextSchema(500)
      .pipe(z.url({ protocol: /^https$/, error: 'expected an https address' }))
      .nullish(),
    coursePath: z
      .array(coordinatesSchema, { error: `expected an array of 2 to ${MAX_COURSE_PATH_LENGTH} {lat, lon} points` })
      .min(2)
      .max(MAX_COURSE_PATH_LENGTH)
      .nullish(),
  },
  { error: 'expected a race object' },
);

export type CatalogRace = z.infer<typeof catalogRaceSchema>;

/** An unvalidated race. `rowNumber` is the spreadsheet row of a CSV file or the 1-based position in a JSON array. */
export interface CatalogRecord {
  rowNumber: number;
  value: unknown;
  /** Faults found while reading the row. They replace the schema's issues for the same fields. */
  issues: RecordIssue[];
}

export interface RecordIssue {
  field: string;
  reason: string;
  received: unknown;
}

export interface CatalogSource {
  records: AsyncIterable<CatalogRecord>;
  /** Columns or properties that are not race fields. Complete once every record is read. */
  ignoredColumns: Set<string>;
}
