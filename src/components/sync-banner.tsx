import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { Banner } from './ui/banner';

/** Shows nothing while changes reach the server. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useUserSession();
  const { isOnline, errorCode, pendingCount, rejectedChanges } = useSyncStatus();

  if (rejectedChanges.length > 0) {
    const action = { label: t('common.rejectedChanges.review'), onPress: () => router.push('/settings/sync') };
    return (
      <Banner
        icon={CircleAlert}
        tone="negative"
        message={t('common.rejectedChanges.message', { count: rejectedChanges.length })}
        action={action}
      />
    );
  }
  if (isOnline && errorCode === null) return null;
  if (errorCode === 'storage_failed')
    return <Banner icon={CircleAlert} tone="negative" message={t('common.saveFailed')} />;

  const retryAction = isOnline ? { label: t('common.retry'), onPress: () => sync.requestSync() } : undefined;
  const cause = t(isOnline ? 'common.offline.unreachable' : 'common.offline.noSignal');
  const effect = pendingCount > 0 ? t('common.offline.pending', { count: pendingCount }) : t('common.offline.idle');
  return <Banner icon={WifiOff} tone="warning" message={`${cause} ${effect}`} action={retryAction} />;
}
