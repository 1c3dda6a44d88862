import type { Ref } from 'react';
import type { TemporaryFile } from './file-storage';

export interface CameraHandle {
  /** Call after `onReady`. The photo is a JPEG below the upload limit. */
  takePhoto(): Promise<TemporaryFile>;
}

/** The back camera's preview, filling its parent. Mount it once the camera permission is granted. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  /** The camera could not be opened. */
  onError(): void;
}
