import type { ReactElement } from 'react';
import { type Mask, useMaskedInputProps } from 'react-native-mask-input';
import { parseAmountCents } from '@/domain/money';
import { formatNumber } from '@/domain/numbers';
import { useLanguage } from '@/i18n/use-language';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { getFieldError, useFieldContext } from './form-context';

export function FormTextField(props: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  return (
    <TextField value={field.state.value} onChangeText={field.handleChange} error={getFieldError(field)} {...props} />
  );
}

/** The form holds the masked text. */
export function FormMaskedField({ mask, ...props }: TextFieldProps & { mask: Mask }): ReactElement {
  const field = useFieldContext<string>();
  const { value, onChangeText } = useMaskedInputProps({
    mask,
    value: field.state.value,
    onChangeText: (maskedText) => field.handleChange(maskedText),
  });
  return <FormTextField autoCorrect={false} value={value} onChangeText={onChangeText} {...props} />;
}

/** Digits are reais until a separator is typed, so "620" is never R$ 6,20. Leaving the field shows how it was read. */
export function FormAmountField(props: TextFieldProps): ReactElement {
  const field = useFieldContext<string>();
  const language = useLanguage();

  function normalizeText(): void {
    const cents = parseAmountCents(field.state.value);
    if (cents !== null) field.handleChange(formatNumber(cents / 100, language, 2, 2));
  }

  return (
    <FormTextField
      prefix="R$"
      inputMode="decimal"
      placeholder={formatNumber(0, language, 2, 2)}
      onBlur={normalizeText}
      {...props}
    />
  );
}
