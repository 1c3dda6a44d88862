import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { EmailField, PasswordField } from '@/components/account/credential-fields';
import {
  createCurrentPasswordSchema,
  createEmailSchema,
  normalizeEmail,
} from '@/components/account/credential-schemas';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useNextInput } from '@/components/form/use-next-input';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSessionController } from '@/data/hooks/use-session';
import { useServices } from '@/services/services';
import type { AuthParams } from './auth-params';
import { AuthScreen } from './components/auth-screen';

/** `reset` is a sign-in by code that ends with a new password. */
type SignInMethod = 'password' | 'code' | 'reset';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { SignInAccessory } = useServices();
  const { email: initialEmail = '', invite } = useLocalSearchParams<AuthParams>();
  const controller = useSessionController();
  const context = useSchemaContext();
  const [passwordRef, focusPasswordProps] = useNextInput();
  const [method, setMethod] = useState<SignInMethod>('password');
  const usesPassword = method === 'password';

  const passwordRequest = useRequest(controller.logIn);
  const codeRequest = useRequest(controller.requestCode, (_response, { email }) =>
    router.push({ pathname: '/code', params: { email, invite, reset: method === 'reset' ? 'true' : undefined } }),
  );
  const request = usesPassword ? passwordRequest : codeRequest;

  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { email: initialEmail, password: '' },
    validators: {
      onDynamic: z.object({
        email: createEmailSchema(context),
        password: usesPassword ? createCurrentPasswordSchema(context) : z.string(),
      }),
    },
    onSubmit({ value }) {
      const email = normalizeEmail(value.email);
      if (usesPassword) passwordRequest.sendRequest({ email, password: value.password, hasInvite: invite === 'true' });
      else codeRequest.sendRequest({ email, language: context.language });
    },
  });
  const submitForm = (): void => void form.handleSubmit();

  function selectMethod(selectedMethod: SignInMethod): void {
    // Drops the missing password's error, which would block a request for a code.
    form.resetField('password');
    setMethod(selectedMethod);
  }

  const hints = {
    password: undefined,
    code: t('auth.signIn.codeHint', { length: LIMITS.signInCodeLength }),
    reset: t('auth.signIn.resetHint'),
  };

  return (
    <AuthScreen
      title={t('auth.signIn.title')}
      message={t('auth.signIn.message')}
      footer={
        <>
          <RequestErrorBanner error={request.error} onRetry={submitForm} />
          <Button
            label={t(usesPassword ? 'auth.signIn.submit' : 'auth.signIn.sendCode')}
            isLoading={request.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <SegmentedControl
        options={[
          { value: 'password', label: t('auth.signIn.withPassword') },
          { value: 'code', label: t('auth.signIn.withCode') },
        ]}
        value={usesPassword ? 'password' : 'code'}
        onChange={selectMethod}
      />
      <form.AppField name="email">
        {() => (
          <EmailField
            hint={hints[method]}
            {...(usesPassword ? focusPasswordProps : { enterKeyHint: 'send', onSubmitEditing: submitForm })}
          />
        )}
      </form.AppField>
      {usesPassword && (
        <View>
          <form.AppField name="password">
            {() => <PasswordField ref={passwordRef} onSubmitEditing={submitForm} />}
          </form.AppField>
          <Button
            variant="plain"
            size="medium"
            className="self-end px-1"
            label={t('auth.signIn.forgotPassword')}
            onPress={() => selectMethod('reset')}
          />
        </View>
      )}
      {usesPassword && SignInAccessory && (
        <View className="grow justify-end">
          <SignInAccessory onSignIn={(email, password) => passwordRequest.sendRequest({ email, password })} />
        </View>
      )}
    </AuthScreen>
  );
}
