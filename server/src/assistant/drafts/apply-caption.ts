import { LIMITS } from '../../limits.ts';
import type { ExtractedEntry } from '../extracted-entry.ts';

const UNSPECIFIC_CATEGORY_ID = 'other';

function joinNotes(...notes: string[]): string {
  const note = notes.filter((text) => text !== '').join(' · ');
  // Cutting between the halves of a surrogate pair would leave text that cannot be stored.
  return note.slice(0, LIMITS.maxNoteLength).replace(/\p{Surrogate}$/u, '');
}

function fillDateAndCity(stated: ExtractedEntry, printed: ExtractedEntry): ExtractedEntry {
  const { date, time } = stated.date === null || stated.date === printed.date ? printed : stated;
  return { ...stated, date, time: stated.time ?? time, city: stated.city ?? printed.city };
}

function mergeEntries(stated: ExtractedEntry, printed: ExtractedEntry): ExtractedEntry {
  const { kind, categoryId } = stated.categoryId === UNSPECIFIC_CATEGORY_ID ? printed : stated;
  return {
    ...fillDateAndCity(stated, printed),
    kind,
    categoryId,
    amountCents: stated.amountCents ?? printed.amountCents,
    liters: stated.liters ?? printed.liters,
    note: joinNotes(printed.note, stated.note),
    odometerKm: stated.odometerKm ?? printed.odometerKm,
    fullTank: stated.fullTank ?? printed.fullTank,
    paymentType: stated.paymentType ?? printed.paymentType,
    receiptKey: printed.receiptKey,
  };
}

/**
 * Combines a document's entries with the text sent along with it. What the user stated wins over what was read;
 * a caption that states no entry becomes a note.
 */
export function applyCaption(
  printedEntries: ExtractedEntry[],
  caption: { text: string; entries: ExtractedEntry[] },
): ExtractedEntry[] {
  const [printed] = printedEntries;
  const [stated] = caption.entries;
  if (!printed) return caption.entries;
  if (!stated || printedEntries.length > 1) {
    return printedEntries.map((entry) => ({ ...entry, note: joinNotes(entry.note, caption.text) }));
  }
  if (caption.entries.length === 1) return [mergeEntries(stated, printed)];
  // The caption splits the receipt, so its total belongs to none of the parts.
  return caption.entries.map((entry) => fillDateAndCity(entry, printed));
}
