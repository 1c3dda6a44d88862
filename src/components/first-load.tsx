import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { EmptyState } from './ui/empty-state';
import { SkeletonCards } from './ui/skeleton';

/** True until this phone has all of the account's records: a total shown earlier would be wrong. */
export function useIsFirstLoad(): boolean {
  return useSyncStatus(({ lastSyncedAt }) => lastSyncedAt === null);
}

/** Skeleton cards of `heights`, in dp, or a retry when the first sync cannot complete. */
export function FirstLoad({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserSession();
  const hasFailed = useSyncStatus(
    ({ isOnline, isSyncing, errorCode }) => !isSyncing && (!isOnline || errorCode !== null),
  );
  if (!hasFailed) return <SkeletonCards heights={heights} />;
  return (
    <EmptyState
      icon={WifiOff}
      title={t('common.firstLoad.title')}
      message={t('common.firstLoad.message')}
      action={{ label: t('common.retry'), onPress: () => void sync.syncNow() }}
    />
  );
}
