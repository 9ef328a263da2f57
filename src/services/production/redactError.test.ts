import { redactError } from './redactError';

const HERMES_FRAMES = '    at saveNote (address at index.android.bundle:1:4821)\n    at forEach (native)';

function buildHermesError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${HERMES_FRAMES}` });
}

it('replaces the message with the error type and the operation', () => {
  expect(redactError(buildHermesError('amy@example.com'), 'sync').message).toBe('TypeError in sync');
});

it.each([
  ['a plain message', 'amy@example.com'],
  ['an empty message', ''],
  ['a message with a line shaped like a frame', 'Invalid note\n    at Amy’s house 1:45:00'],
])('keeps only the stack frames of an error with %s', (_description, message) => {
  expect(redactError(buildHermesError(message), 'sync').stack).toBe(`Error: TypeError in sync\n${HERMES_FRAMES}`);
});

it('removes the original message from the stack after the message was reassigned', () => {
  const error = Object.assign(buildHermesError('amy@example.com'), { message: 'Request failed' });

  expect(redactError(error, 'sync').stack).toBe(`Error: TypeError in sync\n${HERMES_FRAMES}`);
});

it('drops the cause and custom fields', () => {
  const error = Object.assign(new Error('Failed', { cause: 'amy@example.com' }), { config: { token: 'secret' } });

  expect(Object.getOwnPropertyNames(redactError(error, 'sync')).sort()).toEqual(['message', 'stack']);
});

it('reports only the type of a thrown value that is not an Error', () => {
  expect(redactError('amy@example.com', 'sync').stack).toBe('Error: string in sync');
});
