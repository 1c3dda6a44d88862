import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { MAX_FONT_SCALE } from '@/theme/layout';
import { useThemeColor } from '@/theme/use-theme-colors';

const inputStyles = tv({ base: 'min-w-0 p-0 font-sans text-(length:--text-base) text-foreground outline-none' });

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the app's type and colours, without a frame. */
export function BareInput({ className, ...props }: BareInputProps): ReactElement {
  return (
    <TextInput
      className={inputStyles({ className })}
      placeholderTextColor={useThemeColor('muted')}
      cursorColor={useThemeColor('accent')}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
