import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import type { TemporaryFile } from '@/services/file-storage';

export type CaptureSubject = 'receipt' | 'licence';

let resolveCapture: ((photo: TemporaryFile | null) => void) | null = null;

/** Opens the camera screen, which also offers the gallery. Resolves as it closes; to null without a photo. */
export function capturePhoto(subject: CaptureSubject): Promise<TemporaryFile | null> {
  // A double tap opens one camera, and only the first caller gets the photo.
  if (resolveCapture) return Promise.resolve(null);
  Keyboard.dismiss();
  router.push({ pathname: '/camera', params: { subject } });
  return new Promise((resolve) => (resolveCapture = resolve));
}

/** For the camera screen. */
export function finishCapture(photo: TemporaryFile | null): void {
  resolveCapture?.(photo);
  resolveCapture = null;
}
