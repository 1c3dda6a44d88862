import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useDates } from '@/components/use-dates';
import { findSameReceipt } from '@/data/assistant/draft-matches';
import { useRecords } from '@/data/hooks/use-records';
import { formatMoney } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';

/** Shows nothing unless the receipt was already entered. */
export function DuplicateWarning({
  receiptKey,
  messageId,
}: {
  receiptKey: string;
  messageId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useDates();
  const entries = useRecords('entry');
  const payments = useRecords('payment');
  const record = useMemo(
    () => findSameReceipt(entries, receiptKey, messageId) ?? findSameReceipt(payments, receiptKey, messageId),
    [entries, payments, receiptKey, messageId],
  );
  if (!record) return null;

  const isPayment = 'paidAt' in record;
  const amount = formatMoney(record.amountCents, language);
  const date = formatDateTime(isPayment ? record.paidAt : record.occurredAt);
  const openRecord = (): void => router.navigate(isPayment ? `/trips/${record.tripId}` : `/entries/${record.id}/edit`);
  return (
    <Banner
      icon={Copy}
      tone="warning"
      message={t('assistant.draft.duplicate', { amount, date })}
      action={{ label: t('assistant.draft.view'), onPress: openRecord }}
    />
  );
}
