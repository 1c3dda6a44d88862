import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { confirmDraft, confirmDraftAsPayment } from '@/data/assistant/draft-commands';
import { findDraftPayment } from '@/data/assistant/draft-matches';
import { type DraftKey, readDraft } from '@/data/assistant/read-draft';
import { findPaymentProposal } from '@/data/commands/payment-commands';
import { useRecords } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import type { PaymentProposal } from '@/domain/payment-matching';
import { useLanguage } from '@/i18n/use-language';
import { createInitialValues } from '../entry-defaults';
import type { EntryFields } from '../entry-values';
import type { EntryTarget } from '../use-entry-submit';
import { EntryForm } from './entry-form';

const DRAFT_RECEIPT_ID = 'draft';

/** Saving confirms the assistant's draft with the user's edits. */
export function DraftEntryForm({ draftKey }: { draftKey: DraftKey }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const language = useLanguage();
  const trips = useRecords('trip');
  const payments = useRecords('payment');
  // Read once: a reply that arrives late must not replace what the user has typed.
  const [view] = useState(() => readDraft(session, draftKey));
  const [paymentTripId] = useState(() => view && findDraftPayment(view.draft, trips, payments)?.trip.id);
  const [initialValues] = useState(
    () => view && createInitialValues(session, { ...view.draft, tripId: paymentTripId ?? view.draft.tripId }, language),
  );

  if (view?.entry) return <Redirect href={`/entries/${view.entry.id}/edit`} />;
  if (!initialValues || view?.state !== 'open') return <MissingRecordScreen title={t('entries.title')} />;

  const { draft, recordId, receipt } = view;

  function findPayment(fields: EntryFields): PaymentProposal | null {
    // The user has already answered, on the draft's card, that this is new revenue.
    if (draft.paymentTripId === null) return null;
    if (!paymentTripId || !fields.tripId) return findPaymentProposal(session, { ...draft, ...fields });
    // The card showed a payment, so the form's trip is the one that is paid, whatever the amount.
    const { kind, categoryId, tripId } = fields;
    return findDraftPayment({ ...draft, kind, categoryId, paymentTripId: tripId }, trips, payments);
  }

  const target: EntryTarget = {
    entryId: recordId,
    saveEntry: (fields, { removedIds }) =>
      confirmDraft(session, draftKey, fields, { keepsReceipt: !removedIds.includes(DRAFT_RECEIPT_ID) }),
    findPayment,
    savePayment: ({ amountCents, occurredAt, note }, { trip, paymentType }) =>
      confirmDraftAsPayment(session, draftKey, { tripId: trip.id, paymentType, amountCents, paidAt: occurredAt, note }),
    draftReceipt: receipt
      ? { id: DRAFT_RECEIPT_ID, mime: receipt.mime, source: receipt.fileId, uploadState: 'pending', errorCode: null }
      : undefined,
  };

  return <EntryForm title={t('entries.draftTitle')} initialValues={initialValues} target={target} />;
}
