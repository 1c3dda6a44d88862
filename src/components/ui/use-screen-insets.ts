import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance, in dp, from the top of the window to a screen's header. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, 12) + 8;
}

/** The safe area below a screen, in dp. On a tab screen the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
