import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { confirmDraft, confirmDraftAsPayment } from '@/data/assistant/draft-commands';
import { type DraftKey, readDraft } from '@/data/assistant/read-draft';
import { useUserSession } from '@/data/hooks/use-session';
import { useLanguage } from '@/i18n/use-language';
import { createInitialValues } from '../entry-defaults';
import type { EntryTarget } from '../use-entry-submit';
import { EntryForm } from './entry-form';

const DRAFT_RECEIPT_ID = 'draft';

/** Saving confirms the assistant's draft with the user's edits. */
export function DraftEntryForm({ draftKey }: { draftKey: DraftKey }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const language = useLanguage();
  // Read once: a reply that arrives late must not replace what the user has typed.
  const [view] = useState(() => readDraft(session, draftKey));
  const [initialValues] = useState(() => view && createInitialValues(session, view.draft, language));

  if (view?.entry) return <Redirect href={`/entries/${view.entry.id}/edit`} />;
  if (!initialValues || view?.state !== 'open') return <MissingRecordScreen title={t('entries.title')} />;

  const { draft, recordId, receipt } = view;
  const savePayment: EntryTarget['savePayment'] = ({ amountCents, occurredAt, note }, { trip, paymentType }) =>
    confirmDraftAsPayment(session, draftKey, { tripId: trip.id, paymentType, amountCents, paidAt: occurredAt, note });
  const target: EntryTarget = {
    entryId: recordId,
    saveEntry: (fields, { removedIds }) =>
      confirmDraft(session, draftKey, fields, { keepsReceipt: !removedIds.includes(DRAFT_RECEIPT_ID) }),
    // null: the user has already answered, on the draft's card, that this is new revenue.
    savePayment: draft.paymentTripId === null ? undefined : savePayment,
    paymentType: draft.paymentType,
    draftReceipt: receipt
      ? { id: DRAFT_RECEIPT_ID, mime: receipt.mime, source: receipt.fileId, uploadState: 'pending', errorCode: null }
      : undefined,
  };

  return <EntryForm title={t('entries.draftTitle')} initialValues={initialValues} target={target} />;
}
