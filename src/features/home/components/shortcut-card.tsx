import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface ShortcutCardProps {
  icon: LucideIcon;
  title: string;
  amountCents?: number;
  subtitle: string;
  isUrgent?: boolean;
  onPress?: () => void;
}

/** A one-row card, laid out like an entry row. */
export function ShortcutCard({
  icon,
  title,
  amountCents,
  subtitle,
  isUrgent,
  onPress,
}: ShortcutCardProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3" onPress={onPress}>
      <IconTile icon={icon} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="label">{title}</Text>
          {amountCents !== undefined && <MoneyText cents={amountCents} />}
        </View>
        <Text variant="secondary" tone={isUrgent ? 'negative' : 'muted'}>
          {subtitle}
        </Text>
      </View>
      {onPress && (
        <View className="-mx-1.5">
          <Icon icon={ChevronRight} color="muted" size={20} />
        </View>
      )}
    </Card>
  );
}
