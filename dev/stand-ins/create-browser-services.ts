import { randomUUID } from 'expo-crypto';
import { startPlayback } from '@/services/phone/audio-playback';
import { createServerBilling } from '@/services/phone/billing';
import { phoneConnectivity } from '@/services/phone/connectivity';
import { mmkvStorage } from '@/services/phone/key-value-storage';
import { createMediaPicker } from '@/services/phone/media-picker';
import { createPhotoConverter } from '@/services/phone/photo-converter';
import type { Services } from '@/services/services';
import { startBrowserRecording } from './browser-audio-recording';
import { createBrowserCameraView } from './browser-camera-view';
import { BrowserDateTimePicker } from './browser-date-time-picker';
import { browserFileStorage, readBlobSize } from './browser-file-storage';
import { loadBrowserFonts } from './browser-fonts';
import { createBrowserLocation } from './browser-location';
import { BrowserMapView } from './browser-map/browser-map-view';
import { browserPermissions } from './browser-permissions';
import { browserSharing } from './browser-sharing';
import { browserTokenStorage } from './browser-token-storage';

/** The phone's implementation wherever its library runs in a browser, and a stand-in elsewhere. */
export function createBrowserServices(apiUrl: string): Services {
  const connection = { apiUrl, fetch: fetch.bind(window), tokenStorage: browserTokenStorage };
  const convertPhoto = createPhotoConverter(readBlobSize);

  return {
    ...connection,
    createId: randomUUID,
    loadFonts: loadBrowserFonts,
    keyValueStorage: mmkvStorage,
    fileStorage: browserFileStorage,
    connectivity: phoneConnectivity,
    permissions: browserPermissions,
    location: createBrowserLocation(),
    mediaPicker: createMediaPicker(convertPhoto, readBlobSize),
    audio: { startRecording: startBrowserRecording, startPlayback },
    sharing: browserSharing,
    haptics: { playFeedback: () => undefined },
    billing: createServerBilling(connection),
    CameraView: createBrowserCameraView(convertPhoto),
    DateTimePicker: BrowserDateTimePicker,
    MapView: BrowserMapView,
  };
}
