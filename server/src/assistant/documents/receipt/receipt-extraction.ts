import type { ExtractedEntry } from '../../extracted-entry.ts';
import { createRows, type Row } from '../layout/rows.ts';
import type { TextPage } from '../layout/text-box.ts';
import type { ReceiptContext } from '../reading-requests.ts';
import { extractAmountCents } from './amount.ts';
import { chooseExpenseCategory, chooseRevenueCategory } from './category.ts';
import { findAccessKey } from './document-keys.ts';
import { classifyDocument, type DocumentType } from './document-type.ts';
import { extractDirection, extractPaymentType } from './entry-direction.ts';
import { extractLiters, extractOdometerKm } from './fuel-details.ts';
import { extractIssueDate } from './issue-date.ts';
import { extractCity } from './issuer-city.ts';
import { formatName } from './party-names.ts';
import { findAmounts, findTotals } from './printed-amounts.ts';
import { createReceiptKey, findCnpj } from './receipt-key.ts';

const MIN_RECEIPT_SIGN_COUNT = 2;

/** Starts a document at each page that has an access key of its own, other than the previous document's. */
function splitDocuments(pages: TextPage[]): TextPage[][] {
  if (pages.length === 1) return [pages];
  const documents: { accessKey: string | null; pages: TextPage[] }[] = [];
  for (const page of pages) {
    const rows = createRows([page]);
    const accessKey = findAccessKey(rows);
    const current = documents.at(-1);
    const hasAnotherKey = accessKey !== null && current?.accessKey && accessKey !== current.accessKey;
    // A continuation page may list the keys of other documents, but has no total.
    if (!current || (hasAnotherKey && findTotals(rows, classifyDocument(rows) ?? 'unknown').length > 0)) {
      documents.push({ accessKey, pages: [page] });
    } else {
      current.pages.push(page);
    }
  }
  return documents.map((document) => document.pages);
}

/** A receipt with an illegible amount still gives a draft, which keeps the photo and asks for the amount. */
function isReceipt(rows: Row[], type: DocumentType): boolean {
  const signs = [
    type !== 'unknown',
    rows.some((row) => findAmounts(row.cells).length > 0),
    findCnpj(rows) !== null,
    findTotals(rows, type).length > 0,
  ];
  return signs.filter(Boolean).length >= MIN_RECEIPT_SIGN_COUNT || extractAmountCents(rows, type) !== null;
}

function extractEntry(rows: Row[], type: DocumentType, { today, accountName }: ReceiptContext): ExtractedEntry {
  const { kind, partyName } = extractDirection(rows, type, accountName);
  const paymentType =
    kind === 'revenue' && (type === 'transfer' || type === 'recibo') ? extractPaymentType(rows) : undefined;
  const revenueCategoryId = paymentType ? 'freight' : chooseRevenueCategory(rows, type, accountName);
  const categoryId = kind === 'revenue' ? revenueCategoryId : chooseExpenseCategory(rows, type, partyName);
  const entry: ExtractedEntry = {
    kind,
    categoryId,
    amountCents: extractAmountCents(rows, type),
    ...extractIssueDate(rows, type, today),
    city: extractCity(rows, type),
    liters: categoryId === 'fuel' ? extractLiters(rows) : null,
    note: formatName(partyName),
    odometerKm: categoryId === 'fuel' || categoryId === 'maintenance' ? extractOdometerKm(rows) : undefined,
    paymentType,
  };
  const receiptKey = createReceiptKey(rows, type, entry);
  // A boleto paid before its due date is an expense of today. Its key still uses the printed date.
  const isNotYetDue = type === 'boleto' && entry.date !== null && entry.date > today;
  return isNotYetDue ? { ...entry, receiptKey, date: null, time: null } : { ...entry, receiptKey };
}

/** Returns one entry for each receipt in `pages`. */
export function extractEntries(pages: TextPage[], context: ReceiptContext): ExtractedEntry[] {
  return splitDocuments(pages).flatMap((documentPages) => {
    const rows = createRows(documentPages);
    const type = classifyDocument(rows);
    return type !== null && isReceipt(rows, type) ? [extractEntry(rows, type, context)] : [];
  });
}

export function hasAmount(entries: ExtractedEntry[]): boolean {
  return entries.some((entry) => entry.amountCents !== null);
}
