import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useSessionController } from '@/data/hooks/use-session';
import { AuthScreen } from './auth-screen';

interface OnboardingStepProps {
  title: string;
  message: string;
  errorBanner: ReactNode;
  submitButton: { label: string; isLoading: boolean; onPress: () => void };
  onSkip?: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  errorBanner,
  submitButton,
  onSkip,
  children,
  ...texts
}: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  return (
    <AuthScreen
      {...texts}
      exitAction={{ label: t('auth.switchAccount'), onPress: () => void controller.signOut() }}
      footer={
        <>
          {errorBanner}
          <Button {...submitButton} />
        </>
      }
    >
      {children}
      {onSkip && <Button variant="plain" size="medium" label={t('auth.skip')} onPress={onSkip} />}
    </AuthScreen>
  );
}
