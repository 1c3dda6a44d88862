import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedMap } from '@/components/places/themed-map';
import { Text } from '@/components/ui/text';
import { useTopInset } from '@/components/ui/use-screen-insets';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import { getTripDestination, getTripOrigin } from '@/domain/places';
import type { Trip } from '@/domain/records';
import { useThemeColor } from '@/theme/use-theme-colors';

/** In dp: the map's height below the top inset, and the rounded edge of the panel that covers its bottom. */
export const MAP_HEIGHT = 256;
const PANEL_EDGE_HEIGHT = 24;
/** Keeps the route's ends clear of the buttons that float above the map. */
const BUTTON_CLEARANCE = 24;

function RouteNotice({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  if (trip.routeGeometry !== null && trip.routeSource !== 'estimate') return null;
  return (
    <View className="rounded-full border border-border bg-card px-3 py-1.5">
      <Text variant="caption" tone="muted" className="font-semibold">
        {t(trip.routeGeometry === null ? 'trips.card.noRoute' : 'trips.detail.approximateRoute')}
      </Text>
    </View>
  );
}

export function TripMap({ trip: record }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const topInset = useTopInset();
  const background = useThemeColor('background');
  const { trip, position, progressFraction } = useLiveTrip(record);

  return (
    <View className="justify-end" style={{ height: topInset + MAP_HEIGHT }}>
      <ThemedMap
        accessibilityLabel={t('trips.detail.map')}
        route={trip.routeGeometry}
        isRouteApproximate={trip.routeSource === 'estimate'}
        drivenRatio={trip.status === 'active' ? progressFraction : null}
        origin={getTripOrigin(trip)}
        destination={getTripDestination(trip)}
        truckPosition={position}
        topInset={topInset + BUTTON_CLEARANCE}
        bottomInset={PANEL_EDGE_HEIGHT}
      />
      {/* Keeps the status bar legible over any map tile. */}
      <LinearGradient
        colors={[`${background}e6`, `${background}00`]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: topInset + BUTTON_CLEARANCE }}
      />
      <View className="absolute inset-x-0 h-12 items-center justify-center" style={{ top: topInset }}>
        <RouteNotice trip={trip} />
      </View>
      <View className="-mb-px rounded-t-sheet bg-background" style={{ height: PANEL_EDGE_HEIGHT }} />
    </View>
  );
}
