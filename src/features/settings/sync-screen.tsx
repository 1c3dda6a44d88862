import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRequest } from '@/components/account/use-request';
import { Button } from '@/components/ui/button';
import { ListCardSegment } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { useCommand } from '@/components/use-command';
import { retryChange } from '@/data/commands/rejected-changes';
import { useUserSession } from '@/data/hooks/use-session';
import type { PendingChange } from '@/data/records/outbox';
import { formatRecordKey } from '@/data/records/record-fields';
import { GUTTER } from '@/theme/layout';
import { ChangeRow, RejectedChangeCard } from './components/change-rows';
import { SyncStatusCard } from './components/sync-status-card';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useCommand();
  const { records, sync } = useUserSession();
  const syncRequest = useRequest(() => sync.syncNow());
  const changes = useStore(
    records.revisionStore,
    useShallow(() => records.outbox.list()),
  );
  const rejectedChanges = changes.filter(({ rejection }) => rejection);
  const sortedChanges = [...rejectedChanges, ...changes.filter(({ rejection }) => !rejection)];
  const resendAction = {
    label: t('settings.sync.resend'),
    onPress: () => runCommand((session) => rejectedChanges.forEach((change) => retryChange(session, change))),
  };

  function renderChange({ item: change, index }: { item: PendingChange; index: number }): ReactElement {
    const startsSection = index === 0 || index === rejectedChanges.length;
    return (
      <>
        {startsSection && (
          <View className={index === 0 ? 'py-3' : 'pb-3'}>
            {change.rejection ? (
              <SectionHeader title={t('settings.sync.rejectedSection')} action={resendAction} />
            ) : (
              <SectionHeader title={t('settings.sync.pendingSection')} />
            )}
          </View>
        )}
        {change.rejection ? (
          <RejectedChangeCard change={change} />
        ) : (
          <ListCardSegment isFirst={startsSection} isLast={index === changes.length - 1}>
            <ChangeRow change={change} />
          </ListCardSegment>
        )}
      </>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('settings.sync.title')} />}
      footer={
        <Button
          icon={RefreshCw}
          label={t('settings.sync.syncNow')}
          isLoading={syncRequest.isPending}
          onPress={() => syncRequest.sendRequest()}
        />
      }
    >
      <FlashList
        data={sortedChanges}
        keyExtractor={formatRecordKey}
        getItemType={({ rejection }) => (rejection ? 'rejected' : 'pending')}
        renderItem={renderChange}
        ListHeaderComponent={SyncStatusCard}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
      />
    </Screen>
  );
}
