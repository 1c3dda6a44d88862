/** OCR never reports this value. */
export const PDF_TEXT_CONFIDENCE = 1;

/** A rotated rectangle. `angle` is the reading direction in radians, clockwise from the x axis; y grows downwards. */
export interface Region {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

/** A run of text where the OCR engine or the PDF places it. */
export interface TextRegion extends Region {
  text: string;
  /** Probability of the least certain digit, from 0 to 1. */
  digitConfidence: number;
}

/** A run of text in upright coordinates. The unit is arbitrary, so rules measure distances in text heights. */
export interface TextBox {
  text: string;
  digitConfidence: number;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

export type TextPage = TextBox[];

/** A PDF's own text is exact, so the rules that repair or doubt a reading skip it. */
export function isPdfText(box: TextBox): boolean {
  return box.digitConfidence === PDF_TEXT_CONFIDENCE;
}

export function joinPageTexts(pages: TextPage[]): string {
  return pages.flatMap((page) => page.map((box) => box.text)).join(' ');
}
