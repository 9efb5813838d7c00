import { pino, type DestinationStream, type Logger } from 'pino';

interface Fault {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: Fault;
}

// Drivers and parsers quote their input in messages, so a fault is logged by kind and place alone.
function describeFault(error: unknown): Fault {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: error.cause ? describeFault(error.cause) : undefined,
  };
}

/** Log an error under the key `fault`. */
export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { fault: describeFault } }, destination);

/** An error and its causes in one line, for the operator's terminal. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A connection refused on several addresses comes with a code and no message.
  const reason = error.message || String(describeFault(error).code);
  return error.cause ? `${reason} (${reasonOf(error.cause)})` : reason;
}
