import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { PressableScale } from './pressable-scale';

const cardStyles = tv({ base: 'rounded-card bg-card p-4.5' });
const segmentStyles = tv({
  base: 'bg-card px-4',
  variants: { isFirst: { true: 'rounded-t-card pt-1' }, isLast: { true: 'rounded-b-card pb-1' } },
});

export function Card({ className, onPress, ...props }: ViewProps & { onPress?: () => void }): ReactElement {
  const Container = onPress ? PressableScale : View;
  return <Container className={cardStyles({ className })} {...(onPress && { onPress })} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return (
    <View className={cardStyles({ className: ['px-4 py-1', className] })}>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

/** One row of a ListCard that a virtualized list draws row by row. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View className={segmentStyles({ isFirst, isLast })}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
