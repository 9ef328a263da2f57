import { parseEffort, parseEmail } from './textFields';

it('trims and lower-cases an email address', () => {
  expect(parseEmail(' Amy.O+run@Example.com ')).toEqual({ value: 'amy.o+run@example.com' });
});

it.each(['', 'amy', 'amy@example', 'amy@example,com', 'a my@example.com'])('rejects the email address "%s"', (text) => {
  expect(parseEmail(text).error).toBe('Enter an email address like you@example.com');
});

it('accepts an effort of 10', () => {
  expect(parseEffort('10')).toEqual({ value: 10 });
});

it.each(['0', '11', '7.5', ''])('rejects an effort of "%s"', (text) => {
  expect(parseEffort(text).error).toBe('Effort must be a whole number from 1 to 10');
});
