import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { NameField } from '@/components/account/credential-fields';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { createTextSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { showSnackbar } from '@/components/ui/snackbar';
import { useAccount, useSessionController } from '@/data/hooks/use-session';

export function ProfileEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [defaultValues] = useState({ name: user.name });
  const request = useRequest(useSessionController().updateAccount, (): void => {
    leaveForm();
    showSnackbar({ message: t('settings.profile.saved') });
  });
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: z.object({ name: createTextSchema(useSchemaContext(), { isRequired: true }) }) },
    onSubmit: ({ value }) => request.send({ name: value.name.trim() }),
  });
  const leaveForm = useLeaveGuard(form);
  const submitForm = (): void => void form.handleSubmit();

  return (
    <Screen
      header={<StackHeader isForm title={t('settings.profile.title')} />}
      footer={
        <>
          <RequestErrorBanner error={request.error} onRetry={submitForm} />
          <Button label={t('common.save')} isLoading={request.isPending} onPress={submitForm} />
        </>
      }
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
    </Screen>
  );
}
