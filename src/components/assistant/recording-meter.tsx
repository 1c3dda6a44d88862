import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LIMITS } from '@/api/generated/limits';
import { formatDuration } from '@/domain/waveform';
import { Text } from '../ui/text';
import type { VoiceRecorder } from './voice-recorder';
import { Waveform } from './waveform';

const COUNTDOWN_SECONDS = 15;
const METER_BAR_COUNT = 20;
const SILENT_LEVELS = Array.from({ length: METER_BAR_COUNT }, () => 0);

/** The timer, the latest levels and how to end the recording. It fills a row, and has no surface of its own. */
export function RecordingMeter({ recorder }: { recorder: VoiceRecorder }): ReactElement {
  const { t } = useTranslation();
  const { mode, durationMs, levels, isCancelArmed } = useStore(recorder.stateStore);
  const remainingSeconds = Math.ceil(LIMITS.maxVoiceSeconds - durationMs / 1000);
  const isEnding = remainingSeconds <= COUNTDOWN_SECONDS;

  function getHint(): string {
    if (isCancelArmed) return t('assistant.voice.releaseToCancel');
    if (isEnding) return t('assistant.voice.countdown', { seconds: remainingSeconds });
    return t(mode === 'hold' ? 'assistant.voice.slideToCancel' : 'assistant.voice.tapToSend');
  }

  return (
    <View accessible role="timer" aria-label={t('assistant.voice.recording')} className="flex-1">
      <View className="flex-row items-center gap-2">
        <View className="size-2.5 rounded-full bg-negative" />
        <Text variant="label" className="min-w-9 tabular-nums">
          {formatDuration(durationMs)}
        </Text>
        <Waveform
          levels={[...SILENT_LEVELS, ...levels].slice(-METER_BAR_COUNT)}
          color={isCancelArmed ? 'negative' : 'accent'}
        />
      </View>
      <Text variant="secondary" tone={isCancelArmed || isEnding ? 'negative' : 'muted'} numberOfLines={1}>
        {getHint()}
      </Text>
    </View>
  );
}
