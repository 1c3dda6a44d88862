import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { EmailField, NameField, PasswordField } from '@/components/account/credential-fields';
import { createEmailSchema, createNewPasswordSchema, normalizeEmail } from '@/components/account/credential-schemas';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { createTextSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useNextInput } from '@/components/form/use-next-input';
import { Button } from '@/components/ui/button';
import { useSessionController } from '@/data/hooks/use-session';
import { getDeviceTimeZone } from '@/i18n/device-time-zone';
import type { AuthParams } from './auth-params';
import { AuthScreen } from './components/auth-screen';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { invite } = useLocalSearchParams<AuthParams>();
  const hasInvite = invite === 'true';
  const request = useRequest(useSessionController().signUp);
  const context = useSchemaContext();
  const [emailRef, focusEmailProps] = useNextInput();
  const [passwordRef, focusPasswordProps] = useNextInput();

  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { name: '', email: '', password: '' },
    validators: {
      onDynamic: z.object({
        name: createTextSchema(context, { isRequired: true }),
        email: createEmailSchema(context),
        password: createNewPasswordSchema(context),
      }),
    },
    onSubmit: ({ value: { name, email, password } }) =>
      request.sendRequest({
        name: name.trim(),
        email: normalizeEmail(email),
        password,
        timeZone: getDeviceTimeZone(),
        hasInvite,
      }),
  });
  const submitForm = (): void => void form.handleSubmit();
  const openSignIn = (): void =>
    router.push({ pathname: '/sign-in', params: { email: normalizeEmail(form.state.values.email), invite } });

  return (
    <AuthScreen
      title={t('auth.signUp.title')}
      message={t(hasInvite ? 'auth.signUp.inviteMessage' : 'auth.signUp.message')}
      footer={
        <>
          <RequestErrorBanner error={request.error} onRetry={submitForm} />
          <Button label={t('auth.signUp.submit')} isLoading={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <form.AppField name="name">{() => <NameField {...focusEmailProps} />}</form.AppField>
      <form.AppField name="email">{() => <EmailField ref={emailRef} {...focusPasswordProps} />}</form.AppField>
      <form.AppField name="password">
        {() => <PasswordField ref={passwordRef} isNew onSubmitEditing={submitForm} />}
      </form.AppField>
      <Button variant="plain" size="medium" label={t('auth.signUp.hasAccount')} onPress={openSignIn} />
    </AuthScreen>
  );
}
