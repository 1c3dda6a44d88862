import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/data/hooks/use-sync';
import type { RejectedChange } from '@/data/sync/sync-status';
import type { RecordType } from '@/domain/records';
import { getRejectionReason } from './rejection-reasons';
import { Banner } from './ui/banner';

export function useRejection(type: RecordType, id: string): RejectedChange | undefined {
  return useSyncStatus(({ rejectedChanges }) =>
    rejectedChanges.find((change) => change.type === type && change.id === id),
  );
}

/** Why the server refused a record, with a link to Plan or to the screen that can discard the change. */
export function RejectionBanner({ rejection }: { rejection: RejectedChange }): ReactElement {
  const { t } = useTranslation();
  const reason = getRejectionReason(rejection);
  const action =
    reason === 'planLimit'
      ? { label: t('common.rejectedChanges.openPlan'), onPress: () => router.push('/plan') }
      : { label: t('common.rejectedChanges.review'), onPress: () => router.push('/settings/sync') };
  return <Banner icon={CircleAlert} tone="negative" message={t(`common.rejections.${reason}`)} action={action} />;
}
