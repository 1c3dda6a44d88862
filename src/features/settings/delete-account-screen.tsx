import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import type { portuguese } from '@/translations/portuguese';

type DataItem = keyof typeof portuguese.settings.deleteAccount.items;

const OWNER_ERASED_ITEMS: DataItem[] = ['login', 'books', 'registry', 'files', 'driverLogins', 'phones'];
const DRIVER_ERASED_ITEMS: DataItem[] = ['login', 'licence', 'positions', 'ownPhones'];
const DRIVER_KEPT_ITEMS: DataItem[] = ['entries', 'trips'];

function DataItemsCard({ outcome, items }: { outcome: 'erased' | 'kept'; items: DataItem[] }): ReactElement {
  const { t } = useTranslation();
  const isErased = outcome === 'erased';
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t(`settings.deleteAccount.${outcome}`)}
      </Text>
      {items.map((item) => (
        <View key={item} className="flex-row gap-3">
          <Icon icon={isErased ? X : Check} color={isErased ? 'negative' : 'muted'} size={20} />
          <Text className="flex-1">{t(`settings.deleteAccount.items.${item}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, entitlement } = useAccount();
  const request = useRequest(useSessionController().deleteAccount);
  const isOwner = user.role === 'owner';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t(`settings.deleteAccount.${isOwner ? 'confirmOwner' : 'confirmDriver'}`, { email: user.email }),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) request.sendRequest();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.deleteAccount.title')} />}
      footer={
        <>
          <RequestErrorBanner error={request.error} onRetry={confirmDeletion} />
          <Button
            variant="destructive"
            label={t('settings.deleteAccount.action')}
            isLoading={request.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Banner icon={TriangleAlert} tone="negative" message={t('settings.deleteAccount.warning')} />
      {isOwner ? (
        <DataItemsCard
          outcome="erased"
          items={entitlement.pro ? [...OWNER_ERASED_ITEMS, 'plan'] : OWNER_ERASED_ITEMS}
        />
      ) : (
        <>
          <DataItemsCard outcome="erased" items={DRIVER_ERASED_ITEMS} />
          <DataItemsCard outcome="kept" items={DRIVER_KEPT_ITEMS} />
        </>
      )}
    </Screen>
  );
}
