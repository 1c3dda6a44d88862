import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { MapColors } from '../map-view';
import type { MarkerKind } from './map-content';

// Each marker is a square whose centre is the marked position.

const MARKER_SIZE = 56;
const CENTER = MARKER_SIZE / 2;
const ICON_SIZE = 18;

function MarkerShape({ kind, colors }: { kind: MarkerKind; colors: MapColors }): ReactElement {
  switch (kind) {
    case 'origin':
      return <Circle r={7} fill={colors.card} stroke={colors.accent} strokeWidth={4} />;
    case 'destination':
      return <Circle r={8} fill={colors.foreground} stroke={colors.card} strokeWidth={2.5} />;
    case 'truck':
      return (
        <>
          <Circle r={25} fill={colors.accent} opacity={0.22} />
          <Circle r={17} fill={colors.accent} />
        </>
      );
    case 'pin':
      return (
        <>
          <Path d="M0 0C-4-5-10-10-10-17a10 10 0 0 1 20 0C10-10 4-5 0 0Z" fill={colors.accent} />
          <Circle cy={-17} r={3.8} fill={colors.onAccent} />
        </>
      );
  }
}

export function MapMarker({ kind, colors }: { kind: MarkerKind; colors: MapColors }): ReactElement {
  return (
    <View style={styles.marker}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${CENTER} ${CENTER})`}>
          <MarkerShape kind={kind} colors={colors} />
        </G>
      </Svg>
      {kind === 'truck' && (
        <View>
          <Truck size={ICON_SIZE} color={colors.onAccent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
});
