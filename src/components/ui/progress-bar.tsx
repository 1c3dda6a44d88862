import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorToken, useThemeColor } from '@/theme/use-theme-colors';
import { Icon } from './icon';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
  markerIcon?: LucideIcon;
}

export function ProgressBar({ fraction, label, color = 'accent', markerIcon }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const backgroundColor = useThemeColor(color);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={markerIcon ? 'h-7 justify-center' : undefined}
    >
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
      </View>
      {markerIcon && (
        <View className="absolute inset-y-0 right-7 left-0">
          <View
            className="size-7 items-center justify-center rounded-full border-2 border-card"
            style={{ left: `${percent}%`, backgroundColor }}
          >
            <Icon icon={markerIcon} color="onAccent" size={14} />
          </View>
        </View>
      )}
    </View>
  );
}
