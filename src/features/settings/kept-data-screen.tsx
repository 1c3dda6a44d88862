import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@/api/generated/limits';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

/** `dayCount` is null for data that does not expire after a period. */
const DATA_KINDS = [
  { name: 'account', icon: User, dayCount: null },
  { name: 'records', icon: Route, dayCount: null },
  { name: 'receipts', icon: Paperclip, dayCount: LIMITS.mediaRetentionDays },
  { name: 'track', icon: MapPin, dayCount: LIMITS.trackRetentionDays },
  { name: 'assistant', icon: Sparkles, dayCount: LIMITS.replyRetentionDays },
  { name: 'licence', icon: IdCard, dayCount: null },
] as const;

export function KeptDataScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.data.title')} />}>
      <Text tone="muted" className="px-1">
        {t('settings.data.intro')}
      </Text>
      <ListCard>
        {DATA_KINDS.map(({ name, icon, dayCount }) => (
          <View key={name} accessible className="flex-row gap-3 py-3">
            <IconTile icon={icon} />
            <View className="flex-1">
              <Text variant="label">{t(`settings.data.items.${name}.title`)}</Text>
              <Text variant="secondary" tone="accent" className="font-medium">
                {t(`settings.data.items.${name}.period`, { dayCount })}
              </Text>
              <Text variant="secondary" tone="muted">
                {t(`settings.data.items.${name}.description`, { dayCount })}
              </Text>
            </View>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}
