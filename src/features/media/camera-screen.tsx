import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/go-back';
import { type CaptureSubject, finishCapture } from '@/components/media/capture-photo';
import { PermissionNotice } from '@/components/permission-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { showSnackbar } from '@/components/ui/snackbar';
import { usePermission } from '@/components/use-permission';
import type { CameraHandle } from '@/services/camera-view';
import type { TemporaryFile } from '@/services/file-storage';
import { useServices } from '@/services/services';
import { CameraControls } from './components/camera-controls';
import { DarkScreen } from './components/dark-screen';
import { FramingGuide } from './components/framing-guide';

function returnPhoto(photo: TemporaryFile | null): void {
  if (!photo) return;
  goBack();
  finishCapture(photo);
}

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const { CameraView, mediaPicker, haptics } = useServices();
  const subject: CaptureSubject = useLocalSearchParams().subject === 'licence' ? 'licence' : 'receipt';
  const { status, requestPermission } = usePermission('camera');
  const cameraRef = useRef<CameraHandle>(null);
  const [hasAsked, setHasAsked] = useState(false);
  const [cameraState, setCameraState] = useState<'opening' | 'ready' | 'failed'>('opening');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useMutation({
    mutationFn: async (source: 'camera' | 'gallery') =>
      source === 'gallery' ? mediaPicker.pickPhoto() : ((await cameraRef.current?.takePhoto()) ?? null),
    onError: (_error, source) => showSnackbar({ message: t(`media.captureFailed.${source}`) }),
  });

  useEffect(() => void requestPermission().finally(() => setHasAsked(true)), [requestPermission]);
  useEffect(() => () => finishCapture(null), []);

  // A callback given to `mutate` does not run once the user has closed the screen.
  const openGallery = (): void => capture.mutate('gallery', { onSuccess: returnPhoto });
  function takePhoto(): void {
    haptics.playFeedback('impact');
    capture.mutate('camera', { onSuccess: returnPhoto });
  }

  const header = <StackHeader isForm title={t(`media.${subject}.title`)} />;
  const isRefused = hasAsked && (status === 'denied' || status === 'blocked');
  if (isRefused || cameraState === 'failed') {
    return (
      <Screen
        header={header}
        footer={<Button icon={Images} label={t('media.chooseFromGallery')} onPress={openGallery} />}
      >
        {isRefused ? (
          <Card>
            <PermissionNotice
              icon={Camera}
              title={t('media.denied.title')}
              message={t('media.denied.message')}
              status={status}
              onRequest={requestPermission}
            />
          </Card>
        ) : (
          <EmptyState
            icon={CameraOff}
            title={t('media.unavailable.title')}
            message={t('media.unavailable.message')}
            action={{ label: t('common.retry'), onPress: () => setCameraState('opening') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <DarkScreen
      header={header}
      footer={
        <CameraControls
          hint={t(`media.${subject}.hint`)}
          isReady={cameraState === 'ready'}
          isBusy={capture.isPending || Boolean(capture.data)}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onTakePhoto={takePhoto}
          onOpenGallery={openGallery}
        />
      }
    >
      {status === 'granted' && (
        <CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraState('ready')}
          onError={() => setCameraState('failed')}
        />
      )}
      <FramingGuide subject={subject} />
    </DarkScreen>
  );
}
