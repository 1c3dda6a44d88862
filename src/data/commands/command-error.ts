type CommandErrorCode = 'record_deleted' | 'record_in_use' | 'read_only' | 'too_many_receipts';

/** A command that changed nothing. A failed storage write throws `StorageWriteError` instead. */
export class CommandError extends Error {
  constructor(
    readonly code: CommandErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'CommandError';
  }
}
