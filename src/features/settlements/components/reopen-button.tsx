import { router } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { useCommand } from '@/components/use-command';
import { reopenSettlement } from '@/data/commands/settlement-commands';
import type { Settlement } from '@/domain/records';

export function ReopenButton({ settlement }: { settlement: Settlement }): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { id, driverId, startDate, endDate } = settlement;

  async function confirmAndReopen(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settlements.reopen.title'),
      message: t('settlements.reopen.message'),
      confirmLabel: t('settlements.reopen.confirm'),
    });
    if (!isConfirmed || !runCommand((session) => reopenSettlement(session, id))) return;
    router.dismissTo({ pathname: '/settlements/[driverId]', params: { driverId, startDate, endDate } });
  }

  return (
    <Button
      variant="surface"
      size="medium"
      className="mt-2"
      icon={LockOpen}
      label={t('settlements.reopen.action')}
      onPress={() => void confirmAndReopen()}
    />
  );
}
