import { DrizzleQueryError } from 'drizzle-orm';
import { Logger as QueueLogger } from 'graphile-worker';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/**
 * Keeps an allowlist of properties, because libraries attach requests, rows and connection settings to their errors.
 * Drizzle's message lists the query's parameters, which include tokens and prompts, so only its cause is kept.
 */
function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error, message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns a logger that writes JSON lines to `destination`, by default standard output. Log errors under `err`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    err: serializeError,
    // Fastify's default serializer logs the URL, whose query can hold a sign-in code.
    req: ({ method }: { method: string }) => ({ method }),
  };
  return pino({ level, serializers }, destination);
}

/** Returns a graphile-worker logger that writes to `logger`. The worker logs each task itself, so `info` is `debug`. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
