import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { TemporaryFile } from '../file-storage';

/** Keeps the small print of a long receipt legible, at about 1 MB a photo. */
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

export type PhotoConverter = (uri: string) => Promise<TemporaryFile>;

/** Gives a function that rewrites any photo (HEIC, PNG) as an upright JPEG without its EXIF position. */
export function createPhotoConverter(readFileSize: (uri: string) => Promise<number>): PhotoConverter {
  return async (uri) => {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
      const original = image;
      context.resize(original.width > original.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
      image = await context.renderAsync();
      original.release();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return { uri: saved.uri, mime: 'image/jpeg', sizeBytes: await readFileSize(saved.uri) };
  };
}
