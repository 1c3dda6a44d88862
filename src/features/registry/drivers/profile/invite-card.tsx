import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ResponseBody } from '@/api/api-client';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { useShareText } from '@/components/use-share-text';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import { formatDay, formatTime } from '@/domain/date-format';
import { formatInviteCode } from '@/domain/invite-codes';
import type { Driver } from '@/domain/records';
import { getDayKey } from '@/domain/time-zone';
import { useLanguage } from '@/i18n/use-language';
import { useDriverAccess } from '../use-driver-access';

type Invite = ResponseBody<'regenerateInvite'>;

function OpenInvite({ inviteCode, inviteExpiresAt }: Invite): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useDates();
  const owner = useAccount().user.name;
  const shareText = useShareText();
  const code = formatInviteCode(inviteCode);
  const date = `${formatDay(getDayKey(inviteExpiresAt, timeZone), language)}, ${formatTime(inviteExpiresAt, timeZone)}`;

  return (
    <>
      <Text tone="muted">{t('registry.invite.message')}</Text>
      <View className="gap-0.5 rounded-tile bg-accent-tint px-2 py-3.5">
        <Text
          testID="invite-code"
          selectable
          aria-label={[...inviteCode].join(' ')}
          variant="title"
          tone="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center tracking-normal"
        >
          {code}
        </Text>
        <Text variant="secondary" tone="muted" className="text-center">
          {t('registry.invite.validUntil', { date })}
        </Text>
      </View>
      <Button
        icon={Share}
        label={t('registry.invite.share')}
        onPress={() => shareText(t('registry.invite.shareText', { code, owner, date }))}
      />
    </>
  );
}

/** Shows nothing for a driver who needs no invite: the owner, one who joined, or an archived one. */
export function InviteCard({ driver: storedDriver }: { driver: Driver }): ReactElement | null {
  const { t } = useTranslation();
  const { api, sync } = useUserSession();
  const [newInvite, setNewInvite] = useState<Invite | null>(null);
  // The answer is shown until a pull brings it, which may fail on a weak signal.
  const isNewer = newInvite !== null && newInvite.inviteExpiresAt > (storedDriver.inviteExpiresAt ?? '');
  const driver = isNewer ? { ...storedDriver, ...newInvite } : storedDriver;
  const { inviteCode, inviteExpiresAt } = driver;
  const access = useDriverAccess(driver);
  const regeneration = useRequest(
    () => api.regenerateInvite(driver.id),
    (invite) => {
      setNewInvite(invite);
      sync.requestSync();
    },
  );
  if (access === 'you' || access === 'joined' || access === 'archived') return null;

  const isOpen = access === 'invited';
  const isAwaitingSync = access === 'awaitingCode' && driver.syncState === 'pending';

  async function regenerateInvite(): Promise<void> {
    const question = {
      title: t('registry.invite.regenerateTitle'),
      message: t('registry.invite.regenerateMessage'),
      confirmLabel: t('registry.invite.regenerateConfirm'),
    };
    if (!isOpen || (await requestConfirmation(question))) regeneration.sendRequest();
  }

  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('registry.invite.title', { name: driver.name })}
      </Text>
      {isOpen && inviteCode && inviteExpiresAt && (
        <OpenInvite inviteCode={inviteCode} inviteExpiresAt={inviteExpiresAt} />
      )}
      {access === 'expired' && <Banner icon={Clock} tone="warning" message={t('registry.invite.expired')} />}
      {access === 'awaitingCode' && !isAwaitingSync && <Text tone="muted">{t('registry.invite.missing')}</Text>}
      <RequestErrorBanner error={regeneration.error} onRetry={() => regeneration.sendRequest()} />
      {isAwaitingSync ? (
        <Banner icon={CloudUpload} tone="accent" message={t('registry.invite.awaitingSync')} />
      ) : (
        <Button
          variant={isOpen ? 'inset' : 'primary'}
          size={isOpen ? 'medium' : 'large'}
          icon={RefreshCw}
          label={t('registry.invite.regenerate')}
          isLoading={regeneration.isPending}
          onPress={() => void regenerateInvite()}
        />
      )}
    </Card>
  );
}
