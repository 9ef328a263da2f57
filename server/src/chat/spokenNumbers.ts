const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen ' +
  'eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const SMALL_NUMBER = new RegExp(`\\b(${SMALL_NUMBERS.join('|')})\\b`, 'g');
const TENS_NUMBER = new RegExp(`\\b(${TENS.join('|')})(?: (${SMALL_NUMBERS.slice(1, 10).join('|')}))?\\b`, 'g');

/**
 * Writes the number words of lower-case text as digits. Numbers that are only spoken in sequence stay separate
 * ("four fifty" is "4 50"), because a pace and a power value join them differently.
 */
export function replaceSpokenNumbers(text: string): string {
  return text
    .replace(TENS_NUMBER, (_, tens: string, units = 'zero') =>
      String((TENS.indexOf(tens) + 2) * 10 + SMALL_NUMBERS.indexOf(units)),
    )
    .replace(SMALL_NUMBER, (word) => String(SMALL_NUMBERS.indexOf(word)))
    .replace(/\b(?:a |(\d{1,2}) )?hundred(?: (?:and )?(\d{1,2})\b)?/g, (_, hundreds = '1', remainder = '0') =>
      String(Number(hundreds) * 100 + Number(remainder)),
    )
    .replace(/\b(?:a |(\d{1,2}) )?thousand(?: (?:and )?(\d{1,3})\b)?/g, (_, thousands = '1', remainder = '0') =>
      String(Number(thousands) * 1000 + Number(remainder)),
    )
    .replace(/(\d) (?:oh|o|0) (\d)\b/g, '$1 0$2')
    .replace(/(\d) point (\d+)(?: (\d)\b)?/g, '$1.$2$3')
    .replace(/(\d) and a half (?=min)/g, '$1:30 ')
    .replace(/(\d) and a half\b/g, '$1.5');
}
