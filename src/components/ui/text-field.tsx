import { type ReactElement, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { BareInput, type BareInputProps } from './bare-input';
import { FieldMessage, type FieldMessages } from './field-message';
import { IsInSheetContext } from './sheet';
import { Text } from './text';

const frameStyles = tv({
  base: 'min-h-14 flex-row items-center gap-2 rounded-tile border-2 border-transparent bg-card px-3.5',
  variants: {
    isInSheet: { true: 'bg-inset' },
    isFocused: { true: 'border-accent' },
    isInvalid: { true: 'border-negative' },
  },
});

export interface TextFieldProps extends BareInputProps, FieldMessages {
  label: string;
  /** A unit before or after the value, such as R$ or km. */
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  prefix,
  suffix,
  trailing,
  error,
  warning,
  hint,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = use(IsInSheetContext);
  return (
    <View className={className}>
      <Text aria-hidden variant="secondary" tone="muted" className="px-1 pb-1.5 font-medium">
        {label}
      </Text>
      <View className={frameStyles({ isInSheet, isFocused, isInvalid: error !== undefined })}>
        {prefix !== undefined && <Text tone="muted">{prefix}</Text>}
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? warning}
          className="flex-1 self-stretch py-3 font-medium"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && <Text tone="muted">{suffix}</Text>}
        {trailing}
      </View>
      <FieldMessage error={error} warning={warning} hint={hint} className="px-1 pt-1.5" />
    </View>
  );
}
