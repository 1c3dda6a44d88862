import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { showSnackbar } from '@/components/ui/snackbar';
import { useCommand } from '@/components/use-command';
import { findPaymentProposal } from '@/data/commands/payment-commands';
import { useUserSession } from '@/data/hooks/use-session';
import { type ReceiptChanges, saveWithReceipts } from '@/data/media/receipt-changes';
import type { Receipt } from '@/data/media/receipts';
import type { PaymentProposal } from '@/domain/payment-matching';
import type { PaymentType } from '@/domain/records';
import type { EntryFields } from './entry-values';

/** Where a form's result goes: a new entry, an existing one, or an assistant's draft. */
export interface EntryTarget {
  entryId: string;
  saveEntry(fields: EntryFields, receipts: ReceiptChanges): { undo(): unknown };
  /** Omitted where the entry cannot become a payment of a trip's freight. */
  savePayment?(fields: EntryFields, proposal: PaymentProposal): { undo(): unknown };
  /** What a draft's message called the money. */
  paymentType?: PaymentType;
  /** A draft's photo or PDF, which `saveEntry` attaches unless the user removed it. */
  draftReceipt?: Receipt;
}

interface Submission {
  fields: EntryFields;
  receipts: ReceiptChanges;
}

interface EntrySubmit {
  submitEntry(submission: Submission): Promise<void>;
  /** The props of `PaymentQuestionSheet`. */
  paymentQuestion: {
    proposal: PaymentProposal | null;
    onRecordPayment(proposal: PaymentProposal): void;
    onRecordRevenue(): void;
    onClose(): void;
  };
}

/** Saves once however often Save is tapped, and asks first when the entry repeats a trip's freight. */
export function useEntrySubmit(target: EntryTarget, onSaved: () => void): EntrySubmit {
  const { t } = useTranslation();
  const session = useUserSession();
  const { runUndoableCommand } = useCommand();
  const [question, setQuestion] = useState<(Submission & { proposal: PaymentProposal }) | null>(null);
  const isSavingRef = useRef(false);

  async function runSave(message: string, save: () => Promise<{ undo(): unknown } | undefined>): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      const result = await save();
      if (result) runUndoableCommand(message, () => result);
      onSaved();
    } catch (error) {
      isSavingRef.current = false;
      showSnackbar({ message: describeError(t, error) });
    }
  }

  function saveEntry({ fields, receipts }: Submission): Promise<void> {
    return runSave(t('entries.saved'), () =>
      saveWithReceipts(session, target.entryId, receipts, () => target.saveEntry(fields, receipts)),
    );
  }

  function savePayment({ fields, receipts }: Submission, proposal: PaymentProposal): Promise<void> {
    const message = t(receipts.addedFiles.length > 0 ? 'entries.paymentSavedWithoutReceipt' : 'entries.paymentSaved');
    return runSave(message, async () => target.savePayment?.(fields, proposal));
  }

  async function submitEntry(submission: Submission): Promise<void> {
    const proposal =
      target.savePayment && findPaymentProposal(session, { ...submission.fields, paymentType: target.paymentType });
    if (proposal && !isSavingRef.current) setQuestion({ ...submission, proposal });
    else await saveEntry(submission);
  }

  return {
    submitEntry,
    paymentQuestion: {
      proposal: question?.proposal ?? null,
      onRecordPayment: (proposal) => question && savePayment(question, proposal),
      onRecordRevenue: () => question && saveEntry(question),
      onClose: () => setQuestion(null),
    },
  };
}
