import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstLoadGate } from '@/components/first-load';
import { MissingRecordScreen } from '@/components/missing-record-screen';
import { useRecord } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { Driver } from '@/domain/records';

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
  const title = t(isOwner ? 'settlements.title' : 'settlements.ownTitle');

  return (
    <FirstLoadGate title={title}>
      {driver ? children(driver, title) : <MissingRecordScreen title={title} />}
    </FirstLoadGate>
  );
}
