import { rootCause } from './database/errors';

/** A fault that the operator can mend. Its message says how. */
export class OperatorError extends Error {}

export function exitWithOneLine(error: unknown): never {
  console.error(`duovink: ${rootCause(error).message}`);
  process.exit(1);
}
