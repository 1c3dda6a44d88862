import type { ChangeResult } from '../endpoints.ts';

type RejectionCode = NonNullable<ChangeResult['code']>;

/** Refuses one change and leaves the rest of the push alone. It must be thrown before the change writes anything. */
export class ChangeRejection extends Error {
  readonly code: RejectionCode;
  readonly field: string;

  constructor(code: RejectionCode, field: string, message: string) {
    super(message);
    this.name = 'ChangeRejection';
    this.code = code;
    this.field = field;
  }
}
