import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CashAdvance, Payment } from '@/domain/records';
import { getDayKey } from '@/domain/time-zone';
import { MoneyText } from '../money-text';
import { SyncMark } from '../sync-mark';
import { ListRow } from '../ui/list-row';
import { useDates } from '../use-dates';

interface TransferRowProps {
  title: string;
  transfer: Payment | CashAdvance;
  onPress?: () => void;
}

export function TransferRow({ title, transfer, onPress }: TransferRowProps): ReactElement {
  const { timeZone, formatRelativeDay } = useDates();
  const day = formatRelativeDay(getDayKey(transfer.paidAt, timeZone));
  return (
    <ListRow
      title={title}
      subtitle={transfer.note ? `${day} · ${transfer.note}` : day}
      trailing={
        <View className="items-end">
          <MoneyText cents={transfer.amountCents} />
          <SyncMark record={transfer} />
        </View>
      }
      onPress={onPress}
    />
  );
}
