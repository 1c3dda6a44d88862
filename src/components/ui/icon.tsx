import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorToken, useThemeColor } from '@/theme/use-theme-colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 22 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={useThemeColor(color)} size={size} />
    </View>
  );
}
