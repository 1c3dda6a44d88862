import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasApiErrorCode } from '@/api/api-error';
import { LIMITS } from '@/api/generated/limits';
import { RequestErrorBanner } from '@/components/account/request-error-banner';
import { useRequest } from '@/components/account/use-request';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Text } from '@/components/ui/text';
import { useSessionController } from '@/data/hooks/use-session';
import { getDeviceTimeZone } from '@/i18n/device-time-zone';
import { useLanguage } from '@/i18n/use-language';
import type { AuthParams } from './auth-params';
import { AuthScreen } from './components/auth-screen';
import { CodeInput } from './components/code-input';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 60;

export function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { email = '', invite, reset } = useLocalSearchParams<AuthParams>();
  const controller = useSessionController();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useRequest(async (completeCode: string) => {
    const intent = { hasInvite: invite === 'true', isPasswordReset: reset === 'true' };
    try {
      await controller.verifyCode({ email, code: completeCode, timeZone: getDeviceTimeZone(), ...intent });
    } catch (error) {
      if (hasApiErrorCode(error, 'invalid_code')) setCode('');
      throw error;
    }
  });
  const resend = useRequest(
    () => controller.requestCode({ email, language }),
    () => {
      verification.clearError();
      setCode('');
      setIsResent(true);
      restart();
    },
  );

  function changeCode(typedCode: string): void {
    if (verification.isPending || typedCode === code) return;
    setCode(typedCode);
    if (typedCode.length === LIMITS.signInCodeLength) verification.sendRequest(typedCode);
    else verification.clearError();
  }

  if (email === '') return <Redirect href="/welcome" />;
  const isCodeInvalid = hasApiErrorCode(verification.error, 'invalid_code');
  const idleHint = t(isResent ? 'auth.code.resent' : 'auth.code.hint');

  return (
    <AuthScreen
      title={t('auth.code.title')}
      message={t('auth.code.message', { email, minuteCount: LIMITS.signInCodeLifetimeMinutes })}
    >
      <CodeInput code={code} isInvalid={isCodeInvalid} onChange={changeCode} />
      <FieldMessage
        className="px-1"
        error={isCodeInvalid ? t('errors.invalid_code') : undefined}
        hint={verification.isPending ? t('auth.code.checking') : idleHint}
      />
      {!isCodeInvalid && (
        <RequestErrorBanner error={verification.error} onRetry={() => verification.sendRequest(code)} />
      )}
      <RequestErrorBanner error={resend.error} onRetry={() => resend.sendRequest()} />
      {remainingSeconds > 0 ? (
        <Text variant="secondary" tone="muted" className="px-1 tabular-nums">
          {t('auth.code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="surface"
          label={t('auth.code.resend')}
          isLoading={resend.isPending}
          onPress={() => resend.sendRequest()}
        />
      )}
    </AuthScreen>
  );
}
