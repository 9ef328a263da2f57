export const CODE_LENGTH = 6;

/** Six digits that stand apart from other digits, with an optional separator in the middle. */
const WHOLE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

/** The digits to show after the code field changed from `previousCode` to `text`. A pasted code replaces typed digits. */
export function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const match = WHOLE_CODE_PATTERN.exec(insertedText) ?? WHOLE_CODE_PATTERN.exec(text);
  return match ? match.slice(1).join('') : text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
