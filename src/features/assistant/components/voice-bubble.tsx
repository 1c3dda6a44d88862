import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Waveform } from '@/components/assistant/waveform';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/domain/waveform';
import { UserBubble } from './bubble-frames';
import { useMessageFile } from './use-message-file';
import { usePlayback } from './use-playback';

interface VoiceBubbleProps {
  fileId: string;
  durationMs: number;
  levels: number[];
  transcript: string | null;
}

export function VoiceBubble({ fileId, durationMs, levels, transcript }: VoiceBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { uri, isRemoved } = useMessageFile(fileId);
  const { positionMs, togglePlayback } = usePlayback(uri);
  const isPlaying = positionMs !== null;
  const duration = formatDuration(Math.max(durationMs, 1_000));

  return (
    <UserBubble className="w-68">
      <View className="flex-row items-center pr-4 pl-1">
        <IconButton
          variant="plain"
          color="onAccent"
          icon={isPlaying ? Square : Play}
          label={isPlaying ? t('assistant.voice.stop') : t('assistant.voice.play', { duration })}
          disabled={isRemoved}
          onPress={togglePlayback}
        />
        <Waveform levels={levels} color="onAccent" playedFraction={isPlaying ? positionMs / durationMs : 1} />
        <Text variant="secondary" tone="onAccent" className="min-w-10 text-right tabular-nums">
          {isPlaying ? formatDuration(positionMs) : duration}
        </Text>
      </View>
      {transcript !== null && (
        <Text selectable tone="onAccent" className="-mt-1 px-4 pb-3">
          “{transcript}”
        </Text>
      )}
    </UserBubble>
  );
}
