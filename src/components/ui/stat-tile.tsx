import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/theme/use-theme-colors';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text, type Tone } from './text';

interface StatTileProps {
  label: string;
  value: string;
  valueTone?: Tone;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  onPress?: () => void;
}

/** A labelled figure inside a card. */
export function StatTile({ label, value, valueTone, icon, iconColor, onPress }: StatTileProps): ReactElement {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      className="grow rounded-tile bg-inset px-2.5 py-2"
      {...(onPress && { onPress })}
    >
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} color={iconColor} size={16} />}
        <Text variant="secondary" tone="muted" numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
      <Text variant="label" tone={valueTone} numberOfLines={1} className="tabular-nums">
        {value}
      </Text>
    </Container>
  );
}

/** Tiles share the row, and move to the next one when their figures do not fit: an amount is never cut. */
export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  const tiles = Children.toArray(children) as ReactElement[];
  return (
    <View className="-m-1 flex-row flex-wrap">
      {tiles.map((tile) => (
        <View key={tile.key} className={tiles.length > 2 ? 'min-w-[30%] grow p-1' : 'min-w-[49.8%] grow p-1'}>
          {tile}
        </View>
      ))}
    </View>
  );
}
