import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Region } from '../layout/text-box.ts';
import { type GrayImage, resizeImage } from './gray-image.ts';
import { findRegions } from './probability-regions.ts';

/** Time and memory of detection grow with this; recognition still crops from the full image. */
const DETECTION_PIXEL_COUNT = 1_200_000;
const MAX_UPSCALE = 2;
/** The model needs both sides to be multiples of this. */
const SIDE_MULTIPLE = 32;
/** ImageNet statistics, with which the model was trained. */
const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];

function roundSide(length: number): number {
  return Math.max(1, Math.round(length / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

function createInputTensor({ pixels, width, height }: GrayImage): Tensor {
  const values = new Float32Array(3 * pixels.length);
  CHANNEL_MEANS.forEach((mean, channel) => {
    const deviation = CHANNEL_DEVIATIONS[channel]!;
    for (let index = 0; index < pixels.length; index++) {
      values[channel * pixels.length + index] = (pixels[index]! / 255 - mean) / deviation;
    }
  });
  return new Tensor('float32', values, [1, 3, height, width]);
}

function scaleRegion(region: Region, scaleX: number, scaleY: number): Region {
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  return {
    centerX: region.centerX * scaleX,
    centerY: region.centerY * scaleY,
    width: region.width * Math.hypot(cos * scaleX, sin * scaleY),
    height: region.height * Math.hypot(sin * scaleX, cos * scaleY),
    angle: Math.atan2(sin * scaleY, cos * scaleX),
  };
}

/** Returns the text lines of `image`, in its pixels. */
export async function detectRegions(session: InferenceSession, image: GrayImage): Promise<Region[]> {
  const scale = Math.min(MAX_UPSCALE, Math.sqrt(DETECTION_PIXEL_COUNT / (image.width * image.height)));
  const [width, height] = [roundSide(image.width * scale), roundSide(image.height * scale)];
  const outputs = await session.run({ x: createInputTensor(await resizeImage(image, width, height)) });
  const values = outputs[session.outputNames[0]!]!.data as Float32Array;
  return findRegions({ values, width, height }).map((region) =>
    scaleRegion(region, image.width / width, image.height / height),
  );
}
