import { type InferenceSession, Tensor } from 'onnxruntime-node';
import type { Region } from '../layout/text-box.ts';
import { type Alphabet, type DecodedLine, decodeLine } from './ctc-decoding.ts';
import type { GrayImage } from './gray-image.ts';
import { cropLine } from './line-crop.ts';

export interface RecognitionModel {
  session: InferenceSession;
  alphabet: Alphabet;
}

const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 2400;
/** The model emits one frame for this many columns. */
const FRAME_WIDTH = 8;

export async function recognizeLine(model: RecognitionModel, image: GrayImage, region: Region): Promise<DecodedLine> {
  const scaledWidth = Math.ceil(((region.width / region.height) * LINE_HEIGHT) / FRAME_WIDTH) * FRAME_WIDTH;
  const width = Math.min(Math.max(scaledWidth, MIN_LINE_WIDTH), MAX_LINE_WIDTH);
  const strip = cropLine(image, region, width, LINE_HEIGHT);
  const values = new Float32Array(3 * strip.length);
  for (let channel = 0; channel < 3; channel++) values.set(strip, channel * strip.length);
  const outputs = await model.session.run({ x: new Tensor('float32', values, [1, 3, LINE_HEIGHT, width]) });
  return decodeLine(outputs[model.session.outputNames[0]!]!.data as Float32Array, model.alphabet);
}
