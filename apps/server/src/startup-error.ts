/** A problem with the settings or the machine. Its message is one line that tells the operator what to do. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Returns the error `problem (the message of cause). remedy.` */
export function createStartupError(problem: string, cause: unknown, remedy: string): StartupError {
  const reason = cause instanceof Error ? cause.message || cause.name : String(cause);
  return new StartupError(`${problem} (${reason}). ${remedy}.`, { cause });
}
