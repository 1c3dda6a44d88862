import { router } from 'expo-router';
import type { DraftKey } from '@/data/assistant/read-draft';

export function openDraftForm({ messageId, draftIndex }: DraftKey): void {
  router.navigate({ pathname: '/entries/new', params: { messageId, draftIndex } });
}

export function openMessagePlan(): void {
  router.navigate({ pathname: '/plan', params: { reason: 'messages' } });
}
