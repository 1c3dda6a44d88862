import { useState } from 'react';
import { useUserSession } from '@/data/hooks/use-session';
import type { Transfer } from './transfer-sheet';

export interface TransferTarget<Existing> {
  /** New on every opening, also of the same record. */
  key: string;
  /** Fixed when the sheet opens, so that a double tap on Save writes one record. */
  id: string;
  /** The record as it was when the sheet opened; undefined for a new one. */
  existing: Existing | undefined;
  initialTransfer: Transfer;
}

interface TransferEditor<Existing> {
  isOpen: boolean;
  /** Kept after `closeEditor`, so that the sheet has its content while it closes. */
  target: TransferTarget<Existing> | null;
  openEditor(existing?: Existing): void;
  closeEditor(): void;
}

/** The state of a sheet that adds or edits a payment or a cash advance. */
export function useTransferEditor<Existing extends Transfer & { id: string }>(): TransferEditor<Existing> {
  const session = useUserSession();
  const [isOpen, setIsOpen] = useState(false);
  const [target, setTarget] = useState<TransferTarget<Existing> | null>(null);

  function openEditor(existing?: Existing): void {
    const initialTransfer = existing ?? { amountCents: 0, paidAt: session.clock.getTimestamp(), note: '' };
    const key = session.createId();
    setTarget({ key, id: existing?.id ?? key, existing, initialTransfer });
    setIsOpen(true);
  }

  return { isOpen, target, openEditor, closeEditor: () => setIsOpen(false) };
}
