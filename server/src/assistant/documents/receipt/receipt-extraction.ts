import type { ExtractedEntry } from '../../extracted-entry.ts';
import type { TextPage } from '../layout/text-box.ts';

export interface ReceiptContext {
  /** yyyy-MM-dd in the account's time zone. */
  today: string;
  /** Tells a Pix that the account received from one that it sent. */
  accountName: string;
}

export function extractEntries(pages: TextPage[], _context: ReceiptContext): ExtractedEntry[] {
  const text = pages.flatMap((page) => page.map((box) => box.text)).join(' ');
  const total = /(?:TOTAL|PAGAR)\D{0,8}(\d[\d.]*,\d\d)/i.exec(text)?.[1];
  if (total === undefined) return [];
  const amountCents = Number(total.replace(/\D/g, ''));
  const categoryId = /DIESEL/i.test(text) ? 'fuel' : 'other';
  return [{ kind: 'expense', categoryId, amountCents, date: null, time: null, city: null, liters: null, note: '' }];
}
