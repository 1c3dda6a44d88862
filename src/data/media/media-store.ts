import type { ApiErrorCode } from '@/api/api-error';
import type { MediaMime } from '@/services/file-storage';
import type { UserSession } from '../session/user-session';
import { StoredCollection } from '../storage/stored-collection';

export interface MediaFile {
  id: string;
  mime: MediaMime;
  sizeBytes: number;
  /** null until the file is uploaded. */
  storageKey: string | null;
  /** Why the last upload failed; null also when it only found no connection. */
  errorCode: ApiErrorCode | null;
  /** True from `keepFile` until `releaseFile`. */
  isHeld: boolean;
  /** By the phone's clock. */
  usedAtMs: number;
}

/** A receipt that waits for its file's upload, and then becomes the attachment record with the same `id`. */
export interface QueuedReceipt {
  id: string;
  entryId: string;
  fileId: string;
  queuedAtMs: number;
}

interface MediaStore {
  files: StoredCollection<MediaFile>;
  queuedReceipts: StoredCollection<QueuedReceipt>;
  /** The uploads in progress, by file id. */
  uploads: Map<string, Promise<string>>;
}

function createMediaStore(session: UserSession): MediaStore {
  const store = session.openStore('uploads');
  return {
    files: new StoredCollection(store, 'file/'),
    queuedReceipts: new StoredCollection(store, 'receipt/'),
    uploads: new Map(),
  };
}

export function getMediaStore(session: UserSession): MediaStore {
  return session.getResource(createMediaStore);
}
