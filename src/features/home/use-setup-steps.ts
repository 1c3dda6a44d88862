import { useRecordSelector } from '@/data/hooks/use-records';
import { isFreightEntryId } from '@/domain/projected-entries';

/** More than this many entries, even if all are freights, means that the user knows the app. */
const CHECKED_ENTRY_COUNT = 3;

export type SetupStep = 'truck' | 'trip' | 'entry';

/** Which of a new account's first steps are done. */
export function useSetupSteps(): Record<SetupStep, boolean> {
  return {
    truck: useRecordSelector((records) => records.listRecords('truck').length > 0),
    trip: useRecordSelector((records) => records.listRecords('trip').length > 0),
    entry: useRecordSelector((records) => {
      const entries = records.listLatestEntries(CHECKED_ENTRY_COUNT + 1);
      return entries.length > CHECKED_ENTRY_COUNT || entries.some(({ id }) => !isFreightEntryId(id));
    }),
  };
}
