import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';

/** Decorative: the amount stands beside it. */
export function ProfitBar({ fraction, color }: { fraction: number; color: 'accent' | 'negative' }): ReactElement {
  return (
    <View aria-hidden>
      <ProgressBar fraction={fraction} color={color} label="" />
    </View>
  );
}
