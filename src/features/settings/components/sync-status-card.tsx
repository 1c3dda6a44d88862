import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RoadIllustration } from '@/components/ui/road-illustration';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { useSyncStatus } from '@/data/hooks/use-sync';
import { useSyncSummary } from '../use-sync-summary';
import { useUnsentItems } from '../use-unsent-items';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDates();
  const { label, icon, color } = useSyncSummary();
  const { summary } = useUnsentItems();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const isStorageFull = useSyncStatus(({ errorCode }) => errorCode === 'storage_failed');
  return (
    <Card aria-live="polite" className={summary === null ? 'gap-1 p-4' : 'gap-1 px-4 pt-1 pb-4'}>
      {summary === null && <RoadIllustration signIcon={icon} />}
      <ListRow
        title={label}
        subtitle={
          lastSyncedAt
            ? t('settings.sync.lastSync', { time: formatDateTime(lastSyncedAt) })
            : t('settings.sync.neverSynced')
        }
        leading={summary !== null && <IconTile icon={icon} color={color} />}
      />
      {summary !== null && <Text className="font-medium">{summary}</Text>}
      <Text variant="secondary" tone={isStorageFull ? 'negative' : 'muted'}>
        {t(isStorageFull ? 'common.saveFailed' : 'settings.sync.explanation')}
      </Text>
    </Card>
  );
}
