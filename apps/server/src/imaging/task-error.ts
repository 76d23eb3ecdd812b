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

/** Throws `CORRUPT_FILE` with `message` unless `condition` is truthy. */
export function assertValidFile(condition: unknown, message: string): asserts condition {
  if (!condition) throw new TaskError('CORRUPT_FILE', message);
}

/** Runs `parse` and reports what it throws, such as the `RangeError` of a read past the end, as `CORRUPT_FILE`. */
export function runParser<Result>(structureName: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    if (error instanceof TaskError) throw error;
    throw new TaskError('CORRUPT_FILE', `${structureName} is malformed`, { cause: error });
  }
}
