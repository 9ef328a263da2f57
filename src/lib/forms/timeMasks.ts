/** A mask function for react-native-mask-input. */
export type TimeMask = (text?: string) => (string | RegExp)[];

const DIGIT = /\d/;
const SECOND_FRACTION_PATTERN = /(:\d\d)[.,]\d*/;

/** Digits fill the fields from the right, so the mask depends on how many the text has. */
function createTimeMask(maxDigitCount: number): TimeMask {
  return (text = '') => {
    const digits = text.replace(SECOND_FRACTION_PATTERN, '$1').replace(/\D/g, '');
    const digitCount = Math.min(digits.length, maxDigitCount);
    return Array.from({ length: digitCount }).flatMap((_, index) => {
      const startsField = index > 0 && (digitCount - index) % 2 === 0;
      return startsField ? [':', DIGIT] : [DIGIT];
    });
  };
}

/** "m:ss" or "mm:ss". */
export const PACE_MASK = createTimeMask(4);

/** From "m:ss" to "hh:mm:ss". */
export const DURATION_MASK = createTimeMask(6);
