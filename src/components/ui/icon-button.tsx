import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import type { ColorToken } from '@/theme/use-theme-colors';
import { Icon } from './icon';
import { PressableScale } from './pressable-scale';

const iconButtonStyles = tv({
  base: 'items-center justify-center rounded-full',
  variants: {
    variant: { primary: 'bg-accent', surface: 'bg-card', inset: 'bg-inset', plain: '' },
    size: { large: 'size-14', medium: 'size-12' },
    disabled: { true: 'opacity-40' },
  },
});

interface IconButtonProps extends Omit<PressableProps, 'children' | 'disabled'>, VariantProps<typeof iconButtonStyles> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'surface',
  size = 'medium',
  disabled,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      className={iconButtonStyles({ variant, size, disabled, className })}
      {...props}
    >
      <Icon
        icon={icon}
        color={color ?? (variant === 'primary' ? 'onAccent' : 'foreground')}
        size={size === 'large' ? 24 : 22}
      />
    </PressableScale>
  );
}
