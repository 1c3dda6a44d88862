import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectionBanner, useRejection } from '@/components/rejection-banner';
import { Banner } from '@/components/ui/banner';
import { useRecords } from '@/data/hooks/use-records';
import { isFreightEntryId } from '@/domain/projected-entries';
import type { Entry, Settlement } from '@/domain/records';

/** A closed settlement holds a driver-paid expense itself, and a trip's freight through its commission. */
function isHeldBy({ status, items }: Settlement, entry: Entry): boolean {
  const sourceId = isFreightEntryId(entry.id) ? entry.tripId : entry.id;
  return status === 'closed' && items.some((item) => item.sourceId === sourceId);
}

export function EntryNotices({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const rejection = useRejection('entry', entry.id);
  const isSettled = useRecords('settlement').some((settlement) => isHeldBy(settlement, entry));

  return (
    <>
      {rejection && <RejectionBanner rejection={rejection} />}
      {!rejection && entry.syncState === 'pending' && (
        <Banner icon={CloudUpload} tone="warning" message={t('entries.pending')} />
      )}
      {isSettled && <Banner icon={Handshake} tone="warning" message={t('entries.settled')} />}
    </>
  );
}
