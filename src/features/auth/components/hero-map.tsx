import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useThemeColors } from '@/theme/use-theme-colors';

const SIDE_ROADS = [
  'M-40 190C40 170 90 230 170 220S290 90 400 120',
  'M110 -120C100 20 150 60 130 130S90 260 120 460',
  'M-40 20C60 40 190 -10 250 50S270 250 400 290',
];

/** A truck partway along its route. It fills its parent, keeping the truck in view at any height. */
export function HeroMap(): ReactElement {
  const { accent, onAccent, card } = useThemeColors();
  return (
    <Svg width="100%" height="100%" viewBox="-15 -25 380 330" preserveAspectRatio="xMidYMid slice">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {SIDE_ROADS.map((path) => (
          <Path key={path} d={path} stroke={accent} strokeWidth={2} opacity={0.14} />
        ))}
        <Path d="M150 152C190 168 214 142 246 158S282 186 312 188" stroke={accent} strokeWidth={6} opacity={0.3} />
        <Path d="M38 76C36 104 58 112 82 116S116 140 150 152" stroke={accent} strokeWidth={6} />
      </G>
      <Circle cx={38} cy={76} r={8} fill={card} stroke={accent} strokeWidth={5} />
      <Circle cx={312} cy={188} r={7} fill={accent} />
      <Circle cx={150} cy={152} r={33} fill={accent} opacity={0.18} />
      <Circle cx={150} cy={152} r={23} fill={accent} />
      <G fill={onAccent}>
        <Path d="M138 144h15v13h-15zM154.5 148h5l3.5 4.5v4.5h-8.5z" />
        <Circle cx={143} cy={158} r={3.4} stroke={accent} strokeWidth={1.4} />
        <Circle cx={158} cy={158} r={3.4} stroke={accent} strokeWidth={1.4} />
      </G>
    </Svg>
  );
}
