import { getResolvedPDFJS } from 'unpdf';
import { deskewRegions } from '../layout/deskew.ts';
import { PDF_TEXT_CONFIDENCE, type TextPage, type TextRegion } from '../layout/text-box.ts';
import { type PdfDocument, readPdf } from './pdf-document.ts';

type Matrix = [number, number, number, number, number, number];

/** Height of the middle of a capital letter above the baseline, as a fraction of the font size. */
const CENTER_ABOVE_BASELINE = 0.35;
/** A page with more text runs is no receipt; the cap bounds the layout work. */
const MAX_RUNS_PER_PAGE = 3_000;

function createTextRegion(text: string, width: number, [a, b, c, d, x, y]: Matrix): TextRegion {
  const angle = Math.atan2(b, a);
  const height = Math.hypot(c, d);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    text: text.normalize('NFC').replace(/\p{Cc}/gu, ' '),
    digitConfidence: PDF_TEXT_CONFIDENCE,
    centerX: x + (width / 2) * cos + height * CENTER_ABOVE_BASELINE * sin,
    centerY: y + (width / 2) * sin - height * CENTER_ABOVE_BASELINE * cos,
    width,
    height,
    angle,
  };
}

async function extractPageText(pdf: PdfDocument, pageNumber: number): Promise<TextPage> {
  const { Util } = await getResolvedPDFJS();
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const regions = items
    .filter((item) => 'str' in item)
    .filter((item) => item.str.trim() !== '')
    .slice(0, MAX_RUNS_PER_PAGE)
    .map((item) =>
      createTextRegion(item.str, item.width, Util.transform(viewport.transform, item.transform) as Matrix),
    );
  return deskewRegions(regions.filter((region) => region.height > 0));
}

/** Returns the text layer of every page. A scanned page has none. */
export function extractPdfText(bytes: Uint8Array): Promise<TextPage[]> {
  return readPdf(bytes, (pdf) =>
    Promise.all(Array.from({ length: pdf.numPages }, (_, index) => extractPageText(pdf, index + 1))),
  );
}
