import { createIsomorphicCanvasFactory, renderPageAsImage } from 'unpdf';
import { READING_LIMITS } from '../reading-limits.ts';
import { type PdfDocument, readPdf } from './pdf-document.ts';

/** About 200 dpi for A4. */
const RENDERED_PIXEL_COUNT = 3_800_000;
const MAX_RENDERED_SIDE = 3200;

// PDF.js needs this method to load fonts, and renders text blank without it. Node has it since version 21.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, byteLength: number) {
      return this.slice(0, byteLength);
    },
  });
}

const importCanvas: Parameters<typeof createIsomorphicCanvasFactory>[0] = () => import('@napi-rs/canvas');

async function renderPage(pdf: PdfDocument, pageNumber: number): Promise<Uint8Array> {
  const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
  const scale = Math.min(
    Math.sqrt(RENDERED_PIXEL_COUNT / (width * height)),
    MAX_RENDERED_SIDE / Math.max(width, height),
  );
  return new Uint8Array(await renderPageAsImage(pdf, pageNumber, { scale, canvasImport: importCanvas }));
}

async function renderLeadingPages(pdf: PdfDocument): Promise<Uint8Array[]> {
  const images: Uint8Array[] = [];
  const pageCount = Math.min(pdf.numPages, READING_LIMITS.maxScannedPageCount);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) images.push(await renderPage(pdf, pageNumber));
  return images;
}

/** Renders the first `READING_LIMITS.maxScannedPageCount` pages as PNG images. */
export async function renderPdfPages(bytes: Uint8Array): Promise<Uint8Array[]> {
  return readPdf(bytes, renderLeadingPages, { CanvasFactory: await createIsomorphicCanvasFactory(importCanvas) });
}
