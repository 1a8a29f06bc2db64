import { pino, type DestinationStream, type Logger } from "pino";

// Database and HTTP errors carry bound parameters and request bodies, so only these fields are logged.
function serializeError(error: Error & { code?: unknown }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Writes one JSON object a line, to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
