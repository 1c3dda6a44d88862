import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useRecords } from '@/data/hooks/use-records';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { RejectedChange } from '@/data/sync/sync-status';
import { isFreightEntryId } from '@/domain/projected-entries';
import type { Entry, Settlement } from '@/domain/records';

const EXPLAINED_FIELDS = ['amountCents', 'occurredAt', 'categoryId', 'tripId'] as const;

function getRejectionKey({ code, field }: RejectedChange): (typeof EXPLAINED_FIELDS)[number] | 'forbidden' | 'other' {
  return EXPLAINED_FIELDS.find((name) => name === field) ?? (code === 'forbidden' ? code : 'other');
}

/** A closed settlement holds a driver-paid expense itself, and a trip's freight through its commission. */
function isHeldBy({ status, items }: Settlement, entry: Entry): boolean {
  const sourceId = isFreightEntryId(entry.id) ? entry.tripId : entry.id;
  return status === 'closed' && items.some((item) => item.sourceId === sourceId);
}

export function EntryNotices({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const rejection = useSyncStatus(({ rejectedChanges }) =>
    rejectedChanges.find(({ type, id }) => type === 'entry' && id === entry.id),
  );
  const isSettled = useRecords('settlement').some((settlement) => isHeldBy(settlement, entry));

  return (
    <>
      {rejection && (
        <Banner icon={CircleAlert} tone="negative" message={t(`entries.rejected.${getRejectionKey(rejection)}`)} />
      )}
      {!rejection && entry.syncState === 'pending' && (
        <Banner icon={CloudUpload} tone="warning" message={t('entries.pending')} />
      )}
      {isSettled && <Banner icon={Handshake} tone="warning" message={t('entries.settled')} />}
    </>
  );
}
