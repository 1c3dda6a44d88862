import type { Coordinates } from '@/domain/records';
import type { PermissionStatus } from '@/services/permissions';
import type { Services } from '@/services/services';
import type { UserSession } from '../session/user-session';
import { getTrackingState } from './tracking-state';

/** Shows the system's prompts, so explain them first. Tracking starts by itself once they are granted. */
export async function requestTrackingPermission(
  session: UserSession,
  { permissions }: Pick<Services, 'permissions'>,
): Promise<PermissionStatus> {
  const foregroundStatus = await permissions.requestPermission('location');
  const status =
    foregroundStatus === 'granted' ? await permissions.requestPermission('backgroundLocation') : foregroundStatus;
  getTrackingState(session).permissionRevisionStore.setState((revision) => revision + 1);
  return status;
}

/** The position for an entry or a message: null while location sharing is off, so that none leaves the phone. */
export async function readSharedPosition(
  session: UserSession,
  { location }: Pick<Services, 'location'>,
): Promise<Coordinates | null> {
  return session.preferenceStore.getState().isLocationSharingEnabled ? location.getCurrentPosition() : null;
}
