import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoadGate } from '@/components/first-load';
import { LockedPreview } from '@/components/locked-preview';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useRecord, useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { useSyncPolling } from '@/data/hooks/use-sync';
import type { Driver } from '@/domain/records';
import { RecordNotices } from '../../components/record-notices';
import { getEditPath } from '../../registry-types';
import { useDriverAccess } from '../use-driver-access';
import { IdentityCard } from './identity-card';
import { InviteCard } from './invite-card';
import { PerformanceCard } from './performance-card';
import { ProfileList } from './profile-list';

const LIVE_POLL_INTERVAL_MS = 15_000;
const EXAMPLE_PERFORMANCE = { profitCents: 18_424_60, completedTripCount: 4, km: 5_796, costPerKmCents: 405 };

function DriverProfile({ driver }: { driver: Driver }): ReactElement {
  const { t } = useTranslation();
  const { pro } = useAccount().entitlement;
  const isInvited = useDriverAccess(driver) === 'invited';
  const isDriving = useRecords('trip').some(({ driverId, status }) => driverId === driver.id && status === 'active');
  useSyncPolling(useIsFocused() && (isInvited || (pro && isDriving)) ? LIVE_POLL_INTERVAL_MS : null);

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('registry.types.driver.editTitle')}
      onPress={() => router.push(getEditPath('driver', driver.id))}
    />
  );
  const freeCards = (
    <>
      <RecordNotices type="driver" record={driver} />
      <InviteCard driver={driver} />
      <IdentityCard driver={driver} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('registry.profile.title')} trailing={editButton} />} isScrollable={!pro}>
      {pro ? (
        <ProfileList driver={driver}>{freeCards}</ProfileList>
      ) : (
        <>
          {freeCards}
          <LockedPreview title={t('registry.profile.lockedTitle')} message={t('registry.profile.lockedMessage')}>
            <PerformanceCard performance={EXAMPLE_PERFORMANCE} />
          </LockedPreview>
        </>
      )}
    </Screen>
  );
}

export function DriverProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const driver = useRecord('driver', id);
  const title = t('registry.profile.title');
  return (
    <FirstLoadGate title={title}>
      {driver ? <DriverProfile key={id} driver={driver} /> : <MissingRecordScreen title={title} />}
    </FirstLoadGate>
  );
}
