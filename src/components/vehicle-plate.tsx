import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { isOldFormatPlate } from '@/domain/plates';

/** The colours of the physical plate, which are the same in both themes. */
const COLORS = {
  face: '#ffffff',
  oldFace: '#c9ced6',
  ink: '#12161d',
  band: '#003399',
  flagField: '#009c3b',
  flagDiamond: '#ffdf00',
};
const LETTERING = { fontFamily: 'Outfit', fontWeight: '700', textAnchor: 'middle' } as const;
const WIDTH = 96;
const HEIGHT = 36;
const OUTLINE = { x: 0.5, y: 0.5, width: 95, height: 35, rx: 4.5 };

function MercosurFace({ plate }: { plate: string }): ReactElement {
  return (
    <>
      <Rect {...OUTLINE} fill={COLORS.face} />
      <Path d="M0.5 10V5A4.5 4.5 0 0 1 5 0.5H91A4.5 4.5 0 0 1 95.5 5V10Z" fill={COLORS.band} />
      <Text {...LETTERING} x={48} y={7.6} fontSize={6} letterSpacing={0.8} fill={COLORS.face}>
        BRASIL
      </Text>
      <Rect x={83} y={2.6} width={8} height={5.6} rx={0.8} fill={COLORS.flagField} />
      <Path d="M87 3.2L90.3 5.4L87 7.6L83.7 5.4Z" fill={COLORS.flagDiamond} />
      <Circle cx={87} cy={5.4} r={1.2} fill={COLORS.band} />
      <Text {...LETTERING} x={48} y={28.2} fontSize={15} letterSpacing={0.6} fill={COLORS.ink}>
        {plate}
      </Text>
    </>
  );
}

/** The grey plate. The strip that names its city is blank, since the app does not know it. */
function OldFormatFace({ plate }: { plate: string }): ReactElement {
  return (
    <>
      <Rect {...OUTLINE} fill={COLORS.oldFace} />
      <Rect x={18} y={4} width={60} height={6} rx={1.5} fill="none" stroke={COLORS.ink} strokeWidth={0.6} />
      <Text {...LETTERING} x={48} y={28.2} fontSize={15} fill={COLORS.ink}>
        {`${plate.slice(0, 3)}-${plate.slice(3)}`}
      </Text>
    </>
  );
}

/** A plate in its own format, `width` dp wide. The font size fits the widest plate, WWW0W00. */
export function VehiclePlate({ plate, width = WIDTH }: { plate: string; width?: number }): ReactElement {
  const Face = isOldFormatPlate(plate) ? OldFormatFace : MercosurFace;
  return (
    <View accessible role="img" aria-label={plate}>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Face plate={plate} />
        <Rect {...OUTLINE} fill="none" stroke={COLORS.ink} />
      </Svg>
    </View>
  );
}
