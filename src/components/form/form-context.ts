import { type AnyFieldApi, createFormHookContexts } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

export function getFieldError(field: AnyFieldApi): string | undefined {
  return field.state.meta.errors[0]?.message;
}
