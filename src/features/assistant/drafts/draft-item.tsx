import type { ReactElement } from 'react';
import { Entrance } from '@/components/ui/entrance';
import type { DraftKey } from '@/data/assistant/read-draft';
import { useDraft, useIsLastConfirmedDraft } from '@/data/assistant/use-messages';
import { ClosedDraftCard } from './closed-draft-card';
import { DraftCard } from './draft-card';
import { SavedEntryCard, SavedPaymentCard } from './saved-cards';
import { UndoButton } from './undo-button';

export function DraftItem(draftKey: DraftKey): ReactElement | null {
  const view = useDraft(draftKey);
  // The figures are the trip's current ones, so older cards would only repeat them.
  const showsFigures = useIsLastConfirmedDraft(draftKey);
  if (!view) return null;
  const { draft, state, entry, payment, receipt } = view;
  const undoButton = <UndoButton draftKey={draftKey} closedAtMs={draft.closedAtMs} />;

  function renderCard(): ReactElement {
    if (entry) return <SavedEntryCard entry={entry} showsFigures={showsFigures} undoButton={undoButton} />;
    if (payment) return <SavedPaymentCard payment={payment} showsFigures={showsFigures} undoButton={undoButton} />;
    if (state === 'open') return <DraftCard draftKey={draftKey} draft={draft} hasReceipt={receipt !== null} />;
    return <ClosedDraftCard draft={draft} isDeleted={state === 'deleted'} undoButton={undoButton} />;
  }

  return <Entrance key={state}>{renderCard()}</Entrance>;
}
