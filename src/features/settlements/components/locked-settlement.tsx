import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedPreview } from '@/components/locked-preview';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { listClosedSettlements, type SettlementItem } from '@/domain/settlements';
import { PastSettlements } from './past-settlements';
import { SettlementSummary } from './settlement-summary';

const EXAMPLE_ITEMS: SettlementItem[] = [
  { type: 'commission', sourceId: 'example', amountCents: 378_000 },
  { type: 'expense', sourceId: 'example', amountCents: 42_000 },
  { type: 'cashAdvance', sourceId: 'example', amountCents: 150_000 },
];

/** Without the paid tier, closed settlements stay readable. Only an owner can buy it. */
export function LockedSettlement({ driverId, title }: { driverId: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAccount().user.role === 'owner';
  const hasClosedSettlements = listClosedSettlements(driverId, useRecords('settlement')).length > 0;
  return (
    <Screen header={<StackHeader title={title} />}>
      {isOwner ? (
        <LockedPreview title={t('settlements.locked.title')} message={t('settlements.locked.message')}>
          {!hasClosedSettlements && (
            <SettlementSummary
              items={EXAMPLE_ITEMS}
              badge={<Badge label={t('settlements.locked.example')} tone="muted" />}
            />
          )}
        </LockedPreview>
      ) : (
        <Banner icon={Lock} tone="accent" message={t('settlements.locked.driverMessage')} />
      )}
      <PastSettlements driverId={driverId} />
    </Screen>
  );
}
