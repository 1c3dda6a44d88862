export const READING_LIMITS = {
  /** Admits the 50-megapixel sensors of current phones. */
  maxImagePixelCount: 52_000_000,
  maxPdfPageCount: 20,
  /** Pages of a scanned PDF that go through OCR. */
  maxScannedPageCount: 3,
} as const;
