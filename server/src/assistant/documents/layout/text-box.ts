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
  /** Probability of the least certain digit, from 0 to 1; exactly 1 only for a PDF's own text. */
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

export function joinPageTexts(pages: TextPage[]): string {
  return pages.flatMap((page) => page.map((box) => box.text)).join(' ');
}
