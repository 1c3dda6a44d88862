import { LinearGradient } from 'expo-linear-gradient';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FullScreenMap } from '@/components/places/full-screen-map';
import { ThemedMap } from '@/components/places/themed-map';
import { TripProgress } from '@/components/trips/trip-progress';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTopInset } from '@/components/ui/use-screen-insets';
import { useLiveTrip } from '@/data/tracking/use-live-trip';
import { getTripDestination, getTripOrigin } from '@/domain/places';
import type { Trip } from '@/domain/records';
import { useThemeColor } from '@/theme/use-theme-colors';
import { TripHeading } from './trip-heading';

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
  const [isEnlarged, setIsEnlarged] = useState(false);
  const mapProps = {
    accessibilityLabel: t('trips.detail.map'),
    route: trip.routeGeometry,
    isRouteApproximate: trip.routeSource === 'estimate',
    drivenRatio: trip.status === 'active' ? progressFraction : null,
    origin: getTripOrigin(trip),
    destination: getTripDestination(trip),
    truckPosition: position,
  };

  return (
    <View className="justify-end" style={{ height: topInset + MAP_HEIGHT }}>
      <ThemedMap {...mapProps} topInset={topInset + BUTTON_CLEARANCE} bottomInset={PANEL_EDGE_HEIGHT} />
      {/* Keeps the status bar legible over any map tile. */}
      <LinearGradient
        colors={[`${background}e6`, `${background}00`]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: topInset + BUTTON_CLEARANCE }}
      />
      <View className="absolute inset-x-0 h-12 items-center justify-center" style={{ top: topInset }}>
        <RouteNotice trip={trip} />
      </View>
      <Pressable
        role="button"
        aria-label={t('trips.detail.enlargeMap')}
        className="flex-1 items-end justify-end px-6 pb-3 active:opacity-60"
        onPress={() => setIsEnlarged(true)}
      >
        <View className="size-10 items-center justify-center rounded-full border border-border bg-card">
          <Icon icon={Maximize} size={18} />
        </View>
      </Pressable>
      <View className="-mb-px rounded-t-sheet bg-background" style={{ height: PANEL_EDGE_HEIGHT }} />
      {isEnlarged && (
        <FullScreenMap {...mapProps} onClose={() => setIsEnlarged(false)}>
          <View className="gap-3 pt-5">
            <TripHeading trip={trip} />
            {trip.status === 'active' && <TripProgress trip={record} />}
          </View>
        </FullScreenMap>
      )}
    </View>
  );
}
