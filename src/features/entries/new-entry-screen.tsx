import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { DraftEntryForm } from './components/draft-entry-form';
import { FirstLoadScreen } from './components/first-load-screen';
import { ManualEntryForm } from './components/manual-entry-form';

export function NewEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { tripId, messageId, draftIndex } =
    useLocalSearchParams<Partial<Record<'tripId' | 'messageId' | 'draftIndex', string>>>();
  const hasCategories = useRecords('category').length > 0;
  const isUnreachable = useSyncStatus(({ isOnline, errorCode }) => !isOnline || errorCode !== null);
  // Never reset, so that a retry of the first sync cannot unmount a form with typed text.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (hasCategories || isUnreachable)) setIsReady(true);

  if (!isReady) return <FirstLoadScreen title={t('entries.newTitle')} />;
  if (messageId) return <DraftEntryForm draftKey={{ messageId, draftIndex: Number(draftIndex ?? 0) }} />;
  return <ManualEntryForm tripId={tripId} />;
}
