import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

/** The periods in these texts are those of the server's scheduled jobs: see docs/server-operation.md. */
const DATA_KINDS = [
  { name: 'account', icon: User },
  { name: 'records', icon: Route },
  { name: 'receipts', icon: Paperclip },
  { name: 'track', icon: MapPin },
  { name: 'assistant', icon: Sparkles },
  { name: 'licence', icon: IdCard },
] as const;

export function KeptDataScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.data.title')} />}>
      <Text tone="muted" className="px-1">
        {t('settings.data.intro')}
      </Text>
      <ListCard>
        {DATA_KINDS.map(({ name, icon }) => (
          <View key={name} accessible className="flex-row gap-3 py-3">
            <IconTile icon={icon} />
            <View className="flex-1">
              <Text variant="label">{t(`settings.data.items.${name}.title`)}</Text>
              <Text variant="secondary" tone="accent" className="font-medium">
                {t(`settings.data.items.${name}.period`)}
              </Text>
              <Text variant="secondary" tone="muted">
                {t(`settings.data.items.${name}.description`)}
              </Text>
            </View>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}
