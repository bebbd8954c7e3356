import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

/** An allow-list, because driver errors carry row values and connection parameters in other properties. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  // PostgreSQL quotes the rejected value in the message of a data exception (SQLSTATE class 22).
  const quotesValue =
    error instanceof DatabaseError && error.code?.startsWith('22');
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesValue ? 'data exception' : error.message,
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join('\n'),
  };
}

export function createLogger(
  level = 'info',
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, error: serializeError } },
    destination,
  );
}
