import type { ReactElement } from 'react';
import { SyncBanner } from '@/components/sync-banner';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SkeletonCards } from '@/components/ui/skeleton';

/** Stands in for the form until this phone has pulled the records that it needs. */
export function FirstLoadScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header={<StackHeader isForm title={title} />}>
      <SyncBanner />
      <SkeletonCards heights={[140, 144, 200]} />
    </Screen>
  );
}
