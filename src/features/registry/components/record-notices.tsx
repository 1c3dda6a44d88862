import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { RejectedChange } from '@/data/sync/sync-status';
import type { RegistryRecord, RegistryType } from '../registry-types';
import { useArchiving } from '../use-archiving';

function RejectionBanner({ rejection: { type, code, field } }: { rejection: RejectedChange }): ReactElement {
  const { t } = useTranslation();
  const fieldReason = field === 'plate' || field === 'kind' ? field : 'other';
  const isPlanLimit = code === 'plan_limit';
  const action = isPlanLimit
    ? { label: t('registry.rejected.seePlan'), onPress: () => router.push(`/plan?reason=${type}s`) }
    : { label: t('registry.rejected.review'), onPress: () => router.push('/settings/sync') };
  const message = t(`registry.rejected.${isPlanLimit ? 'planLimit' : fieldReason}`);
  return <Banner icon={CircleAlert} tone="negative" message={message} action={action} />;
}

/** Says that `record` is rejected, waiting for a connection, or archived. */
export function RecordNotices({ type, record }: { type: RegistryType; record: RegistryRecord }): ReactElement {
  const { t } = useTranslation();
  const { unarchiveRecord } = useArchiving(type, record.id);
  const isDisconnected = useSyncStatus(({ isOnline, errorCode }) => !isOnline || errorCode !== null);
  const rejection = useSyncStatus(({ rejectedChanges }) =>
    rejectedChanges.find((change) => change.type === type && change.id === record.id),
  );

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
