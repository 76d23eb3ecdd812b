import type { TaskErrorCode } from '@pixmill/contract/errors';

interface TaskErrorOptions extends ErrorOptions {
  /** The index of the input that caused the failure, for an operation with several inputs. */
  inputIndex?: number;
}

/** An expected failure whose `code` is reported to the client. Any other error is reported as `INTERNAL`. */
export class TaskError extends Error {
  readonly code: TaskErrorCode;
  readonly inputIndex: number | undefined;

  constructor(code: TaskErrorCode, message: string, options: TaskErrorOptions = {}) {
    super(message, options);
    this.name = 'TaskError';
    this.code = code;
    this.inputIndex = options.inputIndex;
  }
}
