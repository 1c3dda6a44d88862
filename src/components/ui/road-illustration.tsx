import type { LucideIcon } from 'lucide-react-native';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useThemeColor } from '@/theme/use-theme-colors';
import { Icon } from './icon';

/** A truck on the road, heading for a sign that shows `signIcon`. */
export function RoadIllustration({ signIcon }: { signIcon: LucideIcon }): ReactElement {
  const accent = useThemeColor('accent');
  return (
    <View aria-hidden className="h-32 self-stretch overflow-hidden rounded-tile bg-accent-tint">
      <Svg width="100%" height="100%" viewBox="0 0 320 128" preserveAspectRatio="xMidYMax slice">
        <Circle cx={172} cy={34} r={14} fill={accent} opacity={0.18} />
        <Path d="M0 78C40 50 72 48 112 70S190 86 228 62 296 52 320 66V128H0Z" fill={accent} opacity={0.08} />
        <Path d="M0 102H320V128H0Z" fill={accent} opacity={0.14} />
        <Line
          x1={0}
          y1={115}
          x2={320}
          y2={115}
          stroke={accent}
          strokeWidth={2.5}
          strokeDasharray="14 10"
          opacity={0.55}
        />
      </Svg>
      <View className="absolute bottom-5 left-[14%]">
        <Truck color={accent} size={72} strokeWidth={1.5} />
      </View>
      <View className="absolute right-[14%] bottom-6.5 items-center">
        <View className="size-12 items-center justify-center rounded-tile bg-accent">
          <Icon icon={signIcon} color="onAccent" size={24} />
        </View>
        <View className="h-7 w-1 bg-accent" />
      </View>
    </View>
  );
}
