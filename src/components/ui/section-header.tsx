import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="-mb-2.5 min-h-12 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="heading" className="shrink">
        {title}
      </Text>
      {action && (
        <PressableScale className="min-h-12 min-w-12 items-end justify-center" onPress={action.onPress}>
          <Text variant="secondary" tone="muted" className="font-medium">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}
