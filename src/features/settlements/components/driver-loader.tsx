import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useRecord } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { Driver } from '@/domain/records';

const SKELETON_HEIGHTS = [220, 140];

/** Resolves the route's driver. A signed-in driver resolves only themselves, by a deep link too. */
export function DriverLoader({
  children,
}: {
  children: (driver: Driver, title: string) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { driverId } = useLocalSearchParams<{ driverId: string }>();
  const { user } = useAccount();
  const isOwner = user.role === 'owner';
  const driver = useRecord('driver', isOwner || driverId === user.driverId ? driverId : null);
  const isFirstLoad = useIsFirstLoad();
  const title = t(isOwner ? 'settlements.title' : 'settlements.ownTitle');

  if (isFirstLoad) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <FirstLoad heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  return driver ? children(driver, title) : <MissingRecordScreen title={title} />;
}
