import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { SyncBanner } from '@/components/sync-banner';
import { SyncMark } from '@/components/sync-mark';
import { Badge } from '@/components/ui/badge';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDates } from '@/components/use-dates';
import { useRecord } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { formatDayRange } from '@/domain/date-format';
import type { Driver } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { DriverLoader } from './components/driver-loader';
import { ItemSections } from './components/item-sections';
import { ReopenButton } from './components/reopen-button';
import { SettlementSummary } from './components/settlement-summary';
import { SettlementTitle } from './components/settlement-title';
import { ShareButton } from './components/share-button';

function ClosedSettlement({ driver, title }: { driver: Driver; title: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { todayKey } = useDates();
  const { user, entitlement } = useAccount();
  const settlement = useRecord('settlement', useLocalSearchParams<{ settlementId: string }>().settlementId);
  if (settlement?.driverId !== driver.id) return <MissingRecordScreen title={title} />;

  // Another phone can reopen the settlement while this one shows it.
  const isClosed = settlement.status === 'closed';
  const badge = isClosed ? (
    <Badge icon={Check} label={t('settlements.status.closed')} tone="positive" />
  ) : (
    <Badge label={t('settlements.reopened')} tone="warning" />
  );
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={isClosed && <ShareButton driver={driver} settlement={settlement} isMainAction />}
    >
      <SyncBanner />
      <SettlementTitle
        driver={driver}
        subtitle={formatDayRange(settlement.startDate, settlement.endDate, language, todayKey)}
        trailing={<SyncMark record={settlement} />}
      />
      <SettlementSummary items={settlement.items} badge={badge} />
      <ItemSections driver={driver} items={settlement.items} />
      {isClosed && user.role === 'owner' && entitlement.pro && <ReopenButton settlement={settlement} />}
    </Screen>
  );
}

export function ClosedSettlementScreen(): ReactElement {
  return <DriverLoader>{(driver, title) => <ClosedSettlement driver={driver} title={title} />}</DriverLoader>;
}
