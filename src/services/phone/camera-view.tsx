import { CameraView as ExpoCameraView } from 'expo-camera';
import { type ComponentType, type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../camera-view';
import type { PhotoConverter } from './photo-converter';

export function createCameraView(convertPhoto: PhotoConverter): ComponentType<CameraViewProps> {
  return function CameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
    const cameraRef = useRef<ExpoCameraView>(null);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const picture = await cameraRef.current?.takePictureAsync();
        if (!picture) throw new Error('takePhoto requires a mounted camera');
        return convertPhoto(picture.uri);
      },
    }));

    return (
      <ExpoCameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={onReady}
        onMountError={onError}
      />
    );
  };
}
