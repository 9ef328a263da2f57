const STACK_FRAME_PATTERN = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

/** Returns a new error with only the type and stack frames of `error`, whose other fields can hold user content. */
export function redactError(error: unknown, operation: string): Error {
  const errorType = error instanceof Error ? error.name : typeof error;
  const stackFrames = error instanceof Error ? listStackFrames(error) : [];

  const redactedError = new Error(`${errorType} in ${operation}`);
  redactedError.stack = [`Error: ${redactedError.message}`, ...stackFrames].join('\n');
  return redactedError;
}

function listStackFrames({ stack = '', message }: Error): string[] {
  // `stack` starts with `message`, and a line of a multi-line message can match the frame pattern.
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line));
}
