import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPaymentProposal } from '@/data/commands/payment-commands';
import { saveRecord } from '@/data/commands/save-record';
import { useUserSession } from '@/data/hooks/use-session';
import { useLanguage } from '@/i18n/use-language';
import { createNewEntryValues } from '../entry-defaults';
import type { EntryTarget } from '../use-entry-submit';
import { EntryForm } from './entry-form';

export function ManualEntryForm({ tripId }: { tripId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const language = useLanguage();
  const [id] = useState(() => session.createId());
  const [initialValues] = useState(() => createNewEntryValues(session, tripId, language));

  const target: EntryTarget = {
    entryId: id,
    saveEntry(fields) {
      // Only an expense is remembered: a form that opened on Revenue would book the next expense as one.
      if (fields.kind === 'expense')
        session.preferenceStore.getState().setPreferences({ lastCategoryId: fields.categoryId });
      return saveRecord(session, 'entry', { id, ...fields });
    },
    findPayment: (fields) => findPaymentProposal(session, fields),
    savePayment: ({ amountCents, occurredAt, note }, { trip, paymentType }) =>
      saveRecord(session, 'payment', { id, tripId: trip.id, paymentType, amountCents, paidAt: occurredAt, note }),
  };

  return <EntryForm title={t('entries.newTitle')} initialValues={initialValues} target={target} />;
}
