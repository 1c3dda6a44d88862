import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const switchStyles = tv({
  slots: { track: 'h-7 w-12 justify-center rounded-full border-2 px-0.5', thumb: 'rounded-full' },
  variants: {
    value: {
      true: { track: 'items-end border-accent bg-accent', thumb: 'size-5 bg-on-accent' },
      false: { track: 'items-start border-muted bg-inset pl-1', thumb: 'size-4 bg-muted' },
    },
  },
});

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the target is as wide as the card. */
export function SwitchRow({ label, description, leading, value, onChange }: SwitchRowProps): ReactElement {
  const { track, thumb } = switchStyles({ value });
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      className="min-h-12 flex-row items-center gap-3 py-2.5"
      onPress={() => onChange(!value)}
    >
      {leading}
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" tone="muted">
            {description}
          </Text>
        )}
      </View>
      <View className={track()}>
        <View className={thumb()} />
      </View>
    </PressableScale>
  );
}
