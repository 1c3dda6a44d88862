import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { NameField } from '@/components/account/credential-fields';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { createTextSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { OnboardingStep } from './onboarding-step';

export function NameStep(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const request = useRequest(useSessionController().updateAccount);
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { name: '' },
    validators: { onDynamic: z.object({ name: createTextSchema(useSchemaContext(), { isRequired: true }) }) },
    onSubmit: ({ value }) => request.sendRequest({ name: value.name.trim() }),
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <OnboardingStep
      title={t('auth.name.title')}
      message={t('auth.name.message', { email })}
      errorBanner={<RequestErrorBanner error={request.error} onRetry={submitForm} />}
      submitButton={{ label: t('common.continue'), isLoading: request.isPending, onPress: submitForm }}
    >
      <form.AppField name="name">
        {() => <NameField autoFocus enterKeyHint="done" onSubmitEditing={submitForm} />}
      </form.AppField>
    </OnboardingStep>
  );
}
