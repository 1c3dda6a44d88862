import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { FirstLoadGate } from '@/components/first-load';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { useRecord } from '@/data/hooks/use-records';
import type { Trip } from '@/domain/records';

interface TripLoaderProps {
  title: string;
  component: ComponentType<{ trip: Trip }>;
}

/** Renders `component` with the trip that the route's `id` names, or the state that explains its absence. */
export function TripLoader({ title, component: Component }: TripLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const trip = useRecord('trip', id);
  return (
    <FirstLoadGate title={title}>
      {trip ? <Component key={trip.id} trip={trip} /> : <MissingRecordScreen title={title} />}
    </FirstLoadGate>
  );
}
