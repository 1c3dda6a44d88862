import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import type { PaymentProposal } from '@/domain/payment-matching';
import { useLanguage } from '@/i18n/use-language';
import { RouteTitle } from '../route-title';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

interface PaymentQuestionSheetProps {
  /** From `findPaymentProposal`. The sheet is open while it is set. */
  proposal: PaymentProposal | null;
  /** What becomes of the entry's receipts, which a payment cannot hold. */
  warning?: string;
  /** Save a `payment` with the proposal's `trip.id` and `paymentType`, in place of the entry. */
  onRecordPayment: (proposal: PaymentProposal) => void;
  onRecordRevenue: () => void;
  /** Called before either answer, and when the user dismisses the sheet. */
  onClose: () => void;
}

/** Asks whether a Freight entry is a payment of a freight that its trip already books. */
export function PaymentQuestionSheet({
  proposal,
  warning,
  onRecordPayment,
  onRecordRevenue,
  onClose,
}: PaymentQuestionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  // Kept after the answer, so that the sheet has its text while it closes.
  const [shownProposal, setShownProposal] = useState(proposal);
  if (proposal && proposal !== shownProposal) setShownProposal(proposal);
  if (!shownProposal) return null;

  function submitAnswer(recordAnswer: (proposal: PaymentProposal) => void): void {
    if (!proposal) return;
    onClose();
    recordAnswer(proposal);
  }

  return (
    <Sheet isOpen={proposal !== null} onClose={onClose} title={t('payments.question.title')}>
      <View className="gap-0.5 rounded-tile bg-inset p-3.5">
        <View className="flex-row">
          <RouteTitle trip={shownProposal.trip} />
        </View>
        <Text variant="secondary" tone="muted">
          {t('payments.question.balance', {
            freight: formatMoney(shownProposal.dueCents, language),
            outstanding: formatMoney(shownProposal.outstandingCents, language),
          })}
        </Text>
      </View>
      <Text tone="muted" className="pb-2">
        {t('payments.question.message')}
      </Text>
      {warning !== undefined && <Banner icon={Paperclip} tone="warning" message={warning} />}
      <Button label={t('payments.question.asPayment')} onPress={() => submitAnswer(onRecordPayment)} />
      <Button variant="inset" label={t('payments.question.asRevenue')} onPress={() => submitAnswer(onRecordRevenue)} />
    </Sheet>
  );
}
