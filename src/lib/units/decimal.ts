const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" is a whole number in one locale and a decimal in another. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9],\d{3}$/;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Reads an unsigned number with a decimal point or comma. Anything else, "1,200" included, gives `null`. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** "1,969" or "21.1": thousands are grouped and trailing zeros dropped. */
export function formatDecimal(value: number, maxDecimalCount = 0): string {
  const [integerPart = '', fractionPart] = String(roundToDecimals(value, maxDecimalCount)).split('.');
  const groupedPart = integerPart.replace(THOUSANDS_BOUNDARY_PATTERN, ',');
  return fractionPart === undefined ? groupedPart : `${groupedPart}.${fractionPart}`;
}

/** "1 day" or "5,000 races". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatDecimal(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "12%" for 0.12. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Rounds `parts` to integers that sum to `total`, which must be their rounded sum (largest remainder method). */
export function roundToTotal(parts: number[], total: number): number[] {
  const shortfall = total - parts.reduce((sum, part) => sum + Math.floor(part), 0);
  const roundedUpIndexes = parts
    .map((part, index) => ({ index, remainder: part % 1 }))
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, shortfall)
    .map(({ index }) => index);
  return parts.map((part, index) => Math.floor(part) + (roundedUpIndexes.includes(index) ? 1 : 0));
}
