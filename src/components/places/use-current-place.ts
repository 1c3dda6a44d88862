import { useQuery } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { useCities } from '@/data/hooks/use-cities';
import { useUserPreferences } from '@/data/hooks/use-preferences';
import { useUserSession } from '@/data/hooks/use-session';
import { readSharedPosition } from '@/data/tracking/location-access';
import { findNearestCity, formatCityName } from '@/domain/cities';
import type { Coordinates } from '@/domain/records';
import { useServices } from '@/services/services';
import { usePermission } from '../use-permission';

export interface CurrentPlace {
  /** `placeName` is the nearest city; null abroad, or before the list of cities has been downloaded. */
  place: (Coordinates & { placeName: string | null }) | null;
  /** `off`: location sharing is off. `unavailable`: no fix. `denied` and `blocked`: the permission. */
  status: 'locating' | 'ready' | 'unavailable' | 'off' | 'denied' | 'blocked';
  /** For a tap: asks for the permission if needed, and reads the position again. */
  locate(): Promise<void>;
}

/** Reads the position once, without a prompt. */
export function useCurrentPlace({ isEnabled = true } = {}): CurrentPlace {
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

  const place = useMemo(() => {
    if (!position) return null;
    const city = findNearestCity(cities, position);
    return { lat: position.lat, lng: position.lng, placeName: city && formatCityName(city) };
  }, [cities, position]);

  function getStatus(): CurrentPlace['status'] {
    if (!isLocationSharingEnabled) return 'off';
    if (permission.status !== 'granted') return permission.status ?? 'locating';
    if (place) return 'ready';
    return query.isFetching ? 'locating' : 'unavailable';
  }

  async function locate(): Promise<void> {
    if (isLocationSharingEnabled && (await permission.requestPermission()) === 'granted') await query.refetch();
  }

  return { place, status: getStatus(), locate };
}
