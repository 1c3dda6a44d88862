import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { useLocationReader } from '@/components/places/use-current-location';
import { showSnackbar } from '@/components/ui/snackbar';
import { useCommand } from '@/components/use-command';
import { fillEntryLocation } from '@/data/commands/fill-entry-location';
import { useUserSession } from '@/data/hooks/use-session';
import { type ReceiptChanges, saveWithReceipts } from '@/data/media/receipt-changes';
import type { Receipt } from '@/data/media/receipts';
import type { PaymentProposal } from '@/domain/payment-matching';
import type { EntryFields } from './entry-values';

/** Where a form's result goes: a new entry, an existing one, or an assistant's draft. */
export interface EntryTarget {
  entryId: string;
  saveEntry(fields: EntryFields, receipts: ReceiptChanges): { undo(): unknown };
  /** The freight that `fields` may pay; null for an expense or new revenue. Omitted for an existing entry. */
  findPayment?(fields: EntryFields): PaymentProposal | null;
  savePayment?(fields: EntryFields, proposal: PaymentProposal): { undo(): unknown };
  /** A draft's photo or PDF, which `saveEntry` attaches unless the user removed it. */
  draftReceipt?: Receipt;
}

interface Submission {
  fields: EntryFields;
  receipts: ReceiptChanges;
  /** The user saved before the phone had its position. */
  isLocationPending: boolean;
}

interface EntrySubmit {
  submitEntry(submission: Submission): Promise<void>;
  /** The props of `PaymentQuestionSheet`. */
  paymentQuestion: {
    proposal: PaymentProposal | null;
    warning: string | undefined;
    onRecordPayment(proposal: PaymentProposal): void;
    onRecordRevenue(): void;
    onClose(): void;
  };
}

/** Saves once however often Save is tapped, and asks first when the entry may pay a trip's freight. */
export function useEntrySubmit(target: EntryTarget, onSaved: () => void): EntrySubmit {
  const { t } = useTranslation();
  const session = useUserSession();
  const { runUndoableCommand } = useCommand();
  const readLocation = useLocationReader();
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

  function saveEntry({ fields, receipts, isLocationPending }: Submission): Promise<void> {
    const { entryId } = target;
    return runSave(t('entries.saved'), async () => {
      const result = await saveWithReceipts(session, entryId, receipts, () => target.saveEntry(fields, receipts));
      if (isLocationPending) void readLocation().then((location) => fillEntryLocation(session, entryId, location));
      return result;
    });
  }

  function savePayment({ fields }: Submission, proposal: PaymentProposal): Promise<void> {
    return runSave(t('entries.paymentSaved'), async () => target.savePayment?.(fields, proposal));
  }

  /** A payment has no attachments. */
  function getReceiptWarning({ addedFiles }: ReceiptChanges): string | undefined {
    if (addedFiles.length > 0) return t('entries.receipts.notKeptByPayment');
    return target.draftReceipt && t('assistant.payment.fileStaysInChat');
  }

  async function submitEntry(submission: Submission): Promise<void> {
    const proposal = target.findPayment?.(submission.fields);
    if (proposal && !isSavingRef.current) setQuestion({ ...submission, proposal });
    else await saveEntry(submission);
  }

  return {
    submitEntry,
    paymentQuestion: {
      proposal: question?.proposal ?? null,
      warning: question ? getReceiptWarning(question.receipts) : undefined,
      onRecordPayment: (proposal) => question && savePayment(question, proposal),
      onRecordRevenue: () => question && saveEntry(question),
      onClose: () => setQuestion(null),
    },
  };
}
