import type { ReactElement } from 'react';
import { useAccount } from '@/data/hooks/use-session';
import { DriverLoader } from './components/driver-loader';
import { LockedSettlement } from './components/locked-settlement';
import { OpenSettlement } from './components/open-settlement';

export function SettlementScreen(): ReactElement {
  const { pro } = useAccount().entitlement;
  return (
    <DriverLoader>
      {(driver, title) =>
        pro ? <OpenSettlement driver={driver} title={title} /> : <LockedSettlement driverId={driver.id} title={title} />
      }
    </DriverLoader>
  );
}
