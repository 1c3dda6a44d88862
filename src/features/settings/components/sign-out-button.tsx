import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { useSessionController } from '@/data/hooks/use-session';
import { useUnsentItems } from '../use-unsent-items';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  const { summary } = useUnsentItems();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: summary === null ? t('settings.signOut.message') : `${summary} ${t('settings.signOut.kept')}`,
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: summary !== null,
    });
    if (isConfirmed) await controller.signOut();
  }

  return (
    <Button
      variant="surface"
      icon={LogOut}
      label={t('settings.signOut.action')}
      className="mt-2"
      onPress={confirmSignOut}
    />
  );
}
