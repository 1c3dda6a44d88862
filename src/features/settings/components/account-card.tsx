import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { useRecordSelector } from '@/data/hooks/use-records';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { RECORD_TYPES } from '@/data/records/record-fields';
import type { RecordStore } from '@/data/records/record-store';
import { useSyncSummary } from '../use-sync-summary';
import { SettingsRow } from './settings-row';

/** The server lets an account join a fleet only while it holds its own driver record and the built-in categories. */
function hasOnlyDefaultRecords(records: RecordStore): boolean {
  return RECORD_TYPES.every((type) =>
    type === 'category'
      ? records.listRecords(type).every(({ builtIn }) => builtIn)
      : records.listRecords(type).length === (type === 'driver' ? 1 : 0),
  );
}

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  const { user, entitlement } = useAccount();
  const { label: syncLabel, ...syncAppearance } = useSyncSummary();
  const isOwner = user.role === 'owner';
  const canJoinFleet = useRecordSelector(hasOnlyDefaultRecords) && isOwner && !entitlement.pro;
  const freePlanLabel = t(isOwner ? 'settings.plan.free' : 'plan.free');
  return (
    <ListCard>
      <SettingsRow
        icon={Crown}
        title={t('settings.plan.title')}
        subtitle={entitlement.pro ? t('plan.pro') : freePlanLabel}
        onPress={() => router.push('/plan')}
      />
      <SettingsRow
        {...syncAppearance}
        title={t('settings.sync.title')}
        subtitle={syncLabel}
        onPress={() => router.push('/settings/sync')}
      />
      <SettingsRow
        icon={KeyRound}
        title={t(user.hasPassword ? 'settings.password.change' : 'settings.password.create')}
        onPress={() => router.push('/settings/password/edit')}
      />
      {canJoinFleet && (
        <SettingsRow
          icon={Users}
          title={t('settings.joinFleet.title')}
          subtitle={t('settings.joinFleet.description')}
          onPress={controller.beginInvite}
        />
      )}
    </ListCard>
  );
}
