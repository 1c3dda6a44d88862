import { getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import type { TextPage } from '../layout/text-box.ts';
import { loadOcrModels, recognizeText } from '../ocr/text-recognizer.ts';
import { renderPdfPages } from '../pdf/pdf-rendering.ts';
import { serveRequests } from './worker-protocol.ts';

/** A niceness above the API's, so that requests get the cores first. Threads started later inherit it. */
const NICENESS = 5;

setPriority(Math.max(getPriority(), NICENESS));
// No image is decoded twice, so the cache would only hold memory.
sharp.cache(false);
const modelsPromise = loadOcrModels();

serveRequests(async ({ bytes, mime }) => {
  const models = await modelsPromise;
  const images = mime === 'application/pdf' ? await renderPdfPages(bytes) : [bytes];
  const pages: TextPage[] = [];
  for (const image of images) pages.push(await recognizeText(models, image));
  return pages;
});
