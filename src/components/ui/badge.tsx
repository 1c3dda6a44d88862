import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { Icon } from './icon';
import { Text } from './text';

export const TINT_CLASS_NAMES = {
  accent: 'bg-accent-tint',
  positive: 'bg-positive-tint',
  negative: 'bg-negative-tint',
  warning: 'bg-warning-tint',
  muted: 'bg-border',
} as const;

export type TintTone = keyof typeof TINT_CLASS_NAMES;

export function Badge({ label, tone, icon }: { label: string; tone: TintTone; icon?: LucideIcon }): ReactElement {
  return (
    <View className={cx('flex-row items-center gap-1 rounded-full px-2.5 py-1', TINT_CLASS_NAMES[tone])}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" tone={tone} numberOfLines={1} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
