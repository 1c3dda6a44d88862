import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFirstLoad } from '@/components/first-load';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { useCommand } from '@/components/use-command';
import { canEditEntry } from '@/data/commands/record-access';
import { updateRecord } from '@/data/commands/save-record';
import { useRecord } from '@/data/hooks/use-records';
import { useAccount, useUserSession } from '@/data/hooks/use-session';
import { deleteEntry } from '@/data/media/receipts';
import { isFreightEntryId } from '@/domain/projected-entries';
import type { Entry } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { EntryForm } from './components/entry-form';
import { EntryNotices } from './components/entry-notices';
import { FirstLoadScreen } from './components/first-load-screen';
import { FreightEntryForm } from './components/freight-entry-form';
import { ReadOnlyEntry } from './components/read-only-entry';
import { createInitialValues } from './entry-defaults';
import { pickChangedFields, readEntryFields } from './entry-values';
import type { EntryTarget } from './use-entry-submit';

function SavedEntryForm({ entry, onDeleted }: { entry: Entry; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const session = useUserSession();
  const language = useLanguage();
  const { runUndoableCommand } = useCommand();
  const [initialValues] = useState(() => createInitialValues(session, entry, language));

  const target: EntryTarget = {
    entryId: entry.id,
    saveEntry: (fields) =>
      updateRecord(session, 'entry', entry.id, pickChangedFields(readEntryFields(initialValues, null), fields)),
  };

  function deleteSavedEntry(): boolean {
    // The entry is already gone on a double tap's second call.
    if (!session.records.getRecord('entry', entry.id)) return false;
    const isDeleted = runUndoableCommand(t('entries.deleted'), () => deleteEntry(session, entry.id)) !== undefined;
    if (isDeleted) onDeleted();
    return isDeleted;
  }

  return (
    <EntryForm
      title={t('entries.editTitle')}
      initialValues={initialValues}
      target={target}
      notices={<EntryNotices entry={entry} />}
      onDelete={deleteSavedEntry}
    />
  );
}

export function EditEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFirstLoad = useIsFirstLoad();
  // Keeps the form on screen while it slides away after Delete.
  const [deletedEntry, setDeletedEntry] = useState<Entry>();
  const entry = useRecord('entry', id) ?? deletedEntry;

  if (!entry && isFirstLoad) return <FirstLoadScreen title={t('entries.title')} />;
  if (!entry) return <MissingRecordScreen title={t('entries.title')} />;
  if (!canEditEntry(account, entry)) return <ReadOnlyEntry entry={entry} />;
  if (isFreightEntryId(entry.id)) return <FreightEntryForm key={entry.id} entry={entry} />;
  return <SavedEntryForm key={entry.id} entry={entry} onDeleted={() => setDeletedEntry(entry)} />;
}
