import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { cx } from 'tailwind-variants';

/** The base of every control: it shrinks while pressed, or only fades when the system reduces motion. */
export function PressableScale({ className, role = 'button', ...props }: PressableProps): ReactElement {
  const pressedClassName = useReducedMotion() ? 'active:opacity-60' : 'active:scale-97 active:opacity-80';
  return <Pressable role={role} className={cx(pressedClassName, className)} {...props} />;
}
