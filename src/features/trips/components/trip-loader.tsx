import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { SyncBanner } from '@/components/sync-banner';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useRecord } from '@/data/hooks/use-records';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { Trip } from '@/domain/records';

interface TripLoaderProps {
  title: string;
  component: ComponentType<{ trip: Trip }>;
}

/** Renders `component` with the trip that the route's `id` names, or the state that explains its absence. */
export function TripLoader({ title, component: Component }: TripLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const trip = useRecord('trip', id);
  const isFirstLoad = useSyncStatus(({ lastSyncedAt }) => lastSyncedAt === null);

  if (trip) return <Component key={trip.id} trip={trip} />;
  if (!isFirstLoad) return <MissingRecordScreen title={title} />;
  return (
    <Screen header={<StackHeader title={title} />}>
      <SyncBanner />
      <SkeletonCards heights={[200, 280]} />
    </Screen>
  );
}
