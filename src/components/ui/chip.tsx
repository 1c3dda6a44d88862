import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView } from 'react-native';
import { tv } from 'tailwind-variants';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { IsInSheetContext } from './sheet';
import { Text } from './text';

const chipStyles = tv({
  base: 'min-h-12 max-w-72 flex-row items-center gap-2 rounded-full bg-card px-4',
  variants: { isInSheet: { true: 'bg-inset' }, isSelected: { true: 'bg-accent' } },
});

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  className?: string;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  isSelected,
  icon,
  trailingIcon,
  className,
  onPress,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onAccent' : 'foreground';
  return (
    <PressableScale
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      className={chipStyles({ isInSheet: use(IsInSheetContext), isSelected, className })}
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color={tone} size={18} />}
      <Text tone={tone} numberOfLines={1} className="shrink font-medium">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={tone} size={16} />}
    </PressableScale>
  );
}

/** Scrolls its chips across the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
