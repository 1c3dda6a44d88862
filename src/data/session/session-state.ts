import { LIMITS } from '@/api/generated/limits';
import type { Account } from '@/domain/records';
import type { SignOutReason } from './user-session';

export type SessionState =
  | { status: 'loading' }
  /** `reason` is null when the user signed out, or never signed in. */
  | { status: 'signedOut'; reason: SignOutReason | null }
  /** Authenticated, but still on the auth screens, until the step's value is given or skipped. */
  | { status: 'onboarding'; step: 'invite' | 'name' | 'password' }
  | { status: 'signedIn' };

/** What the phone remembers between launches, beside the token. */
export interface StoredSession {
  account: Account;
  hasInvite: boolean;
  /** After a sign-in by one-time code, until a password is set or skipped. */
  offersPassword?: boolean;
}

export function getSessionState({ account: { user }, hasInvite, offersPassword }: StoredSession): SessionState {
  if (hasInvite && user.role === 'owner') return { status: 'onboarding', step: 'invite' };
  if (user.name === '') return { status: 'onboarding', step: 'name' };
  return offersPassword ? { status: 'onboarding', step: 'password' } : { status: 'signedIn' };
}

/** Stands in when the connection drops between signing in and `GET /account`, until the first sync. */
export function createProvisionalAccount(user: Account['user']): Account {
  return {
    user,
    ownerName: user.role === 'owner' ? user.name : '',
    entitlement: { pro: false, expiresAt: null },
    limits: {
      truckCount: LIMITS.freeTruckCount,
      driverCount: LIMITS.freeDriverCount,
      assistantMessageCount: LIMITS.freeAssistantMessageCount,
    },
    assistantUsage: { messageCount: 0 },
  };
}
