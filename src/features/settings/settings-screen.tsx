import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { StackHeader, TabHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { AccountCard } from './components/account-card';
import { LocationCard } from './components/location-card';
import { PreferencesCard } from './components/preferences-card';
import { ProfileCard } from './components/profile-card';
import { SettingsRow } from './components/settings-row';
import { SignOutButton } from './components/sign-out-button';

export function SettingsScreen({ isTab = false }: { isTab?: boolean }): ReactElement {
  const { t } = useTranslation();
  const Header = isTab ? TabHeader : StackHeader;
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ProfileCard />
      <AccountCard />
      <SectionHeader title={t('settings.sections.preferences')} />
      <PreferencesCard />
      <SectionHeader title={t('settings.sections.privacy')} />
      <LocationCard />
      <ListCard>
        <SettingsRow
          icon={ShieldCheck}
          title={t('settings.data.title')}
          onPress={() => router.push('/settings/data')}
        />
        <SettingsRow
          icon={BookOpen}
          title={t('settings.credits.title')}
          onPress={() => router.push('/settings/credits')}
        />
        <SettingsRow
          icon={Trash}
          color="negative"
          title={t('settings.deleteAccount.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListCard>
      <SignOutButton />
      <Text variant="secondary" tone="muted" className="pt-1 text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

/** A driver has Settings as a tab, in place of Reports. */
export function SettingsTabScreen(): ReactElement {
  return <SettingsScreen isTab />;
}
