import { extractCode } from './signInCode';

describe('extractCode', () => {
  it.each([
    '123456',
    '123 456',
    '123-456',
    '123\u00a0456',
    ' 123456\n',
    'Your Startworthy code is 123456. It works for 10 minutes.',
    'Valid for 10 minutes in 2027: 123 456',
  ])('finds the code in %j', (text) => {
    expect(extractCode(text, '')).toBe('123456');
  });

  it('appends a typed digit', () => {
    expect(extractCode('123', '12')).toBe('123');
  });

  it('removes a deleted digit', () => {
    expect(extractCode('12', '123')).toBe('12');
  });

  it('ignores a typed letter', () => {
    expect(extractCode('12a', '12')).toBe('12');
  });

  it('ignores a seventh digit', () => {
    expect(extractCode('1234567', '123456')).toBe('123456');
  });

  it('replaces typed digits with a pasted code', () => {
    expect(extractCode('99123 456', '99')).toBe('123456');
  });

  it('accepts an autofilled code that starts with the typed digits', () => {
    expect(extractCode('123456', '12')).toBe('123456');
  });
});
