import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { ListCardSegment } from '@/components/ui/card';
import { useBottomInset } from '@/components/ui/use-screen-insets';
import type { ClientReceivables, Receivables, TripBalance } from '@/domain/payments';
import { GUTTER } from '@/theme/layout';
import { useMarkPaid } from '../use-mark-paid';
import { BalanceRow } from './balance-row';
import { ClientRow } from './client-row';
import { ReceivablesSummary } from './receivables-summary';

type ListItem =
  | { type: 'client'; key: string; receivables: ClientReceivables }
  | { type: 'trip'; key: string; balance: TripBalance; isLast: boolean };

function listClientItems(receivables: ClientReceivables): ListItem[] {
  const { clientId, balances } = receivables;
  return [
    { type: 'client', key: `client:${clientId}`, receivables },
    ...balances.map((balance, index): ListItem => {
      return { type: 'trip', key: balance.trip.id, balance, isLast: index === balances.length - 1 };
    }),
  ];
}

function renderItem(item: ListItem, markPaid: (tripId: string) => void): ReactElement {
  return item.type === 'client' ? (
    <View className="pt-3">
      <ListCardSegment isFirst isLast={false}>
        <ClientRow receivables={item.receivables} />
      </ListCardSegment>
    </View>
  ) : (
    <ListCardSegment isFirst={false} isLast={item.isLast}>
      <BalanceRow balance={item.balance} onMarkPaid={markPaid} />
    </ListCardSegment>
  );
}

export function ReceivablesList({ receivables }: { receivables: Receivables }): ReactElement {
  const markPaid = useMarkPaid();
  const items = useMemo(() => receivables.clients.flatMap(listClientItems), [receivables]);
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item, markPaid)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<ReceivablesSummary receivables={receivables} />}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER + useBottomInset() }}
    />
  );
}
