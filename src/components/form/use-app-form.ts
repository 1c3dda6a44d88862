import { createFormHook, revalidateLogic } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services';
import type { SchemaContext } from './field-schemas';
import { fieldContext, formContext } from './form-context';
import { FormAmountField, FormMaskedField, FormTextField } from './form-fields';

export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { TextField: FormTextField, MaskedField: FormMaskedField, AmountField: FormAmountField },
  formComponents: {},
});

interface FormBehavior {
  validationLogic: ReturnType<typeof revalidateLogic>;
  onSubmitInvalid: () => void;
}

/** Spread into `useAppForm`, with the schema as `validators.onDynamic`: errors show after the first attempt. */
export function useFormBehavior(): FormBehavior {
  const { haptics } = useServices();
  return { validationLogic: revalidateLogic(), onSubmitInvalid: () => haptics.playFeedback('error') };
}

export function useSchemaContext(): SchemaContext {
  return { t: useTranslation().t, language: useLanguage() };
}
