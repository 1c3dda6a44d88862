import type { ReactElement } from 'react';
import { useSessionState } from '@/data/hooks/use-session';
import { InviteStep } from './components/invite-step';
import { NameStep } from './components/name-step';
import { PasswordStep } from './components/password-step';

const STEPS = { invite: InviteStep, name: NameStep, password: PasswordStep };

/** The session names the step, so the app reopens on it after a kill. */
export function OnboardingScreen(): ReactElement | null {
  const state = useSessionState();
  if (state.status !== 'onboarding') return null;
  const Step = STEPS[state.step];
  return <Step />;
}
