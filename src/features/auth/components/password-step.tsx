import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { hasApiErrorCode } from '@/api/api-error';
import { PasswordField } from '@/components/account/credential-fields';
import { createNewPasswordSchema } from '@/components/account/credential-schemas';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { OnboardingStep } from './onboarding-step';

export function PasswordStep(): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useAccount().user;
  const controller = useSessionController();
  const request = useRequest(controller.updateAccount);
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { password: '' },
    validators: { onDynamic: z.object({ password: createNewPasswordSchema(useSchemaContext()) }) },
    onSubmit: ({ value }) => request.sendRequest(value),
  });
  const submitForm = (): void => void form.handleSubmit();
  // 30 minutes after the code, the server asks for the current password again.
  const errorMessage = hasApiErrorCode(request.error, 'invalid_credentials') ? t('auth.password.expired') : undefined;

  return (
    <OnboardingStep
      title={t('auth.password.title')}
      message={t(hasPassword ? 'auth.password.replaceMessage' : 'auth.password.createMessage')}
      errorBanner={<RequestErrorBanner error={request.error} message={errorMessage} onRetry={submitForm} />}
      submitButton={{ label: t('auth.password.submit'), isLoading: request.isPending, onPress: submitForm }}
      onSkip={controller.skipPassword}
    >
      <form.AppField name="password">
        {() => <PasswordField autoFocus isNew label={t('auth.fields.newPassword')} onSubmitEditing={submitForm} />}
      </form.AppField>
    </OnboardingStep>
  );
}
