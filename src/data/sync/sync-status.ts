import { ApiError, type ApiErrorCode } from '@/api/api-error';
import type { PendingChange, RejectionCode } from '../records/outbox';
import type { RecordKey } from '../records/record-fields';
import { StorageWriteError } from '../storage/user-stores';

export interface RejectedChange extends RecordKey {
  code: RejectionCode;
  /** The field that the server named, if any. */
  field: string | undefined;
  isDelete: boolean;
}

export interface SyncStatus {
  /** What the phone says of its network; `errorCode` says whether the server answered. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Changes in the outbox, rejected ones included. */
  pendingCount: number;
  rejectedChanges: readonly RejectedChange[];
  /** null until this phone's first complete cycle: an empty store then means "loading", not "no records". */
  lastSyncedAt: string | null;
  /** Why the last cycle failed; null when it succeeded. */
  errorCode: ApiErrorCode | 'storage_failed' | 'unexpected' | null;
}

export function listRejectedChanges(changes: readonly PendingChange[]): RejectedChange[] {
  return changes.flatMap(({ type, id, data, rejection }) =>
    rejection ? { type, id, code: rejection.code, field: rejection.field, isDelete: data === null } : [],
  );
}

export function getSyncErrorCode(error: unknown): SyncStatus['errorCode'] {
  if (error instanceof ApiError) return error.code;
  return error instanceof StorageWriteError ? 'storage_failed' : 'unexpected';
}
