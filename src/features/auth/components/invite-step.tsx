import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { createCheckedTextSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior } from '@/components/form/use-app-form';
import { useSessionController } from '@/data/hooks/use-session';
import { extractInviteCode, formatTypedInviteCode } from '../typed-codes';
import { OnboardingStep } from './onboarding-step';

export function InviteStep(): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  const request = useRequest(controller.acceptInvite);
  const length = LIMITS.inviteCodeLength;
  const codeSchema = createCheckedTextSchema((text) =>
    extractInviteCode(text).length === length ? undefined : t('auth.validation.inviteLength', { length }),
  );
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { inviteCode: '' },
    validators: { onDynamic: z.object({ inviteCode: codeSchema }) },
    onSubmit: ({ value }) => request.sendRequest(extractInviteCode(value.inviteCode)),
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <OnboardingStep
      title={t('auth.invite.title')}
      message={t('auth.invite.message')}
      errorBanner={<RequestErrorBanner error={request.error} onRetry={submitForm} />}
      submitButton={{ label: t('auth.invite.submit'), isLoading: request.isPending, onPress: submitForm }}
      onSkip={controller.skipInvite}
    >
      <form.AppField name="inviteCode">
        {(field) => (
          <field.TextField
            autoFocus
            label={t('auth.invite.label')}
            hint={t('auth.invite.hint')}
            placeholder="XXXXX-XXXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={(text) => field.handleChange(formatTypedInviteCode(text))}
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
    </OnboardingStep>
  );
}
