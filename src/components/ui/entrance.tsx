import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ENTER_TIMING } from '@/theme/motion';
import { MotionView } from './motion-view';

/** Fades its content in, and raises it unless the system reduces motion. */
export function Entrance({ children }: { children: ReactNode }): ReactElement {
  const translateY = useReducedMotion() ? 0 : 12;
  return (
    <MotionView
      from={{ opacity: 0, translateY }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: 'timing', ...ENTER_TIMING }}
    >
      {children}
    </MotionView>
  );
}
