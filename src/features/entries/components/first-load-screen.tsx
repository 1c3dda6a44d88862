import type { ReactElement } from 'react';
import { FirstLoad } from '@/components/first-load';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';

/** Stands in for the form until this phone has pulled the records that it needs. */
export function FirstLoadScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header={<StackHeader isForm title={title} />}>
      <FirstLoad heights={[140, 144, 200]} />
    </Screen>
  );
}
