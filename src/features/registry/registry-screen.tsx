import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstLoadGate } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { LicenceWarnings } from './components/licence-warnings';
import { REGISTRY_SECTIONS, type RegistryType } from './registry-types';

function SectionRow({ type }: { type: RegistryType }): ReactElement {
  const { t } = useTranslation();
  const { path, icon, color } = REGISTRY_SECTIONS[type];
  const activeCount = useRecords(type).filter(({ archived }) => !archived).length;
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={t(`registry.types.${type}.title`)}
      subtitle={t(`registry.types.${type}.description`)}
      trailing={
        <View className="flex-row items-center gap-1">
          <Text variant="heading" tone={activeCount === 0 ? 'muted' : 'foreground'} className="tabular-nums">
            {activeCount}
          </Text>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </View>
      }
      onPress={() => router.push(path)}
    />
  );
}

export function RegistryScreen(): ReactElement {
  const { t } = useTranslation();
  const { pro } = useAccount().entitlement;
  const title = t('registry.title');
  return (
    <FirstLoadGate title={title}>
      <Screen header={<StackHeader title={title} />}>
        <SyncBanner />
        <ListCard>
          <SectionRow type="truck" />
          <SectionRow type="trailer" />
          <SectionRow type="driver" />
        </ListCard>
        <ListCard>
          <SectionRow type="client" />
          <SectionRow type="category" />
        </ListCard>
        <LicenceWarnings />
        {!pro && (
          <ListCard>
            <ListRow
              leading={<IconTile icon={Lock} />}
              title={t('registry.hub.freePlan')}
              subtitle={t('registry.hub.freePlanMessage')}
              onPress={() => router.push('/plan')}
            />
          </ListCard>
        )}
      </Screen>
    </FirstLoadGate>
  );
}
