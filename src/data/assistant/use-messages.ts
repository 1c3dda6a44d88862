import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../hooks/use-session';
import { type AssistantMessage, getMessageStore, sortMessagesOldestFirst } from './message-store';
import { type DraftKey, type DraftView, readDraft } from './read-draft';

/** Oldest first. */
export function useMessages(): AssistantMessage[] {
  const messagesById = useStore(getMessageStore(useUserSession()).itemsStore);
  return useMemo(() => sortMessagesOldestFirst(messagesById.values()), [messagesById]);
}

/** For the sign-out warning: the messages that are queued or failed. */
export function useUnsentMessageCount(): number {
  return useMessages().filter(({ status }) => status !== 'done').length;
}

/** As `readDraft`; undefined also without a `key`. The object is new on every render. */
export function useDraft(key: DraftKey | undefined): DraftView | undefined {
  const session = useUserSession();
  useStore(getMessageStore(session).itemsStore, (messagesById) => key && messagesById.get(key.messageId));
  useStore(session.records.revisionStore);
  return key && readDraft(session, key);
}
