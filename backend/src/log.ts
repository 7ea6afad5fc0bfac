import { pino, type DestinationStream, type Logger } from 'pino';
import { rootCause } from './database/errors';

/** An error without the values that it may quote: a log holds nothing about a client. */
function describe(error: unknown): object {
  const { name, code, message, stack = '' } = rootCause(error);
  const quotesData = name === 'SyntaxError' || String(code).startsWith('22');
  return {
    name,
    code,
    message: quotesData ? undefined : message,
    at: stack.match(/(?<=^ +at ).*/gm)?.slice(0, 6),
  };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describe, req: () => undefined },
    },
    destination
  );
}
