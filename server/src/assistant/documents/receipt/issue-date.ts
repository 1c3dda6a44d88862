import { groupBy, maxBy, sumBy } from 'es-toolkit';
import { findLabels, getValueTexts } from '../layout/labels.ts';
import { findDates, findTime, type PrintedDate } from '../layout/printed-dates.ts';
import type { Row } from '../layout/rows.ts';
import { findAccessKey } from './document-keys.ts';
import type { DocumentType } from './document-type.ts';

const ISSUE_LABELS = [
  'emissao',
  'data do pagamento',
  'data da transferencia',
  'data da transacao',
  'realizado em',
  'pago em',
];
const DUE_LABELS = ['vencimento'];
/** A date after these words is not the day of the purchase. */
const OTHER_DATE_PATTERN =
  /(venc|valid|nasc|impress|gerad|previs|entrada|check.?in|\blei\b|decreto|portaria|resolu|\bate\b|desde|consulta)[^\d\t]*\t?[^\d\t]*$/;
const EARLIEST_DATE = '2000-01-01';

/** Points for a date. It also gets one for each time that it is printed. */
const SCORES = { labelled: 4, withTime: 1, inAccessKeyMonth: 3, future: -1.5, otherDate: -2 };

function findLabelledDate(rows: Row[], phrases: string[]): string | undefined {
  return findLabels(rows, phrases)
    .flatMap((label) => getValueTexts(rows, label))
    .flatMap((text) => findDates(text.toLowerCase()))[0]?.date;
}

function scorePrint({ time, index }: PrintedDate, row: Row): number {
  if (OTHER_DATE_PATTERN.test(row.foldedText.slice(0, index))) return SCORES.otherDate;
  return 1 + (time ? SCORES.withTime : 0);
}

/** OCR reads 0 as 8, which moves a date years ahead; the access key's check digit protects its year. */
function repairYear(date: string, keyYearMonth: string | undefined, today: string): string {
  const isRepairable = date > today && keyYearMonth?.slice(5) === date.slice(5, 7);
  return isRepairable ? keyYearMonth + date.slice(7) : date;
}

function findSeparateTime(rows: Row[], dateRow: Row): string | null {
  const index = rows.indexOf(dateRow);
  return (
    rows
      .slice(index, index + 3)
      .map((row) => findTime(row.foldedText))
      .find((time) => time !== null) ?? null
  );
}

/** Returns when the document was issued or paid; for a boleto, its due date. A year beyond next is a misreading. */
export function extractIssueDate(
  rows: Row[],
  type: DocumentType,
  today: string,
): { date: string | null; time: string | null } {
  const labelledDate = findLabelledDate(rows, type === 'boleto' ? DUE_LABELS : ISSUE_LABELS);
  const latestDate = `${Number(today.slice(0, 4)) + 1}-12-31`;
  const isPlausible = (date: string): boolean => date >= EARLIEST_DATE && date <= latestDate;
  if (type === 'boleto' && labelledDate && isPlausible(labelledDate)) return { date: labelledDate, time: null };

  const keyYearMonth = findAccessKey(rows)?.replace(/^\d\d(\d\d)(\d\d).*/, '20$1-$2');
  const prints = rows
    .flatMap((row) =>
      findDates(row.foldedText).map((print) => ({
        ...print,
        date: repairYear(print.date, keyYearMonth, today),
        row,
        score: scorePrint(print, row),
      })),
    )
    .filter(({ date }) => isPlausible(date));
  const candidates = Object.entries(groupBy(prints, ({ date }) => date)).map(([date, datePrints]) => ({
    date,
    datePrints,
    score:
      Math.min(
        sumBy(datePrints, ({ score }) => score),
        SCORES.labelled,
      ) +
      (date === labelledDate ? SCORES.labelled : 0) +
      (keyYearMonth && date.startsWith(keyYearMonth) ? SCORES.inAccessKeyMonth : 0) +
      (date > today ? SCORES.future : 0),
  }));
  const bestCandidate = maxBy(candidates, ({ score }) => score);
  if (!bestCandidate || bestCandidate.score <= SCORES.otherDate) return { date: null, time: null };
  const time =
    bestCandidate.datePrints.find((print) => print.time)?.time ??
    findSeparateTime(rows, bestCandidate.datePrints[0]!.row);
  return { date: bestCandidate.date, time };
}
