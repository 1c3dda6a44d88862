import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { Banner } from '@/components/ui/banner';
import { requestConfirmation } from '@/components/ui/confirmation';
import { useSessionController } from '@/data/hooks/use-session';
import type { SignOutReason } from '@/data/session/user-session';

/** An archived driver cannot reach Settings, so the notice is where they delete their account. */
export function SignOutNotice({ reason }: { reason: SignOutReason }): ReactElement {
  const { t } = useTranslation();
  const request = useRequest(useSessionController().deleteAccount);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('auth.confirmRevokedDeletion'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) request.sendRequest();
  }

  if (request.error) return <RequestErrorBanner error={request.error} onRetry={confirmDeletion} />;
  const action =
    reason === 'revoked' ? { label: t('settings.deleteAccount.title'), onPress: confirmDeletion } : undefined;
  return <Banner icon={Info} tone="warning" message={t(`auth.notices.${reason}`)} action={action} />;
}
