import type { TemporaryFile } from './file-storage';

interface PickedPdf extends TemporaryFile {
  name: string;
}

/** The system pickers need no permission. Each resolves to null on cancel and rejects when the file is unreadable. */
export interface MediaPicker {
  /** The photo is shrunk below the upload limit and converted to JPEG. */
  pickPhoto(): Promise<TemporaryFile | null>;
  /** The file is unchanged: the caller checks `sizeBytes` against the upload limit. */
  pickPdf(): Promise<PickedPdf | null>;
}
