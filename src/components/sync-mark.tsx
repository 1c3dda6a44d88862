import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

/** Marks a record that the server does not have yet, or refused. */
export function SyncMark({ record }: { record: { id: string; syncState: 'pending' | 'synced' } }): ReactElement | null {
  const { t } = useTranslation();
  const isRejected = useSyncStatus(({ rejectedChanges }) => rejectedChanges.some(({ id }) => id === record.id));
  if (record.syncState === 'synced') return null;
  const tone = isRejected ? 'negative' : 'warning';
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={isRejected ? CircleAlert : CloudUpload} color={tone} size={15} />
      <Text variant="secondary" tone={tone}>
        {t(isRejected ? 'common.rejected' : 'common.pending')}
      </Text>
    </View>
  );
}
