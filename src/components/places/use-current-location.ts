import { useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { useCities } from '@/data/hooks/use-cities';
import { useUserPreferences } from '@/data/hooks/use-preferences';
import { useSessionController, useUserSession } from '@/data/hooks/use-session';
import { readSharedPosition } from '@/data/tracking/location-access';
import { createEntryLocation, type EntryLocation } from '@/domain/places';
import { useServices } from '@/services/services';
import { usePermission } from '../use-permission';

export interface CurrentLocation {
  location: EntryLocation | null;
  /** `off`: location sharing is off. `unavailable`: no fix. `denied` and `blocked`: the permission. */
  status: 'locating' | 'ready' | 'unavailable' | 'off' | 'denied' | 'blocked';
  /** For a tap: asks for the permission if needed, and reads the position again. */
  requestLocation(): Promise<void>;
}

/** The read shows no prompt, never rejects, and continues after its screen has closed. */
export function useLocationReader(): () => Promise<EntryLocation | null> {
  const session = useUserSession();
  const services = useServices();
  const { cityStore } = useSessionController();
  return async () => {
    const position = await readSharedPosition(session, services);
    if (!position) return null;
    await cityStore.getState().loadCities();
    return createEntryLocation(cityStore.getState().cities, position);
  };
}

/** Reads the position once, without a prompt. */
export function useCurrentLocation({ isEnabled }: { isEnabled: boolean }): CurrentLocation {
  const session = useUserSession();
  const services = useServices();
  const { cities } = useCities();
  const { isLocationSharingEnabled } = useUserPreferences();
  const permission = usePermission('location');
  const isAllowed = isLocationSharingEnabled && permission.status === 'granted';
  const query = useQuery({
    // A key per caller: the position that another screen read may be hours old.
    queryKey: ['currentPosition', useId()],
    queryFn: () => readSharedPosition(session, services),
    enabled: isEnabled && isAllowed,
  });
  const position = isAllowed ? query.data : null;
  const location = useMemo(() => (position ? createEntryLocation(cities, position) : null), [cities, position]);

  function getStatus(): CurrentLocation['status'] {
    if (!isLocationSharingEnabled) return 'off';
    if (permission.status !== 'granted') return permission.status ?? 'locating';
    if (location) return 'ready';
    return query.isFetching ? 'locating' : 'unavailable';
  }

  async function requestLocation(): Promise<void> {
    if (isLocationSharingEnabled && (await permission.requestPermission()) === 'granted') await query.refetch();
  }

  return { location, status: getStatus(), requestLocation };
}
