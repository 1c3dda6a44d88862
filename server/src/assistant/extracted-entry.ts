import type { City } from '../cities/endpoints.ts';

/** What a message or a document states about one entry, before the sender's time, position and trip complete it. */
export interface ExtractedEntry {
  kind: 'expense' | 'revenue';
  categoryId: string;
  /** null when unread or doubtful. */
  amountCents: number | null;
  /** yyyy-MM-dd in the account's time zone; null when not stated. */
  date: string | null;
  /** HH:mm in the account's time zone; null when not stated. */
  time: string | null;
  city: City | null;
  liters: number | null;
  note: string;
  odometerKm?: number;
  fullTank?: boolean;
  paymentType?: 'advance' | 'balance';
  receiptKey?: string;
}
