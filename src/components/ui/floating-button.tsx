import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { GUTTER } from '@/theme/layout';
import { Button } from './button';
import { useBottomInset } from './use-screen-insets';

/** The bottom padding, in dp, that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton(props: { label: string; icon: LucideIcon; onPress: () => void }): ReactElement {
  return <Button className="absolute shadow-lg" style={{ right: GUTTER, bottom: useBottomInset() + 16 }} {...props} />;
}
