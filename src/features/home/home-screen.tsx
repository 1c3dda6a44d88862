import type { ReactElement } from 'react';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { SyncBanner } from '@/components/sync-banner';
import { Screen } from '@/components/ui/screen';
import { useUserSession } from '@/data/hooks/use-session';
import { HomeContent } from './components/home-content';
import { HomeHeader } from './components/home-header';
import { MonthCard } from './components/month-card';
import { useSetupSteps } from './use-setup-steps';

const SKELETON_HEIGHTS = [172, 128];

export function HomeScreen(): ReactElement {
  const { sync } = useUserSession();
  const isFirstLoad = useIsFirstLoad();
  const steps = useSetupSteps();
  const isNewAccount = !isFirstLoad && !steps.trip && !steps.entry;

  return (
    <Screen header={<HomeHeader isNewAccount={isNewAccount} />} onRefresh={() => sync.syncNow()}>
      {isFirstLoad ? (
        <FirstLoad heights={SKELETON_HEIGHTS} />
      ) : (
        <>
          <SyncBanner />
          <MonthCard />
        </>
      )}
      <HomeContent isFirstLoad={isFirstLoad} />
    </Screen>
  );
}
