import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { cx } from 'tailwind-variants';

interface BubbleProps {
  children: ReactNode;
  className?: string;
}

export function UserBubble({ children, className }: BubbleProps): ReactElement {
  return (
    <View className={cx('max-w-[85%] self-end overflow-hidden rounded-card rounded-br-md bg-accent', className)}>
      {children}
    </View>
  );
}

export function ReplyBubble({ children, className }: BubbleProps): ReactElement {
  return (
    <View aria-live="polite" className={cx('gap-3 rounded-card rounded-bl-md bg-card px-4 py-3', className)}>
      {children}
    </View>
  );
}
