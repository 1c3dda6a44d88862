import type { MessageDraft } from '@/data/assistant/message-store';

export interface DraftFieldProps {
  draft: MessageDraft;
  /** Stores the change in the draft, which stays unconfirmed. */
  onEdit: (edits: Partial<MessageDraft>) => void;
}
