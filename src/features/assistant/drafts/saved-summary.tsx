import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { SyncMark } from '@/components/sync-mark';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { Entry, Payment } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';

interface SavedSummaryProps {
  record: Entry | Payment;
  categoryId: string;
  name: string;
  status: string;
  onPress: () => void;
}

export function SavedSummary({ record, categoryId, name, status, onPress }: SavedSummaryProps): ReactElement {
  const title = `${name} · ${formatMoney(record.amountCents, useLanguage())}`;
  return (
    <PressableScale
      aria-label={`${title}, ${status}`}
      className="min-h-12 flex-row items-center gap-3"
      onPress={onPress}
    >
      <IconTile {...getCategoryAppearance(categoryId)} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <View className="flex-row items-center gap-1">
            <Icon icon={Check} color="positive" size={15} />
            <Text variant="secondary" tone="positive">
              {status}
            </Text>
          </View>
          <SyncMark record={record} />
        </View>
      </View>
    </PressableScale>
  );
}
