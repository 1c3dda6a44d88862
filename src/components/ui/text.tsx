import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { MAX_FONT_SCALE } from '@/theme/layout';

const textStyles = tv({
  base: 'font-sans',
  variants: {
    variant: {
      hero: 'text-4xl font-bold tracking-tight',
      display: 'text-3xl font-bold tracking-tight',
      title: 'text-2xl font-bold tracking-tight',
      subtitle: 'text-xl font-semibold',
      heading: 'text-lg font-semibold',
      label: 'text-base font-semibold',
      body: 'text-base font-normal',
      secondary: 'text-sm font-normal',
      caption: 'text-xs font-normal',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      onAccent: 'text-on-accent',
      positive: 'text-positive',
      negative: 'text-negative',
      warning: 'text-warning',
      background: 'text-background',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

// Fitting scales the font but not a set line height, so a frame that rounds below that height shrinks the text to 4 pt.
const FITTED_STYLE = { lineHeight: undefined };

export type TextProps = NativeTextProps & VariantProps<typeof textStyles>;
export type Tone = NonNullable<TextProps['tone']>;

/** Text with a space may take two lines. One word or an amount shrinks to fit, instead of breaking in the middle. */
export function getLineFitProps(text: string): Pick<TextProps, 'numberOfLines' | 'adjustsFontSizeToFit'> {
  return text.includes(' ') ? { numberOfLines: 2 } : { numberOfLines: 1, adjustsFontSizeToFit: true };
}

export function Text({ variant, tone, className, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={textStyles({ variant, tone, className })}
      style={props.adjustsFontSizeToFit ? [FITTED_STYLE, style] : style}
      {...props}
    />
  );
}
