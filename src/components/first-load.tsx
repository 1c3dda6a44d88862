import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { EmptyState } from './ui/empty-state';
import { Screen } from './ui/screen';
import { StackHeader } from './ui/screen-header';
import { SkeletonCards } from './ui/skeleton';

const SCREEN_SKELETON_HEIGHTS = [160, 96, 96];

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

/** Mounts `children`, a pushed screen, once the phone has every record: totals, limits and checks rest on them. */
export function FirstLoadGate({ title, children }: { title: string; children: ReactElement }): ReactElement {
  if (!useIsFirstLoad()) return children;
  return (
    <Screen header={<StackHeader title={title} />}>
      <FirstLoad heights={SCREEN_SKELETON_HEIGHTS} />
    </Screen>
  );
}
