import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { ColorToken } from '@/theme/use-theme-colors';
import { useUnsentItems } from './use-unsent-items';

/** The most urgent fact about the sync, in one line. */
export function useSyncSummary(): { label: string; icon: LucideIcon; color: ColorToken } {
  const { t } = useTranslation();
  const { isOnline, errorCode, lastSyncedAt, rejectedChanges } = useSyncStatus();
  const { totalCount } = useUnsentItems();

  if (rejectedChanges.length > 0) {
    const label = t('settings.sync.status.rejected', { count: rejectedChanges.length });
    return { label, icon: CircleAlert, color: 'negative' };
  }
  if (!isOnline) return { label: t('settings.sync.status.offline'), icon: WifiOff, color: 'warning' };
  if (errorCode !== null) return { label: t('settings.sync.status.failed'), icon: WifiOff, color: 'warning' };
  if (totalCount > 0) {
    return { label: t('settings.sync.status.pending', { count: totalCount }), icon: CloudUpload, color: 'warning' };
  }
  if (lastSyncedAt === null) return { label: t('settings.sync.status.loading'), icon: RefreshCw, color: 'accent' };
  return { label: t('settings.sync.status.synced'), icon: CloudCheck, color: 'positive' };
}
