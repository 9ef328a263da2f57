// The package's entry point loads React Native, which the unit tests do not have.
import formatWithMask from 'react-native-mask-input/lib/commonjs/formatWithMask';

import { DURATION_MASK, PACE_MASK } from './timeMasks';

function applyMask(text, mask) {
  return formatWithMask({ text, mask }).masked;
}

function typeKeys(keys, mask) {
  return [...keys].reduce((text, key) => applyMask(text + key, mask), '');
}

describe('DURATION_MASK', () => {
  it.each([
    ['5', '5'],
    ['503', '5:03'],
    ['5030', '50:30'],
    ['34500', '3:45:00'],
    ['381500', '38:15:00'],
    ['3815009', '38:15:00'],
    ['50:30', '50:30'],
    ['38:15:00', '38:15:00'],
  ])('shows the keys %s as %s', (keys, expected) => {
    expect(typeKeys(keys, DURATION_MASK)).toBe(expected);
  });

  it.each([
    ['50:30', '50:30'],
    [' 38:15:00 ', '38:15:00'],
    ['3h45m00s', '3:45:00'],
    ['1:23:45.6', '1:23:45'],
    ['49:27.30', '49:27'],
  ])('shows pasted "%s" as %s', (text, expected) => {
    expect(applyMask(text, DURATION_MASK)).toBe(expected);
  });

  it('shifts the digits right when the last is deleted', () => {
    expect(applyMask('3:45:0', DURATION_MASK)).toBe('34:50');
  });
});

describe('PACE_MASK', () => {
  it.each([
    ['500', '5:00'],
    ['1230', '12:30'],
    ['5:00', '5:00'],
  ])('shows the keys %s as %s', (keys, expected) => {
    expect(typeKeys(keys, PACE_MASK)).toBe(expected);
  });

  it.each([
    [' 5:00 ', '5:00'],
    ['05:00', '05:00'],
    ['5.00', '5:00'],
    ['4:50 /km', '4:50'],
    ['abc', ''],
  ])('shows pasted "%s" as "%s"', (text, expected) => {
    expect(applyMask(text, PACE_MASK)).toBe(expected);
  });
});
