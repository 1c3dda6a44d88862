import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { createCheckedTextSchema, type SchemaContext } from '../form/field-schemas';

/** Phone keyboards capitalize the first letter, and add a space after a full stop or a suggestion. */
export function normalizeEmail(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Send the valid text through `normalizeEmail`. */
export function createEmailSchema({ t }: SchemaContext): z.ZodMiniString<string> {
  return createCheckedTextSchema((text) => {
    if (text === '') return t('auth.validation.emailRequired');
    return z.email().safeParse(normalizeEmail(text)).success ? undefined : t('auth.validation.emailFormat');
  });
}

/** A password is never trimmed: its spaces are part of it. */
function createPasswordSchema(
  { t }: SchemaContext,
  minLength: number,
  tooShortMessage: string,
): z.ZodMiniString<string> {
  const max = LIMITS.maxPasswordLength;
  return z
    .string()
    .check(z.minLength(minLength, tooShortMessage), z.maxLength(max, t('common.validation.tooLong', { max })));
}

export function createCurrentPasswordSchema(context: SchemaContext): z.ZodMiniString<string> {
  return createPasswordSchema(context, 1, context.t('auth.validation.passwordRequired'));
}

export function createNewPasswordSchema(context: SchemaContext): z.ZodMiniString<string> {
  const min = LIMITS.minPasswordLength;
  return createPasswordSchema(context, min, context.t('auth.validation.passwordShort', { min }));
}
