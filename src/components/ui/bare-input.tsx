import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';
import { MAX_FONT_SCALE } from '@/theme/layout';
import { useThemeColor } from '@/theme/use-theme-colors';

const inputStyles = tv({ base: 'min-w-0 p-0 font-sans text-(length:--text-base) text-foreground web:outline-none' });

/** Android paints the selection as given, behind the text. iOS thins it itself, and uses it for the caret too. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '4d' : '';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input in the app's type and colours, without a frame. */
export function BareInput({ className, ...props }: BareInputProps): ReactElement {
  const accentColor = useThemeColor('accent');
  return (
    <TextInput
      className={inputStyles({ className })}
      placeholderTextColor={useThemeColor('muted')}
      cursorColor={accentColor}
      selectionColor={`${accentColor}${SELECTION_ALPHA_HEX}`}
      selectionHandleColor={accentColor}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
