import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecord } from '@/data/commands/delete-record';
import { saveRecord, updateRecord } from '@/data/commands/save-record';
import { listAdvanceOptions, type TripBalance } from '@/domain/payments';
import { formatPercent } from '@/domain/numbers';
import type { Payment, PaymentType } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { SegmentedControl } from '../ui/segmented-control';
import { useCommand } from '../use-command';
import { type QuickAmount, type Transfer, TransferSheet } from './transfer-sheet';
import type { TransferTarget } from './use-transfer-editor';

const PAYMENT_TYPES = ['advance', 'balance'] as const;

interface PaymentSheetProps {
  balance: TripBalance;
  target: TransferTarget<Payment>;
  isOpen: boolean;
  onClose: () => void;
}

export function PaymentSheet({ balance, target, isOpen, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runUndoableCommand } = useCommand();
  const { id, existing, initialTransfer } = target;
  const [paymentType, setPaymentType] = useState<PaymentType>(
    existing?.paymentType ?? (balance.receivedCents === 0 ? 'advance' : 'balance'),
  );
  // Read once, so that the chips stay while the sheet closes after a save.
  const [initialBalance] = useState(balance);

  function listQuickAmounts(): QuickAmount[] {
    const advances = listAdvanceOptions(initialBalance).map(({ fraction, amountCents }) => ({
      label: formatPercent(fraction, language),
      amountCents,
      onSelect: () => setPaymentType('advance'),
    }));
    const remainder = {
      label: t(initialBalance.receivedCents === 0 ? 'payments.form.wholeFreight' : 'payments.form.remainder'),
      amountCents: initialBalance.outstandingCents,
      onSelect: () => setPaymentType('balance'),
    };
    return initialBalance.outstandingCents > 0 ? [...advances, remainder] : [];
  }

  function savePayment(transfer: Transfer, changes: Partial<Transfer>): void {
    const result = runUndoableCommand(t('payments.saved'), (session) =>
      existing
        ? updateRecord(session, 'payment', id, {
            ...changes,
            ...(paymentType !== existing.paymentType && { paymentType }),
          })
        : saveRecord(session, 'payment', { ...transfer, id, paymentType, tripId: balance.trip.id }),
    );
    if (result) onClose();
  }

  function deletePayment(): void {
    if (runUndoableCommand(t('payments.deleted'), (session) => deleteRecord(session, 'payment', id))) onClose();
  }

  return (
    <TransferSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(existing ? 'payments.form.editTitle' : 'payments.form.newTitle')}
      initialTransfer={initialTransfer}
      quickAmounts={existing ? [] : listQuickAmounts()}
      onSave={savePayment}
      onDelete={existing && deletePayment}
    >
      <SegmentedControl
        options={PAYMENT_TYPES.map((value) => ({ value, label: t(`payments.types.${value}`) }))}
        value={paymentType}
        onChange={setPaymentType}
      />
    </TransferSheet>
  );
}
