import type { Region } from '../layout/text-box.ts';
import type { GrayImage } from './gray-image.ts';

/** Keeps the paper's grain from being amplified into strokes when a region holds no ink. */
const MIN_CONTRAST_RANGE = 48;

function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1.001);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1.001);
  const [column, row] = [Math.floor(clampedX), Math.floor(clampedY)];
  const [weightX, weightY] = [clampedX - column, clampedY - row];
  const index = row * width + column;
  const upper = pixels[index]! * (1 - weightX) + pixels[index + 1]! * weightX;
  const lower = pixels[index + width]! * (1 - weightX) + pixels[index + width + 1]! * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Maps the darkest value to -1 and the lightest to 1, which restores faded thermal print and shaded lines. */
function stretchContrast(values: Float32Array): Float32Array {
  let [darkest, lightest] = [255, 0];
  for (const value of values) {
    darkest = Math.min(darkest, value);
    lightest = Math.max(lightest, value);
  }
  const range = Math.max(lightest - darkest, MIN_CONTRAST_RANGE);
  return values.map((value) => 1 - (2 * (lightest - value)) / range);
}

/** Resamples a rotated region into an upright strip of `width` × `height` values from -1 to 1. */
export function cropLine(image: GrayImage, region: Region, width: number, height: number): Float32Array {
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const values = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * region.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * region.width;
      const x = region.centerX + along * cos - across * sin;
      const y = region.centerY + along * sin + across * cos;
      values[row * width + column] = samplePixel(image, x, y);
    }
  }
  return stretchContrast(values);
}
