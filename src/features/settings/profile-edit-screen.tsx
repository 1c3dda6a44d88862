import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { NameField } from '@/components/account/credential-fields';
import { useRequest } from '@/components/account/use-request';
import { createTextSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useAccount, useSessionController } from '@/data/hooks/use-session';
import { AccountFormScreen } from './components/account-form-screen';

export function ProfileEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [defaultValues] = useState({ name: user.name });
  const request = useRequest(useSessionController().updateAccount);
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: z.object({ name: createTextSchema(useSchemaContext(), { isRequired: true }) }) },
    onSubmit: ({ value }) => request.sendRequest({ name: value.name.trim() }),
  });
  const submitForm = (): void => void form.handleSubmit();

  return (
    <AccountFormScreen
      title={t('settings.profile.title')}
      form={form}
      request={request}
      savedMessage={t('settings.profile.saved')}
    >
      <form.AppField name="name">
        {() => (
          <NameField
            hint={t('settings.profile.emailHint', { email: user.email })}
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        )}
      </form.AppField>
    </AccountFormScreen>
  );
}
