import type { TFunction } from 'i18next';
import { formatDay } from '@/domain/date-format';
import { formatMoney } from '@/domain/money';
import { type ClientReceivables, isOverdue, type TripBalance } from '@/domain/payments';
import type { Language } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { getDayKey } from '@/domain/time-zone';

interface StatementContext {
  t: TFunction;
  language: Language;
  timeZone: string;
  todayKey: string;
}

function formatTripParagraph(balance: TripBalance, { t, language, timeZone, todayKey }: StatementContext): string {
  const { trip, dueCents, receivedCents, outstandingCents } = balance;
  const startDay = trip.startedAt && formatDay(getDayKey(trip.startedAt, timeZone), language, todayKey);
  const dueDateKey = isOverdue(balance, todayKey) ? 'payments.statement.overdueSince' : 'payments.statement.dueOn';
  return [
    `${formatRouteName(trip)} (${startDay})`,
    t('payments.statement.freight', { amount: formatMoney(dueCents, language) }),
    receivedCents > 0 && t('payments.statement.received', { amount: formatMoney(receivedCents, language) }),
    t('payments.statement.outstanding', { amount: formatMoney(outstandingCents, language) }),
    trip.paymentDueDate && t(dueDateKey, { day: formatDay(trip.paymentDueDate, language, todayKey) }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** WhatsApp shows the text between asterisks in bold. */
export function formatClientStatement(
  clientName: string,
  { balances, outstandingCents }: ClientReceivables,
  context: StatementContext,
): string {
  const { t, language } = context;
  return [
    `*${t('payments.statement.title', { client: clientName })}*`,
    ...balances.map((balance) => formatTripParagraph(balance, context)),
    `*${t('payments.statement.total', { amount: formatMoney(outstandingCents, language) })}*`,
  ].join('\n\n');
}
