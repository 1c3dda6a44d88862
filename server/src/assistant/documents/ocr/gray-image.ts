import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../../http/api-error.ts';
import { READING_LIMITS } from '../reading-limits.ts';

/** One byte per pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const MAX_DECODED_SIDE = 3200;

async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function toPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

function throwDamagedFile(cause: unknown): never {
  throw new ApiError('damaged_file', 'The image cannot be decoded', { cause });
}

/** Decodes an image with its EXIF orientation applied. The size is checked on the header, before any pixel is read. */
export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  if (bytes.length === 0) throw new ApiError('damaged_file', 'The image has 0 bytes');
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwDamagedFile);
  if (width * height > READING_LIMITS.maxImagePixelCount) {
    throw new ApiError(
      'image_too_large',
      `An image may have at most ${READING_LIMITS.maxImagePixelCount} pixels, received ${width} x ${height}`,
    );
  }
  // Phone cameras write JPEG files that raise decoder warnings and are still whole.
  const pipeline = sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  return toGrayImage(pipeline).catch(throwDamagedFile);
}

export function resizeImage(image: GrayImage, width: number, height: number): Promise<GrayImage> {
  return toGrayImage(toPipeline(image).resize(width, height, { fit: 'fill' }));
}

export function rotateImage(image: GrayImage, clockwiseDegrees: number): Promise<GrayImage> {
  return toGrayImage(toPipeline(image).rotate(clockwiseDegrees));
}
