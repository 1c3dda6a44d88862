import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDates } from '@/components/use-dates';
import { useReceivables } from '@/data/hooks/use-receivables';
import { ReceivablesList } from './components/receivables-list';

const SKELETON_HEIGHTS = [110, 220];

export function ReceivablesScreen(): ReactElement {
  const { t } = useTranslation();
  const receivables = useReceivables(useDates().todayKey);
  const isFirstLoad = useIsFirstLoad();
  const header = (
    <>
      <StackHeader title={t('payments.receivables.title')} />
      {!isFirstLoad && <SyncBanner />}
    </>
  );

  if (isFirstLoad) {
    return (
      <Screen header={header}>
        <FirstLoad heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  const isEmpty = receivables.clients.length === 0;
  return (
    <Screen header={header} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon={HandCoins}
          title={t('payments.receivables.empty.title')}
          message={t('payments.receivables.empty.message')}
          action={{ label: t('payments.receivables.empty.action'), onPress: () => router.dismissTo('/trips') }}
        />
      ) : (
        <ReceivablesList receivables={receivables} />
      )}
    </Screen>
  );
}
