import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

// Messages are omitted: database and SMTP errors quote query parameters and recipients.
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    stackFrames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1)
      .map(frame => frame.trim()),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
