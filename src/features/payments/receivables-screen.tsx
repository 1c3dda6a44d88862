import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoadGate } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDates } from '@/components/use-dates';
import { useReceivables } from '@/data/hooks/use-receivables';
import { ReceivablesList } from './components/receivables-list';

export function ReceivablesScreen(): ReactElement {
  const { t } = useTranslation();
  const receivables = useReceivables(useDates().todayKey);
  const title = t('payments.receivables.title');
  const header = (
    <>
      <StackHeader title={title} />
      <SyncBanner />
    </>
  );

  const isEmpty = receivables.clients.length === 0;
  return (
    <FirstLoadGate title={title}>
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
    </FirstLoadGate>
  );
}
