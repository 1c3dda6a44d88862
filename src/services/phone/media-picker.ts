import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { MediaPicker } from '../media-picker';
import type { PhotoConverter } from './photo-converter';

export function createMediaPicker(
  convertPhoto: PhotoConverter,
  readFileSize: (uri: string) => Promise<number>,
): MediaPicker {
  return {
    async pickPhoto() {
      const asset = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
      return asset ? convertPhoto(asset.uri) : null;
    },
    async pickPdf() {
      const asset = (await getDocumentAsync({ type: 'application/pdf', copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      return { uri: asset.uri, name: asset.name, mime: 'application/pdf', sizeBytes: await readFileSize(asset.uri) };
    },
  };
}
