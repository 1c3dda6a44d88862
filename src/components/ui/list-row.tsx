import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text, type Tone } from './text';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A pressable row shows a chevron when this is omitted. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      aria-selected={isSelected}
      className="min-h-14 flex-row items-center gap-3 py-3"
      {...(onPress && { onPress })}
    >
      {leading}
      <View className="flex-1">
        <Text variant="label" tone={titleTone} numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="muted" size={20} /> : trailing}
    </Container>
  );
}
