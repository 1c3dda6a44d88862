import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripCard } from '@/components/trips/trip-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useRecord } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { useHomeTrips } from '../use-home-trips';
import { useSetupSteps } from '../use-setup-steps';
import { ActionRow } from './action-row';
import { ActiveTrips } from './active-trips';
import { LatestEntries } from './latest-entries';
import { ReceivablesShortcut } from './receivables-shortcut';
import { SettlementShortcut } from './settlement-shortcut';
import { SetupCard } from './setup-card';
import { TripPrompt } from './trip-prompt';

/** Several trips go below the action row, which therefore stays in view without scrolling. */
export function HomeContent({ isFirstLoad }: { isFirstLoad: boolean }): ReactElement {
  const { t } = useTranslation();
  const { role, driverId } = useAccount().user;
  const driver = useRecord('driver', driverId);
  const steps = useSetupSteps();
  const trips = useHomeTrips();
  const isOwner = role === 'owner';
  const isEmpty = !steps.trip && !steps.entry;

  // The key keeps the row mounted when the first load ends, since it may be recording.
  const actionRow = <ActionRow key="actions" />;

  if (isFirstLoad) return <>{actionRow}</>;
  if (isOwner && isEmpty) {
    return (
      <>
        <SetupCard steps={steps} isProminent />
        <Button
          variant="plain"
          className="-my-2"
          size="medium"
          label={t('home.setup.skip')}
          onPress={() => router.push('/entries/new')}
        />
      </>
    );
  }
  const [onlyTrip] = trips.length === 1 ? trips : [];
  return (
    <>
      {onlyTrip && <TripCard trip={onlyTrip} isCompact={onlyTrip.status === 'active'} />}
      {steps.trip && trips.length === 0 && <TripPrompt />}
      {actionRow}
      {isOwner && <SetupCard steps={steps} isProminent={false} />}
      {isOwner ? <ReceivablesShortcut /> : driver && <SettlementShortcut driver={driver} />}
      {isEmpty && (
        <EmptyState icon={Route} title={t('home.driverEmpty.title')} message={t('home.driverEmpty.message')} />
      )}
      {trips.length > 1 && <ActiveTrips trips={trips} />}
      <LatestEntries />
    </>
  );
}
