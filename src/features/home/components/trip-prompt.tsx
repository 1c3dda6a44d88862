import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/data/hooks/use-session';
import { ShortcutCard } from './shortcut-card';

/** Stands in for the trip card between trips. Only an owner creates trips. */
export function TripPrompt(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  return (
    <ShortcutCard
      icon={Route}
      title={t(`home.trips.prompt.${role}.title`)}
      subtitle={t(`home.trips.prompt.${role}.message`)}
      onPress={role === 'owner' ? () => router.push('/trips/new') : undefined}
    />
  );
}
