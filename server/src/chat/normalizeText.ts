import { replaceSpokenNumbers } from './spokenNumbers.js';

// These letters have no Unicode decomposition.
const ASCII_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i' };

/**
 * Reduces text to lower-case words separated by single spaces, without accents or apostrophes and with numbers as
 * digits. Punctuation that ends a clause becomes the word ",", which a question mark precedes as the word "?".
 */
export function normalizeText(text: string): string {
  const words = text
    .replace(/(?<=\s)['’‘](\d\d)\b/g, '20$1')
    .replace(/['’]s (?=off\b)/g, ' is ')
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßøæœłđı]/g, (letter) => ASCII_LETTERS[letter] ?? letter)
    .replace(/&/g, ' and ')
    .replace(/\bw\/ /g, 'with ')
    .replace(/\b(st|mt|min|sec)\./g, '$1 ')
    .replace(/(?<!\d)[.,:]|[.,:](?!\d)|[;!()\n–—]| - |\p{Extended_Pictographic}/gu, ' , ')
    .replace(/\?/g, ' ? , ')
    .replace(/[^\p{L}\p{N}.,:?]+/gu, ' ')
    .replace(/(\d)(\p{L})/gu, '$1 $2')
    .replace(/(\p{L})(\d)/gu, '$1 $2');
  return replaceSpokenNumbers(words.replace(/ [ ,]*/g, (gap) => (gap.includes(',') ? ' , ' : ' '))).replace(
    /^ (?:, )?| (?:, )?$/g,
    '',
  );
}

export function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

export function createWordSet(...lines: string[]): Set<string> {
  return new Set(lines.flatMap(splitWords));
}

/** Builds a pattern that matches any of the phrases, each a regular expression, as whole words. */
export function createPhrasePattern(phrases: string[], flags = ''): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})\\b`, flags);
}
