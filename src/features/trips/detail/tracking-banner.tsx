import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useCommand } from '@/components/use-command';
import { usePermission } from '@/components/use-permission';
import { useUserSession } from '@/data/hooks/use-session';
import { requestTrackingPermission } from '@/data/tracking/location-access';
import type { TrackingStatus } from '@/data/tracking/tracking-state';
import type { PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services';

/** Says why this phone does not record the user's own trip, with the action that fixes it. */
export function TrackingBanner({ status }: { status: Exclude<TrackingStatus, 'idle' | 'recording'> }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const services = useServices();
  const { runCommand } = useCommand();
  const checkedStatus = usePermission('backgroundLocation').status;
  const [requestedStatus, setRequestedStatus] = useState<PermissionStatus | null>(null);
  const isBlocked = checkedStatus === 'blocked' || requestedStatus === 'blocked';

  async function requestTracking(): Promise<void> {
    setRequestedStatus(await requestTrackingPermission(session, services));
  }

  function enableSharing(): void {
    runCommand(({ preferenceStore }) => preferenceStore.getState().setPreferences({ isLocationSharingEnabled: true }));
  }

  const actions = {
    no_permission: isBlocked
      ? { label: t('trips.tracking.openSettings'), onPress: () => void services.permissions.openSettings() }
      : { label: t('common.permission.allow'), onPress: requestTracking },
    sharing_off: { label: t('trips.tracking.turnOn'), onPress: enableSharing },
    unavailable: { label: t('common.retry'), onPress: requestTracking },
  };
  return <Banner icon={MapPinOff} tone="warning" message={t(`trips.tracking.${status}`)} action={actions[status]} />;
}
