import { Easing } from 'react-native-reanimated';

/** The one curve and duration with which surfaces enter. */
export const ENTER_TIMING = { duration: 220, easing: Easing.bezierFn(0.2, 0.9, 0.3, 1) } as const;
