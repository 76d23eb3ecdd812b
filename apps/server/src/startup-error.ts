/** A problem with the settings or the machine. Its message is one line that tells the operator what to do. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
