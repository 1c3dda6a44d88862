import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/domain/records';
import type { SessionController } from '../session/session-controller';
import type { SessionState } from '../session/session-state';
import type { UserSession } from '../session/user-session';

export const SessionControllerContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = useContext(SessionControllerContext);
  if (!controller) throw new Error('useSessionController must be called inside SessionControllerContext');
  return controller;
}

export function useSessionState(): SessionState {
  return useStore(useSessionController().snapshotStore, ({ state }) => state);
}

/** For screens behind the sign-in guard. */
export function useUserSession(): UserSession {
  const session = useStore(useSessionController().snapshotStore, (snapshot) => snapshot.session);
  if (!session) throw new Error('useUserSession must be called after a user has signed in');
  return session;
}

export function useAccount(): Account {
  return useStore(useUserSession().accountStore);
}
