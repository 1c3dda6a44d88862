import type { ReactElement } from 'react';
import type { MapViewProps } from '@/services/map-view';
import { useServices } from '@/services/services';
import { useColorScheme, useThemeColors } from '@/theme/use-theme-colors';

/** The map in the theme's colours. It fills its parent, which sets the size and the corners. */
export function ThemedMap(props: Omit<MapViewProps, 'colorScheme' | 'colors'>): ReactElement {
  const { MapView } = useServices();
  return <MapView colorScheme={useColorScheme()} colors={useThemeColors()} {...props} />;
}
