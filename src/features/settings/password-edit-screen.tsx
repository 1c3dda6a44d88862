import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { hasApiErrorCode } from '@/api/api-error';
import { PasswordField } from '@/components/account/credential-fields';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '@/components/account/credential-schemas';
import { useRequest } from '@/components/account/use-request';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useNextInput } from '@/components/form/use-next-input';
import { Text } from '@/components/ui/text';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { AccountFormScreen } from './components/account-form-screen';

export function PasswordEditScreen(): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  // Fixed at opening, so that the form does not gain a field while it closes.
  const [hasPassword] = useState(useAccount().user.hasPassword);
  const [newPasswordRef, focusNewPasswordProps] = useNextInput();
  const request = useRequest(useSessionController().updateAccount);
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { currentPassword: '', password: '' },
    validators: {
      onDynamic: z.object({
        currentPassword: hasPassword ? createCurrentPasswordSchema(context) : z.string(),
        password: createNewPasswordSchema(context),
      }),
    },
    onSubmit: ({ value }) => request.sendRequest(value),
  });
  const submitForm = (): void => void form.handleSubmit();
  const errorMessage = hasApiErrorCode(request.error, 'invalid_credentials') ? t('settings.password.wrong') : undefined;

  return (
    <AccountFormScreen
      title={t(hasPassword ? 'settings.password.change' : 'settings.password.create')}
      form={form}
      request={request}
      savedMessage={t('settings.password.saved')}
      errorMessage={errorMessage}
    >
      {hasPassword && (
        <form.AppField name="currentPassword">
          {() => (
            <PasswordField
              label={t('settings.password.current')}
              hint={t('settings.password.forgotHint')}
              {...focusNewPasswordProps}
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="password">
        {() => (
          <PasswordField ref={newPasswordRef} isNew label={t('auth.fields.newPassword')} onSubmitEditing={submitForm} />
        )}
      </form.AppField>
      <Text tone="muted" className="px-1">
        {t('settings.password.effect')}
      </Text>
    </AccountFormScreen>
  );
}
