import Mic from 'lucide-react-native/icons/mic';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { PermissionNotice } from '../permission-notice';
import { Sheet } from '../ui/sheet';
import { type RecorderEvent, type VoiceNote, VoiceRecorder } from './voice-recorder';

interface VoiceRecorderOptions {
  onRecorded(note: VoiceNote): void;
  /** A short hint for the user, such as that the recording was too short. */
  onNotice(message: string): void;
}

interface VoiceRecorderControls {
  recorder: VoiceRecorder;
  mode: 'hold' | 'tap' | null;
  /** Render it: it opens when the microphone is denied. */
  permissionSheet: ReactElement;
}

export function useVoiceRecorder({ onRecorded, onNotice }: VoiceRecorderOptions): VoiceRecorderControls {
  const { t } = useTranslation();
  const services = useServices();
  const [recorder] = useState(() => new VoiceRecorder(services));
  const [deniedStatus, setDeniedStatus] = useState<'denied' | 'blocked'>('denied');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mode = useStore(recorder.stateStore, (state) => state.mode);

  const handleEvent = useEffectEvent((event: RecorderEvent) => {
    if (event.type === 'recorded') return onRecorded(event.note);
    if (event.type !== 'denied') return onNotice(t(`assistant.voice.${event.type}`));
    setDeniedStatus(event.status);
    setIsSheetOpen(true);
  });

  useEffect(() => {
    const unsubscribeFromEvents = recorder.subscribeToEvents((event) => handleEvent(event));
    const unsubscribeFromForeground = services.connectivity.subscribeToForeground((isForeground) => {
      // The system stops a recording in the background, so what was said until then is sent.
      if (!isForeground) void recorder.finish();
    });
    return () => {
      unsubscribeFromEvents();
      unsubscribeFromForeground();
      void recorder.cancel();
    };
  }, [recorder, services]);

  async function requestPermission(): Promise<void> {
    const status = await services.permissions.requestPermission('microphone');
    if (status !== 'granted') return setDeniedStatus(status);
    setIsSheetOpen(false);
    onNotice(t('assistant.voice.granted'));
  }

  const permissionSheet = (
    <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('assistant.voice.speak')}>
      <PermissionNotice
        icon={Mic}
        title={t('assistant.voice.deniedTitle')}
        message={t('assistant.voice.deniedMessage')}
        status={deniedStatus}
        onRequest={() => void requestPermission()}
      />
    </Sheet>
  );
  return { recorder, mode, permissionSheet };
}
