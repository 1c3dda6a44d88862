import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '@/components/use-dates';
import { useReceivables } from '@/data/hooks/use-receivables';
import { formatMoney } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import { ShortcutCard } from './shortcut-card';

export function ReceivablesShortcut(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { outstandingCents, overdueCents, clients } = useReceivables(useDates().todayKey);
  if (outstandingCents === 0) return null;

  const tripCount = clients.reduce((count, { balances }) => count + balances.length, 0);
  return (
    <ShortcutCard
      icon={HandCoins}
      title={t('payments.receivables.title')}
      amountCents={outstandingCents}
      subtitle={
        overdueCents > 0
          ? t('payments.overdueAmount', { amount: formatMoney(overdueCents, language) })
          : t('payments.receivables.tripCount', { count: tripCount })
      }
      isUrgent={overdueCents > 0}
      onPress={() => router.push('/receivables')}
    />
  );
}
