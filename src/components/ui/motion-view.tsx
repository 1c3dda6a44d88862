import { useMotify } from 'moti/author';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type Motion = Pick<Parameters<typeof useMotify<ViewStyle>>[0], 'from' | 'animate' | 'transition'>;

/** Replaces MotiView, whose package root bundles framer-motion and React Native's deprecated SafeAreaView. */
export function MotionView({ children, ...motion }: Motion & { children: ReactNode }): ReactElement {
  const { style } = useMotify<ViewStyle>(motion);
  return <Animated.View style={style}>{children}</Animated.View>;
}
