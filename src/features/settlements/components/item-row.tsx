import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { MoneyText } from '@/components/money-text';
import { SyncMark } from '@/components/sync-mark';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/data/hooks/use-records';
import type { CashAdvance } from '@/domain/records';
import { getSignedItemCents, type SettlementItem } from '@/domain/settlements';
import { describeItem, type LineContext } from '../settlement-lines';

interface ItemRowProps {
  item: SettlementItem;
  context: LineContext;
  /** Omitted where cash advances are read-only. */
  onEditCashAdvance?: (cashAdvance: CashAdvance) => void;
}

export function ItemRow({ item, context, onEditCashAdvance }: ItemRowProps): ReactElement {
  const { type, sourceId } = item;
  const trip = useRecord('trip', type === 'commission' ? sourceId : null);
  const entry = useRecord('entry', type === 'expense' ? sourceId : null);
  const cashAdvance = useRecord('cashAdvance', type === 'cashAdvance' ? sourceId : null);
  const source = trip ?? entry ?? cashAdvance;
  const { title, detail, formula } = describeItem(item, context);

  function getPressHandler(): (() => void) | undefined {
    if (trip) return () => router.push(`/trips/${trip.id}`);
    if (entry) return () => router.push(`/entries/${entry.id}/edit`);
    return cashAdvance && onEditCashAdvance && (() => onEditCashAdvance(cashAdvance));
  }

  const onPress = getPressHandler();
  const Container = onPress ? PressableScale : View;
  return (
    <Container accessible className="flex-row items-center gap-3 py-3" {...(onPress && { onPress })}>
      {type === 'expense' && <IconTile {...getCategoryAppearance(entry?.categoryId ?? 'other')} />}
      {type === 'cashAdvance' && <IconTile icon={Banknote} />}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="label" numberOfLines={3} className="flex-1">
            {title}
          </Text>
          <MoneyText cents={getSignedItemCents(item)} />
        </View>
        <View className="flex-row items-start gap-2">
          <Text variant="secondary" tone="muted" numberOfLines={3} className="flex-1">
            {detail}
          </Text>
          {source && <SyncMark record={source} />}
        </View>
        {formula !== undefined && (
          <Text variant="secondary" tone="muted">
            {formula}
          </Text>
        )}
      </View>
    </Container>
  );
}
