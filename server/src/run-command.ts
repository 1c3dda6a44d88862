/** Runs an entry point. A failure prints its message and the root cause's, without a stack, and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const causeText = error.cause instanceof Error ? error.cause.message : '';
  return error.message.includes(causeText) ? error.message : `${error.message}\n${causeText}`;
}
