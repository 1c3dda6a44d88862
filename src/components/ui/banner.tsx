import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';
import { TINT_CLASS_NAMES, type TintTone } from './badge';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone: TintTone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone, action }: BannerProps): ReactElement {
  return (
    <View
      aria-live="polite"
      className={cx('min-h-11 flex-row items-center gap-3 rounded-tile px-4', TINT_CLASS_NAMES[tone])}
    >
      <Icon icon={icon} color={tone} size={20} />
      <Text variant="secondary" tone={tone} className="flex-1 py-2.5 font-medium">
        {message}
      </Text>
      {action && (
        <PressableScale className="min-h-12 max-w-28 min-w-12 items-end justify-center" onPress={action.onPress}>
          <Text variant="secondary" tone={tone} className="text-right font-bold underline">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
