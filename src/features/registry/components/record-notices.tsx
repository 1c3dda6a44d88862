import Archive from 'lucide-react-native/icons/archive';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectionBanner, useRejection } from '@/components/rejection-banner';
import { Banner } from '@/components/ui/banner';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { RegistryRecord, RegistryType } from '../registry-types';
import { useArchiving } from '../use-archiving';

/** Says that `record` is rejected, waiting for a connection, or archived. */
export function RecordNotices({ type, record }: { type: RegistryType; record: RegistryRecord }): ReactElement {
  const { t } = useTranslation();
  const { unarchiveRecord } = useArchiving(type, record.id);
  const isDisconnected = useSyncStatus(({ isOnline, errorCode }) => !isOnline || errorCode !== null);
  const rejection = useRejection(type, record.id);

  return (
    <>
      {rejection && <RejectionBanner rejection={rejection} />}
      {!rejection && isDisconnected && record.syncState === 'pending' && (
        <Banner icon={CloudUpload} tone="warning" message={t('registry.pending')} />
      )}
      {record.archived && (
        <Banner
          icon={Archive}
          tone="warning"
          message={t(`registry.types.${type}.archivedNotice`)}
          action={{ label: t('registry.unarchive'), onPress: unarchiveRecord }}
        />
      )}
    </>
  );
}
