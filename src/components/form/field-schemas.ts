import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { formatMoney, parseAmountCents } from '@/domain/money';
import { formatNumber, parseDecimal } from '@/domain/numbers';
import type { Language } from '@/domain/records';

/** Messages are the user's text, so schemas are built for the current language. */
export interface SchemaContext {
  t: TFunction;
  language: Language;
}

/** A text field's schema from a function that gives the error message, or undefined for valid text. */
export function createCheckedTextSchema(findError: (text: string) => string | undefined): z.ZodMiniString<string> {
  return z.string().check(
    z.superRefine((text, context) => {
      const message = findError(text.trim());
      if (message !== undefined) context.addIssue(message);
    }),
  );
}

export function createTextSchema(
  { t }: SchemaContext,
  { isRequired = false, maxLength = LIMITS.maxNameLength as number } = {},
): z.ZodMiniString<string> {
  return createCheckedTextSchema((text) => {
    if (isRequired && text === '') return t('common.validation.required');
    return text.length > maxLength ? t('common.validation.tooLong', { max: maxLength }) : undefined;
  });
}

export function createAmountSchema(
  { t, language }: SchemaContext,
  { isRequired = true, allowsZero = false } = {},
): z.ZodMiniString<string> {
  return createCheckedTextSchema((text) => {
    if (text === '') return isRequired ? t('common.validation.amountRequired') : undefined;
    const cents = parseAmountCents(text);
    if (cents === null) return t('common.validation.amountFormat');
    if (cents === 0 && !allowsZero) return t('common.validation.amountPositive');
    return cents > LIMITS.maxAmountCents
      ? t('common.validation.amountMax', { max: formatMoney(LIMITS.maxAmountCents, language) })
      : undefined;
  });
}

/** Read the valid text with `parseDecimal(text, max)`. */
export function createNumberSchema(
  { t, language }: SchemaContext,
  { min, max, isRequired = false }: { min: number; max: number; isRequired?: boolean },
): z.ZodMiniString<string> {
  return createCheckedTextSchema((text) => {
    if (text === '') return isRequired ? t('common.validation.required') : undefined;
    const value = parseDecimal(text, max);
    if (value !== null && value >= min && value <= max) return undefined;
    return t('common.validation.numberRange', {
      min: formatNumber(min, language, 3),
      max: formatNumber(max, language, 3),
    });
  });
}
