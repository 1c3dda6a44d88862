import type { ReactElement } from 'react';
import { FirstLoad, useIsFirstLoad } from '@/components/first-load';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

const SKELETON_HEIGHTS = [96, 96, 96];

/** Mounts `children` once the phone has every record, which counts, plan limits and duplicate checks rest on. */
export function FirstLoadGate({ title, children }: { title: string; children: ReactElement }): ReactElement {
  if (!useIsFirstLoad()) return children;
  return (
    <Screen header={<StackHeader title={title} />}>
      <FirstLoad heights={SKELETON_HEIGHTS} />
    </Screen>
  );
}
