import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER } from '@/theme/layout';
import { Button } from '../ui/button';
import { HOLD_BUTTON_PROPS, HoldToRecord } from './hold-to-record';
import { RecordingMeter } from './recording-meter';
import { showNotice, useSendMessage } from './use-send-message';
import { useVoiceRecorder } from './use-voice-recorder';
import type { VoiceNote } from './voice-recorder';

/**
 * Home's main button: a hold records and sends a voice message, and a tap opens the Assistant. It fills the rest of a
 * row, at whose start it must be: the meter spans the screen above it, clear of the finger.
 */
export function SpeakExpenseButton({ size }: { size: 'large' | 'medium' }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { sendVoice } = useSendMessage(showNotice);
  const { recorder, mode, permissionSheet } = useVoiceRecorder({ onRecorded: sendAndOpen, onNotice: showNotice });

  async function sendAndOpen(note: VoiceNote): Promise<void> {
    if (await sendVoice(note)) router.navigate('/assistant');
  }

  return (
    <View className="z-10 flex-1">
      {mode && (
        <View
          className="absolute bottom-full mb-3 flex-row rounded-card border-2 border-accent bg-card p-4.5"
          style={{ width: width - 2 * GUTTER }}
        >
          <RecordingMeter recorder={recorder} />
        </View>
      )}
      <HoldToRecord recorder={recorder} testId="speak-expense">
        <Button
          {...HOLD_BUTTON_PROPS}
          size={size}
          icon={Mic}
          label={t(mode ? 'assistant.voice.listening' : 'assistant.voice.speak')}
          accessibilityHint={t('assistant.voice.speakHint')}
          className="px-3"
          onPress={() => router.navigate('/assistant')}
        />
      </HoldToRecord>
      {permissionSheet}
    </View>
  );
}
