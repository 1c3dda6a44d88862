export type MediaMime = 'image/jpeg' | 'application/pdf' | 'audio/mp4' | 'audio/webm';

/** A file that a picker, the camera or the recorder left in a temporary location. */
export interface TemporaryFile {
  uri: string;
  mime: MediaMime;
  sizeBytes: number;
}

/**
 * Files that survive a restart, addressed by a relative name such as `<userId>/<id>.jpg`: the absolute path of the
 * documents directory changes when iOS updates the app.
 */
export interface FileStorage {
  importFile(file: TemporaryFile, fileName: string): Promise<void>;
  writeFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A URI for an image view or a player; null when the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  /** A value to append to the FormData of an upload; null when the file does not exist. */
  getUploadPart(fileName: string): Promise<Blob | null>;
  deleteFile(fileName: string): Promise<void>;
  /** For a file that must not wait for the system to clear its cache, such as a licence photo. */
  deleteTemporaryFile(file: TemporaryFile): Promise<void>;
  deleteDirectory(directoryName: string): Promise<void>;
}
