import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorToken, useThemeColor } from '@/theme/use-theme-colors';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  /** From 0 to 1. */
  levels: readonly number[];
  color: ColorToken;
  /** The bars beyond this fraction are dimmed. */
  playedFraction?: number;
}

export function Waveform({ levels, color, playedFraction = 1 }: WaveformProps): ReactElement {
  const backgroundColor = useThemeColor(color);
  return (
    <View aria-hidden className="h-7 flex-1 flex-row items-center justify-between overflow-hidden">
      {levels.map((level, index) => (
        <View
          key={index}
          className="w-0.75 rounded-full"
          style={{
            backgroundColor,
            height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
            opacity: index / levels.length < playedFraction ? 1 : 0.4,
          }}
        />
      ))}
    </View>
  );
}
