import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/confirmation';
import { useCommand } from '@/components/use-command';
import { startTrip } from '@/data/commands/trip-commands';
import { useUserPreferences } from '@/data/hooks/use-preferences';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import { requestTrackingPermission } from '@/data/tracking/location-access';
import type { Trip } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { useServices } from '@/services/services';

/** The trip starts before the question about location, so that no answer, and no kill in between, can prevent it. */
export function useStartTrip(trip: Trip): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const session = useUserSession();
  const { user, ownerName } = useAccount();
  const { isLocationSharingEnabled } = useUserPreferences();
  const { runCommand } = useCommand();
  const isOwnTrip = trip.driverId === user.driverId;

  async function offerActiveTrip(activeTrip: Trip): Promise<void> {
    const isAccepted = await requestConfirmation({
      title: t('trips.start.busy.title'),
      message: t(`trips.start.busy.${isOwnTrip ? 'own' : 'other'}`, {
        route: formatRouteName(activeTrip),
        driver: session.records.getRecord('driver', trip.driverId)?.name,
      }),
      confirmLabel: t('trips.start.busy.action'),
      cancelLabel: t('common.back'),
    });
    if (isAccepted) router.push(`/trips/${activeTrip.id}`);
  }

  async function offerTracking(): Promise<void> {
    if ((await services.permissions.checkPermission('backgroundLocation')) !== 'denied') return;
    const isAccepted = await requestConfirmation({
      title: t('trips.start.location.title'),
      message: t(`trips.start.location.${user.role}`, { owner: ownerName }),
      confirmLabel: t('common.continue'),
      cancelLabel: t('trips.start.location.decline'),
    });
    if (isAccepted) await requestTrackingPermission(session, services);
  }

  return async () => {
    const result = runCommand(() => startTrip(session, trip.id));
    if (result?.status === 'driver_busy') {
      services.haptics.playFeedback('error');
      await offerActiveTrip(result.activeTrip);
    }
    if (result?.status === 'applied') {
      services.haptics.playFeedback('success');
      if (isOwnTrip && isLocationSharingEnabled) await offerTracking();
    }
  };
}
