import { parseEmail } from './textFields';

it('trims and lower-cases an email address', () => {
  expect(parseEmail(' Amy.O+run@Example.com ')).toEqual({ value: 'amy.o+run@example.com' });
});

it.each(['', 'amy', 'amy@example', 'amy@example,com', 'a my@example.com'])('rejects the email address "%s"', (text) => {
  expect(parseEmail(text).error).toBe('Enter an email address like you@example.com');
});
