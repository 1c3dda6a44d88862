import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Services } from '../services';
import { AndroidDateTimePicker } from './android-date-time-picker';
import { startPlayback } from './audio-playback';
import { startRecording } from './audio-recording';
import { createServerBilling } from './billing';
import { createCameraView } from './camera-view';
import { phoneConnectivity } from './connectivity';
import { documentFileStorage, readFileSize } from './file-storage';
import { phoneHaptics } from './haptics';
import { IosDateTimePicker } from './ios-date-time-picker';
import { mmkvStorage } from './key-value-storage';
import { phoneLocation } from './location';
import { PhoneMapView } from './map-view';
import { createMediaPicker } from './media-picker';
import { phonePermissions } from './permissions';
import { createPhotoConverter } from './photo-converter';
import { phoneSharing } from './sharing';
import { secureTokenStorage } from './token-storage';

export function createPhoneServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the API's address when the app is bundled");
  const connection = { apiUrl: apiUrl.replace(/\/$/, ''), fetch, tokenStorage: secureTokenStorage };
  const convertPhoto = createPhotoConverter(readFileSize);

  return {
    ...connection,
    createId: randomUUID,
    // The expo-font config plugin embeds the fonts in the binary.
    loadFonts: async () => undefined,
    keyValueStorage: mmkvStorage,
    fileStorage: documentFileStorage,
    connectivity: phoneConnectivity,
    permissions: phonePermissions,
    location: phoneLocation,
    mediaPicker: createMediaPicker(convertPhoto, readFileSize),
    audio: { startRecording, startPlayback },
    sharing: phoneSharing,
    haptics: phoneHaptics,
    billing: createServerBilling(connection),
    // The original may show a licence, and only the converted copy is tracked from here on.
    CameraView: createCameraView((uri) => convertPhoto(uri).finally(() => new File(uri).delete())),
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    MapView: PhoneMapView,
  };
}
