import { useStore } from 'zustand';
import { useUserSession } from '@/data/hooks/use-session';
import { getMediaStore } from '@/data/media/media-store';
import { useFileUri } from '@/data/media/use-media';

/** A message outlives its file, which is deleted once no draft or entry needs it. */
export function useMessageFile(fileId: string): { uri: string | undefined; isRemoved: boolean } {
  const isStored = useStore(getMediaStore(useUserSession()).files.itemsStore, (files) => files.has(fileId));
  const { data: uri, isError } = useFileUri(fileId);
  return isStored && !isError ? { uri, isRemoved: false } : { uri: undefined, isRemoved: true };
}
