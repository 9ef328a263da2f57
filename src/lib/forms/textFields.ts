import { z } from 'zod';

import { parseDecimal } from '../units/decimal';
import { isWithinLimits, type Limits, type ParsedInput } from './InputField';

export const EFFORT_LIMITS: Limits = { min: 1, max: 10 };
export const MAX_NOTE_LENGTH = 2000;

const emailSchema = z.email().max(254);

export function parseEmail(text: string): ParsedInput<string> {
  const value = text.trim().toLowerCase();
  return emailSchema.safeParse(value).success ? { value } : { error: 'Enter an email address like you@example.com' };
}

export function parseEffort(text: string): ParsedInput {
  const value = parseDecimal(text);
  if (value !== null && Number.isInteger(value) && isWithinLimits(value, EFFORT_LIMITS)) return { value };
  return { error: `Effort must be a whole number from ${EFFORT_LIMITS.min} to ${EFFORT_LIMITS.max}` };
}
