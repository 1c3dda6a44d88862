import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput, useWindowDimensions, View } from 'react-native';
import { cx } from 'tailwind-variants';
import { getFieldError, useFieldContext } from '@/components/form/form-context';
import { BareInput } from '@/components/ui/bare-input';
import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { parseAmountCents } from '@/domain/money';
import { useLanguage } from '@/i18n/use-language';
import { MAX_FONT_SCALE } from '@/theme/layout';
import { formatAmountText, getImpliedCents } from '../amount-text';

const MAX_TEXT_LENGTH = 13;

/** Each size fits 320 dp up to its number of characters, at a font scale of 1. */
function getSizeClassName(scaledLength: number): string {
  if (scaledLength <= 6) return 'text-(length:--text-5xl)';
  return scaledLength <= 9 ? 'text-(length:--text-4xl)' : 'text-(length:--text-2xl)';
}

/** The form's main field. Digits are reais until a separator is typed, and the cents that are implied show muted. */
export function AmountInput({ autoFocus }: { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const field = useFieldContext<string>();
  const inputRef = useRef<TextInput>(null);
  const text = field.state.value;
  const error = getFieldError(field);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const typeClassName = cx('font-bold tracking-tight', getSizeClassName(text.length * fontScale));

  function normalizeText(): void {
    const cents = parseAmountCents(text);
    if (cents !== null) field.handleChange(formatAmountText(cents, language));
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="min-h-24 items-center justify-center web:outline-none"
      onPress={() => inputRef.current?.focus()}
    >
      <View className="flex-row items-baseline">
        <Text aria-hidden variant="subtitle" tone={error ? 'negative' : 'muted'} className="pr-2 font-medium">
          R$
        </Text>
        <View>
          {/* Invisible, and gives the input the width of its text. The input overhangs it, so it never scrolls. */}
          <Text
            aria-hidden
            numberOfLines={1}
            className={cx(typeClassName, 'pr-0.5 leading-(--text-5xl--line-height) opacity-0')}
          >
            {text || '0'}
          </Text>
          <View className="absolute inset-y-0 -right-10 left-0">
            <BareInput
              ref={inputRef}
              aria-label={t('entries.amount')}
              autoFocus={autoFocus}
              inputMode="decimal"
              placeholder="0"
              maxLength={MAX_TEXT_LENGTH}
              value={text}
              onChangeText={field.handleChange}
              onBlur={normalizeText}
              className={cx('flex-1', typeClassName)}
            />
          </View>
        </View>
        <Text aria-hidden variant="title" tone="muted" className="font-medium">
          {getImpliedCents(text, language)}
        </Text>
      </View>
      <FieldMessage error={error} className="text-center" />
    </Pressable>
  );
}
