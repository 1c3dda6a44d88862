import { unparse } from 'papaparse';
import { formatNumericDate, formatTime } from './date-format';
import { formatPlainAmount, getSignedAmountCents } from './money';
import { formatDecimalInput } from './numbers';
import type { Entry, EntryKind, Language } from './records';
import { getDayKey } from './time-zone';

const COLUMNS = [
  'date',
  'time',
  'kind',
  'category',
  'amount',
  'route',
  'plate',
  'client',
  'driver',
  'placeName',
  'liters',
  'note',
] as const;

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<Language, string> = { 'pt-BR': ';', en: ',' };
const FORMULA_START = /^\s*[=+\-@]/;

type CsvColumn = (typeof COLUMNS)[number];

export interface CsvOptions {
  language: Language;
  timeZone: string;
  headers: Record<CsvColumn, string>;
  kindNames: Record<EntryKind, string>;
  getNames: (entry: Entry) => { category: string; route?: string; plate?: string; client?: string; driver?: string };
}

/** Papa Parse's `escapeFormulae` applies to every string, so it would turn "-620,00" into text too. */
function escapeFormula(text: string | null | undefined): string {
  return text && FORMULA_START.test(text) ? `'${text}` : (text ?? '');
}

/** One row per entry, in the given order. An expense is negative, so the amount column sums to the profit. */
export function createEntriesCsv(entries: readonly Entry[], options: CsvOptions): string {
  const { language, timeZone, headers, kindNames, getNames } = options;
  const rows = entries.map((entry): Record<CsvColumn, string> => {
    const names = getNames(entry);
    return {
      date: formatNumericDate(getDayKey(entry.occurredAt, timeZone), language),
      time: formatTime(entry.occurredAt, timeZone),
      kind: kindNames[entry.kind],
      category: escapeFormula(names.category),
      amount: formatPlainAmount(getSignedAmountCents(entry), language),
      route: escapeFormula(names.route),
      plate: escapeFormula(names.plate),
      client: escapeFormula(names.client),
      driver: escapeFormula(names.driver),
      placeName: escapeFormula(entry.placeName),
      liters: formatDecimalInput(entry.liters, language),
      note: escapeFormula(entry.note),
    };
  });
  const cells = [headers, ...rows].map((row) => COLUMNS.map((column) => row[column]));
  return BYTE_ORDER_MARK + unparse(cells, { delimiter: DELIMITERS[language] });
}
