import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useUserSession } from '../hooks/use-session';
import type { UserSession } from '../session/user-session';
import { type RemoteFile, resolveFileUri } from './media-files';
import { getMediaStore } from './media-store';
import { countUnsentReceipts, listEntryReceipts, type Receipt } from './receipts';

/** Re-renders when the count changes, after a write to the records or to the queue. */
function useReceiptCount(countReceipts: (session: UserSession) => number): number {
  const session = useUserSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = [session.records.revisionStore, getMediaStore(session).queuedReceipts.itemsStore];
      const unsubscribers = stores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => countReceipts(session));
}

export function useEntryReceiptCount(entryId: string): number {
  return useReceiptCount((session) => listEntryReceipts(session, entryId).length);
}

export function useHasUnsentReceipt(entryId: string): boolean {
  const isUnsent = ({ uploadState }: Receipt): boolean => uploadState !== 'uploaded';
  return useReceiptCount((session) => listEntryReceipts(session, entryId).filter(isUnsent).length) > 0;
}

/** For the sign-out warning, beside the sync status's `pendingCount`. */
export function useUnsentReceiptCount(): number {
  return useReceiptCount(countUnsentReceipts);
}

/** The array is new on every render. */
export function useEntryReceipts(entryId: string): Receipt[] {
  const session = useUserSession();
  const { files, queuedReceipts } = getMediaStore(session);
  useStore(session.records.revisionStore);
  useStore(files.itemsStore);
  useStore(queuedReceipts.itemsStore);
  return listEntryReceipts(session, entryId);
}

/** `data` is the local URI of a file id, or of a server's file, which is downloaded the first time. */
export function useFileUri(source: string | RemoteFile): UseQueryResult<string> {
  const session = useUserSession();
  return useQuery({
    queryKey: ['fileUri', typeof source === 'string' ? source : source.storageKey],
    queryFn: () => resolveFileUri(session, source),
  });
}
