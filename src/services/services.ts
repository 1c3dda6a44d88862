import { type ComponentType, createContext, useContext } from 'react';
import type { Audio } from './audio';
import type { Billing } from './billing';
import type { CameraViewProps } from './camera-view';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileStorage } from './file-storage';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './key-value-storage';
import type { Location } from './location';
import type { MapViewProps } from './map-view';
import type { MediaPicker } from './media-picker';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { TokenStorage } from './token-storage';

/** Everything that the app takes from its environment. The entry file builds it once. */
export interface Services {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  /** A random UUID. */
  createId(): string;
  /** Resolves once the family "Outfit" can be drawn. */
  loadFonts(): Promise<void>;

  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  permissions: Permissions;
  location: Location;
  mediaPicker: MediaPicker;
  audio: Audio;
  sharing: Sharing;
  haptics: Haptics;
  billing: Billing;

  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;

  /** Extra content that an entry file may add to the sign-in, Plan and Trip detail screens. */
  SignInAccessory?: ComponentType<{ onSignIn(email: string, password: string): void }>;
  PlanAccessory?: ComponentType;
  TripAccessory?: ComponentType<{ tripId: string }>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
