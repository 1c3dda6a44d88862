import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import type { CameraViewProps } from '@/services/camera-view';
import { createCameraView } from '@/services/phone/camera-view';
import type { PhotoConverter } from '@/services/phone/photo-converter';

/** In a browser expo-camera reports readiness before its video has a frame, and a photo taken then fails. */
export function createBrowserCameraView(convertPhoto: PhotoConverter): ComponentType<CameraViewProps> {
  const CameraView = createCameraView(convertPhoto);

  return function BrowserCameraView(props: CameraViewProps): ReactElement {
    const reportReady = useEffectEvent(() => props.onReady());

    useEffect(() => {
      const listener = (event: Event): void => {
        if (event.target instanceof HTMLVideoElement) reportReady();
      };
      // Media events do not bubble, but they are captured.
      document.addEventListener('canplaythrough', listener, true);
      return () => document.removeEventListener('canplaythrough', listener, true);
    }, []);

    return <CameraView {...props} onReady={() => undefined} />;
  };
}
