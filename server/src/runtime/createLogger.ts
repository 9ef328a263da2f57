import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits `message`, because Drizzle, PostgreSQL and SMTP servers quote query parameters and addresses in it. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };

  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: stackWithoutMessage.match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors as `logger.error({ err }, 'Fixed message')`: without a message, pino copies the error's own. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
