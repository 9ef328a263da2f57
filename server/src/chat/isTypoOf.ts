const MIN_LENGTH_FOR_TRANSPOSITION = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** Tests for at most `editCount` insertions, deletions, substitutions or transpositions of adjacent letters. */
function isWithinEditCount(left: string, right: string, editCount: number): boolean {
  if (left === right) return true;
  if (editCount === 0 || Math.abs(left.length - right.length) > editCount) return false;

  let index = 0;
  while (left[index] === right[index]) index++;
  const canMatchFrom = (leftOffset: number, rightOffset: number): boolean =>
    isWithinEditCount(left.slice(index + leftOffset), right.slice(index + rightOffset), editCount - 1);
  const isTransposed = left[index] === right[index + 1] && left[index + 1] === right[index];
  return canMatchFrom(1, 1) || canMatchFrom(1, 0) || canMatchFrom(0, 1) || (isTransposed && canMatchFrom(2, 2));
}

/** Longer words tolerate more edits. One substitution in a short word is usually another word ("bath", "math"). */
export function isTypoOf(typedWord: string, word: string): boolean {
  if (word.length < MIN_LENGTH_FOR_TRANSPOSITION || /\d/.test(typedWord + word)) return false;
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) {
    const hasSameLetters = [...new Set(typedWord)].sort().join() === [...new Set(word)].sort().join();
    return hasSameLetters && isWithinEditCount(typedWord, word, 1);
  }
  // Another first letter is usually another town ("Winchester", "Manchester").
  if (typedWord[0] !== word[0]) return false;
  return isWithinEditCount(typedWord, word, word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2);
}
