import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import type { Coordinates } from '@/domain/records';
import type { MapViewProps } from '../map-view';
import {
  type Bounds,
  calculateBounds,
  FRAME_PADDING,
  getRouteParts,
  listMarkers,
  REMAINING_ROUTE_OPACITY,
  ROUTE_WIDTH,
} from './map-content';
import { MapMarker } from './map-marker';
import { GOOGLE_MAP_STYLES } from './map-styles';

const DASH_PATTERN = [8, 10];
const EDGE_PADDING = { top: FRAME_PADDING, right: FRAME_PADDING, bottom: FRAME_PADDING, left: FRAME_PADDING };
const REMAINING_ROUTE_ALPHA_HEX = Math.round(REMAINING_ROUTE_OPACITY * 255).toString(16);

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function PhoneMapView(props: MapViewProps): ReactElement {
  const { route, drivenRatio, colors, colorScheme, onPick, topInset = 0, bottomInset = 0 } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasUserMoved, setHasUserMoved] = useState(false);
  const isInteractive = props.isInteractive === true || onPick !== undefined;
  const routeParts = useMemo(() => getRouteParts(route, drivenRatio), [route, drivenRatio]);
  const bounds = calculateBounds(props);
  const { south, west, north, east } = bounds;

  useEffect(() => {
    if (!isReady || hasUserMoved) return;
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    mapRef.current?.fitToCoordinates(corners, { edgePadding: EDGE_PADDING, animated: false });
  }, [isReady, hasUserMoved, south, west, north, east]);

  function pickPosition({ latitude, longitude }: LatLng): void {
    if (!onPick) return;
    setHasUserMoved(true);
    onPick({ lat: latitude, lng: longitude });
  }

  const lines = [
    { name: 'remaining', points: routeParts.remaining, color: `${colors.accent}${REMAINING_ROUTE_ALPHA_HEX}` },
    { name: 'highlighted', points: routeParts.highlighted, color: colors.accent },
  ].filter((line) => line.points.length > 1);

  return (
    <NativeMapView
      ref={mapRef}
      accessibilityLabel={props.accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(bounds)}
      // Android throws when the padding is set before the map is ready. It also keeps the map's logo uncovered.
      mapPadding={isReady ? { top: topInset, right: 0, bottom: bottomInset, left: 0 } : undefined}
      userInterfaceStyle={colorScheme}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => setHasUserMoved(isInteractive)}
      onPress={(event) => pickPosition(event.nativeEvent.coordinate)}
    >
      {lines.map(({ name, points, color }) => (
        <Polyline
          key={name}
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={ROUTE_WIDTH}
          lineDashPattern={props.isRouteApproximate ? DASH_PATTERN : undefined}
        />
      ))}
      {listMarkers(props).map(({ kind, position }, index) => (
        <Marker key={kind} coordinate={toLatLng(position)} anchor={{ x: 0.5, y: 0.5 }} zIndex={index}>
          <MapMarker kind={kind} colors={colors} />
        </Marker>
      ))}
    </NativeMapView>
  );
}
