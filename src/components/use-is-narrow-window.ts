import { useWindowDimensions } from 'react-native';

/** In dp. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True on the smallest phones, where a full row fits one line only in smaller type. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
