export interface TextFile {
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mime: 'text/csv' | 'text/plain';
  /** Written as UTF-8. */
  content: string;
}

/** Each call opens the system's share sheet, and resolves also when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** `uri` comes from `FileStorage.getFileUri`. */
  openPdf(uri: string): Promise<void>;
}
