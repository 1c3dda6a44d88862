import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/hooks/use-session';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { user, ownerName } = useAccount();
  return (
    <Card
      accessibilityHint={t('settings.profile.title')}
      className="flex-row items-center gap-3 px-4"
      onPress={() => router.push('/settings/profile/edit')}
    >
      <Avatar name={user.name} isOnCard />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {user.name}
        </Text>
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {user.email}
        </Text>
        {user.role === 'driver' && ownerName !== '' && (
          <Text variant="secondary" tone="accent" numberOfLines={1} className="font-medium">
            {t('settings.profile.fleetOf', { name: ownerName })}
          </Text>
        )}
      </View>
      <Icon icon={Pencil} color="muted" size={20} />
    </Card>
  );
}
