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

/** As `readDraft`. The object is new on every render. */
export function useDraft(key: DraftKey): DraftView | undefined {
  const session = useUserSession();
  useStore(getMessageStore(session).itemsStore, (messagesById) => messagesById.get(key.messageId));
  useStore(session.records.revisionStore);
  return readDraft(session, key);
}

export function useIsLastConfirmedDraft({ messageId, draftIndex }: DraftKey): boolean {
  return useStore(getMessageStore(useUserSession()).itemsStore, (messagesById) => {
    const closedAtMs = messagesById.get(messageId)?.drafts[draftIndex]?.closedAtMs ?? Infinity;
    return [...messagesById.values()].every(({ drafts }) =>
      drafts.every((draft) => draft.status !== 'confirmed' || (draft.closedAtMs ?? 0) <= closedAtMs),
    );
  });
}
