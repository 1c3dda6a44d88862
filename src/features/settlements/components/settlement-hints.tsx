import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useAccount } from '@/data/hooks/use-session';
import type { Driver } from '@/domain/records';

interface SettlementHintsProps {
  driver: Driver;
  /** Unsettled items dated outside the period shown. */
  outsideItemCount: number;
  onIncludeAll: () => void;
}

export function SettlementHints({ driver, outsideItemCount, onIncludeAll }: SettlementHintsProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAccount().user.role === 'owner';
  return (
    <>
      {outsideItemCount > 0 && (
        <Banner
          icon={CalendarClock}
          tone="warning"
          message={t('settlements.outside.message', { count: outsideItemCount })}
          action={{ label: t('settlements.outside.action'), onPress: onIncludeAll }}
        />
      )}
      {isOwner && !driver.commissionBasisPoints && (
        <Banner
          icon={Percent}
          tone="accent"
          message={t('settlements.noCommission.message')}
          action={{
            label: t('settlements.noCommission.action'),
            onPress: () => router.push(`/registry/drivers/${driver.id}/edit`),
          }}
        />
      )}
    </>
  );
}
