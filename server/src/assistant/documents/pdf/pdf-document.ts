import { getDocumentProxy } from 'unpdf';
import { ApiError } from '../../../http/api-error.ts';
import { READING_LIMITS } from '../reading-limits.ts';

export type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

type PdfOptions = Parameters<typeof getDocumentProxy>[1];

/** PDF.js's `VerbosityLevel.ERRORS`: its warnings would go to the server's log as plain text. */
const ERRORS_ONLY = 0;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error && error.name === 'PasswordException') {
    return new ApiError('password_protected_pdf', 'The PDF needs a password', { cause: error });
  }
  return new ApiError('damaged_file', 'The PDF cannot be parsed', { cause: error });
}

/** Opens a PDF, checks its page count, runs `read` and releases the document. */
export async function readPdf<Result>(
  bytes: Uint8Array,
  read: (pdf: PdfDocument) => Promise<Result>,
  options: PdfOptions = {},
): Promise<Result> {
  let pdf: PdfDocument | undefined;
  try {
    // PDF.js refuses a Buffer and takes ownership of the array that it is given.
    pdf = await getDocumentProxy(new Uint8Array(bytes), {
      verbosity: ERRORS_ONLY,
      maxImageSize: READING_LIMITS.maxImagePixelCount,
      ...options,
    });
    if (pdf.numPages > READING_LIMITS.maxPdfPageCount) {
      throw new ApiError(
        'too_many_pages',
        `A PDF may have at most ${READING_LIMITS.maxPdfPageCount} pages, received ${pdf.numPages}`,
      );
    }
    return await read(pdf);
  } catch (error) {
    throw toApiError(error);
  } finally {
    await pdf?.destroy();
  }
}
