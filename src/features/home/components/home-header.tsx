import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings-2';
import Truck from 'lucide-react-native/icons/truck';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useNow } from '@/components/use-now';
import { useAccount } from '@/data/hooks/use-session';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { SyncStatus } from '@/data/sync/sync-status';
import { getDayPart } from '@/domain/day-part';
import { useIsSmallScreen } from '../use-is-small-screen';

function describeSyncStatus(t: TFunction, status: SyncStatus): string {
  if (!status.isOnline || status.errorCode !== null) return t('home.sync.offline');
  if (status.lastSyncedAt === null) return t('home.sync.loading');
  if (status.rejectedChanges.length > 0) return t('home.sync.rejected');
  return t(status.pendingCount > 0 ? 'home.sync.sending' : 'home.sync.done');
}

export function HomeHeader({ isNewAccount }: { isNewAccount: boolean }): ReactElement {
  const { t } = useTranslation();
  const { name, role, timeZone } = useAccount().user;
  const dayPart = useNow((now) => getDayPart(now, timeZone));
  const syncText = useSyncStatus((status) => describeSyncStatus(t, status));
  const [firstName = ''] = name.trim().split(/\s+/);
  const isOwner = role === 'owner';
  const isSmallScreen = useIsSmallScreen();

  return (
    <View className="flex-row items-center gap-3">
      {!isSmallScreen && <Avatar name={name} />}
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.8}>
          {t(`home.greeting.${dayPart}`, { name: firstName })}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {isNewAccount ? t('home.getStarted') : syncText}
        </Text>
      </View>
      <View className="flex-row rounded-full bg-card">
        {isOwner && (
          <IconButton
            variant="plain"
            icon={Truck}
            label={t('home.registry')}
            onPress={() => router.push('/registry')}
          />
        )}
        <IconButton
          variant="plain"
          icon={Settings}
          label={t('common.tabs.settings')}
          onPress={() => router.navigate(isOwner ? '/settings' : '/account')}
        />
      </View>
    </View>
  );
}
