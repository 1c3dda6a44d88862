import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { useRecordSelector } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import { findOwnActiveTrip, getTrackingState } from '@/data/tracking/tracking-state';
import { useLanguage } from '@/i18n/use-language';
import { driveSimulationStore, startDriveSimulation, stopDriveSimulation } from './drive-simulator';

const TEXTS = {
  'pt-BR': { start: 'Simular percurso', stop: 'Parar simulação' },
  en: { start: 'Simulate drive', stop: 'Stop simulation' },
};

/** Shown only while this phone records the trip along a route. */
export function DriveSimulatorButton({ tripId }: { tripId: string }): ReactElement | null {
  const session = useUserSession();
  const texts = TEXTS[useLanguage()];
  const status = useStore(getTrackingState(session).statusStore);
  const ownTrip = useRecordSelector(() => findOwnActiveTrip(session));
  const isDriving = useStore(driveSimulationStore, (simulation) => simulation?.tripId === tripId);
  if (status !== 'recording' || ownTrip?.id !== tripId || !ownTrip.routeGeometry) return null;

  return (
    <Button
      variant="plain"
      size="medium"
      icon={isDriving ? Pause : FastForward}
      label={isDriving ? texts.stop : texts.start}
      onPress={() => (isDriving ? stopDriveSimulation() : startDriveSimulation(session, tripId))}
    />
  );
}
