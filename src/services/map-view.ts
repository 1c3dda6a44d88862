import type { Coordinates, RouteGeometry } from '@/domain/records';

export interface MapColors {
  accent: string;
  onAccent: string;
  foreground: string;
  card: string;
}

/** A map that fills its parent and frames what it is given; with nothing to show, it frames Brazil. */
export interface MapViewProps {
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  colors: MapColors;
  route?: RouteGeometry | null;
  /** The driven part of `route`, from 0 to 1; the remainder is dimmed. Without it the whole route is highlighted. */
  drivenRatio?: number | null;
  /** Draws `route` dashed. */
  isRouteApproximate?: boolean;
  origin?: Coordinates | null;
  destination?: Coordinates | null;
  truckPosition?: Coordinates | null;
  pin?: Coordinates | null;
  /** Turns on pick mode: a tap reports its position, and the map stays where the user left it when `pin` moves. */
  onPick?(position: Coordinates): void;
  /** Allows panning and zooming, which pick mode always does. Leave it off inside a scroll view. */
  isInteractive?: boolean;
  /** Heights in dp that a header and a panel cover; the content is framed between them. */
  topInset?: number;
  bottomInset?: number;
}
