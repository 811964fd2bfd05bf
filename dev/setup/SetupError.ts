/** A missing prerequisite. Its message is one line that says what to do, so it has no stack trace. */
export class SetupError extends Error {
  constructor(message: string) {
    super(message);
    this.stack = message;
  }
}

export function reportFailure(error: Error): void {
  console.error(error.stack);
  process.exitCode = 1;
}
