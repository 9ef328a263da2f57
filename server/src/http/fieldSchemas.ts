import { z } from 'zod';

export const MAX_NOTE_LENGTH = 2000;
const MAX_ID_LENGTH = 150;
// Year 0000 is valid ISO 8601, but PostgreSQL rejects it.
const MIN_DATE = '1900-01-01';
const MIN_DATE_MESSAGE = `Invalid date: expected ${MIN_DATE} or later`;

/** A string that a PostgreSQL `text` column or parameter accepts, which excludes the NUL character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'Invalid text: expected no NUL character');
}

/** A decimal query parameter. `z.coerce.number()` is unsuitable because it converts an empty value to 0. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value), schema);
}

export const idSchema = createTextSchema(MAX_ID_LENGTH).min(1);
export const uuidSchema = z.guid().meta({ format: 'uuid' });
export const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE, MIN_DATE_MESSAGE);
export const timestampSchema = z.iso.datetime().refine((timestamp) => timestamp >= MIN_DATE, MIN_DATE_MESSAGE);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const timeZoneSchema = createTextSchema(64).meta({ description: 'IANA time zone of the device' });
