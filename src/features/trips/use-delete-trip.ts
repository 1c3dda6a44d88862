import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/components/use-command';
import { deleteRecord } from '@/data/commands/delete-record';
import { isRecordInUse } from '@/data/commands/record-usage';
import { useRecordSelector } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';

/** null unless the user is the owner and the trip never started and has no entries or payments. */
export function useDeleteTrip(tripId: string): (() => void) | null {
  const { t } = useTranslation();
  const { runUndoableCommand } = useCommand();
  const isOwner = useAccount().user.role === 'owner';
  const isUnused = useRecordSelector(
    (records) => records.getRecord('trip', tripId) !== undefined && !isRecordInUse(records, 'trip', tripId),
  );

  function deleteTrip(): void {
    const result = runUndoableCommand(t('trips.actions.deleted'), (session) => deleteRecord(session, 'trip', tripId));
    if (result) router.dismissTo('/trips');
  }

  return isOwner && isUnused ? deleteTrip : null;
}
