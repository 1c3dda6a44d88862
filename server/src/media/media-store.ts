/** Holds the bytes of uploaded files. A method rejects only when the store is unavailable. */
export interface MediaStore {
  putObject(storageKey: string, content: Buffer, mime: string): Promise<void>;
  /** Gives null for an unknown `storageKey`. */
  getObject(storageKey: string): Promise<Buffer | null>;
  /** Succeeds for an unknown `storageKey`. */
  deleteObject(storageKey: string): Promise<void>;
}
