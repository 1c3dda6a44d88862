import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { useCommand } from '@/components/use-command';
import { closeSettlement } from '@/data/commands/settlement-commands';
import { formatMoney } from '@/domain/money';
import type { Period } from '@/domain/periods';
import type { Driver } from '@/domain/records';
import { type SettlementItem, sumSettlementItems } from '@/domain/settlements';
import { useLanguage } from '@/i18n/use-language';

interface CloseButtonProps {
  driver: Driver;
  period: Period;
  items: readonly SettlementItem[];
}

export function CloseButton({ driver, period, items }: CloseButtonProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runCommand } = useCommand();

  async function confirmAndClose(): Promise<void> {
    const { dueCents, commissionCents } = sumSettlementItems(items);
    const sentences = [
      t(dueCents < 0 ? 'settlements.close.owedBy' : 'settlements.close.dueTo', {
        name: driver.name,
        amount: formatMoney(Math.abs(dueCents), language),
      }),
      commissionCents > 0 && t('settlements.close.commission', { amount: formatMoney(commissionCents, language) }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('settlements.close.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('settlements.close.action'),
    });
    const settlement = isConfirmed && runCommand((session) => closeSettlement(session, driver.id, period, items));
    if (settlement) router.push(`/settlements/${driver.id}/${settlement.id}`);
  }

  return <Button icon={Check} label={t('settlements.close.action')} onPress={() => void confirmAndClose()} />;
}
