import { z } from 'zod';

import type { ParsedInput } from './InputField';

export const MAX_NOTE_LENGTH = 2000;

const emailSchema = z.email().max(254);

export function parseEmail(text: string): ParsedInput<string> {
  const value = text.trim().toLowerCase();
  return emailSchema.safeParse(value).success ? { value } : { error: 'Enter an email address like you@example.com' };
}
