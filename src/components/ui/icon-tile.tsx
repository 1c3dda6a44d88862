import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorToken, useThemeColor } from '@/theme/use-theme-colors';
import { Icon } from './icon';

export function IconTile({ icon, color = 'accent' }: { icon: LucideIcon; color?: ColorToken }): ReactElement {
  return (
    <View className="size-11 items-center justify-center">
      <View className="absolute inset-0 rounded-tile opacity-15" style={{ backgroundColor: useThemeColor(color) }} />
      <Icon icon={icon} color={color} />
    </View>
  );
}
