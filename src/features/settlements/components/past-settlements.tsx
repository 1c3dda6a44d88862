import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { SyncMark } from '@/components/sync-mark';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useDates } from '@/components/use-dates';
import { useRecords } from '@/data/hooks/use-records';
import { formatDay, formatPeriod } from '@/domain/date-format';
import { createCustomPeriod } from '@/domain/periods';
import type { Settlement } from '@/domain/records';
import { listClosedSettlements, sumSettlementItems } from '@/domain/settlements';
import { getDayKey } from '@/domain/time-zone';
import { useLanguage } from '@/i18n/use-language';
import { PagedListCard } from './paged-list-card';

function SettlementRow({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, todayKey } = useDates();
  const { id, driverId, startDate, endDate, closedAt, updatedAt, items } = settlement;
  const closedDay = formatDay(getDayKey(closedAt ?? updatedAt, timeZone), language, todayKey);
  return (
    <ListRow
      leading={<IconTile icon={Check} color="positive" />}
      title={formatPeriod(createCustomPeriod(startDate, endDate, timeZone), language, todayKey)}
      subtitle={t('settlements.past.closedOn', { day: closedDay })}
      trailing={
        <View className="items-end">
          <MoneyText cents={sumSettlementItems(items).dueCents} />
          <SyncMark record={settlement} />
        </View>
      }
      onPress={() => router.push(`/settlements/${driverId}/${id}`)}
    />
  );
}

export function PastSettlements({ driverId }: { driverId: string }): ReactElement | null {
  const { t } = useTranslation();
  const settlements = listClosedSettlements(driverId, useRecords('settlement'));
  if (settlements.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('settlements.past.title')} />
      <PagedListCard
        items={settlements}
        renderRow={(settlement) => <SettlementRow key={settlement.id} settlement={settlement} />}
      />
    </>
  );
}
