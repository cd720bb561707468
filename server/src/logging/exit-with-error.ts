import { describeError } from './describe-error.js';

/** Ends a command that failed to start, with its cause and no stack trace. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
