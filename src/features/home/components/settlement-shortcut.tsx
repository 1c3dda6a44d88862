import { router } from 'expo-router';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/components/use-dates';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { useUnsettledItems } from '@/data/hooks/use-unsettled-items';
import { createMonthPeriod } from '@/domain/periods';
import type { Driver } from '@/domain/records';
import { extendPeriodToItems, sumSettlementItems } from '@/domain/settlements';
import { ShortcutCard } from './shortcut-card';

/** The signed-in driver's unsettled amount. It opens a period that includes all of it, so both screens agree. */
export function SettlementShortcut({ driver }: { driver: Driver }): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone, todayKey } = useDates();
  const { pro } = useAccount().entitlement;
  const datedItems = useUnsettledItems(driver);
  const hasClosedSettlement = useRecords('settlement').some(({ status }) => status === 'closed');
  const hasOpenItems = pro && datedItems.length > 0;
  if (!hasOpenItems && !hasClosedSettlement) return null;

  const { dueCents } = sumSettlementItems(datedItems.map(({ item }) => item));
  const directionText = t(dueCents < 0 ? 'settlements.owedBy.driver' : 'settlements.dueTo.driver');

  function openSettlement(): void {
    const month = createMonthPeriod(todayKey.slice(0, 7), timeZone);
    const { startDate, endDate } = extendPeriodToItems(month, datedItems, timeZone);
    router.push({ pathname: '/settlements/[driverId]', params: { driverId: driver.id, startDate, endDate } });
  }

  return (
    <ShortcutCard
      icon={Handshake}
      title={t('settlements.ownTitle')}
      amountCents={hasOpenItems ? Math.abs(dueCents) : undefined}
      subtitle={hasOpenItems ? directionText : t('settlements.past.title')}
      onPress={openSettlement}
    />
  );
}
