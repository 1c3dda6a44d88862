import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { useThemeColor } from '@/theme/use-theme-colors';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const buttonStyles = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-1',
  variants: {
    variant: {
      primary: 'bg-accent',
      /** On the page background. */
      surface: 'bg-card',
      /** Inside a card or a sheet. */
      inset: 'bg-inset',
      tinted: 'bg-accent-tint',
      destructive: 'bg-negative-tint',
      plain: '',
    },
    size: { large: 'min-h-14 px-5', medium: 'min-h-12 px-4' },
    disabled: { true: 'opacity-40' },
  },
});

const CONTENT_TONES = {
  primary: 'onAccent',
  surface: 'foreground',
  inset: 'foreground',
  tinted: 'accent',
  destructive: 'negative',
  plain: 'accent',
} as const;

interface ButtonProps extends Omit<PressableProps, 'children' | 'disabled'>, VariantProps<typeof buttonStyles> {
  label: string;
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = CONTENT_TONES[variant];
  const spinnerColor = useThemeColor(tone);
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={buttonStyles({ variant, size, disabled, className })}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={spinnerColor} /> : icon && <Icon icon={icon} color={tone} size={20} />}
      <Text variant={size === 'large' ? 'heading' : 'label'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </PressableScale>
  );
}
