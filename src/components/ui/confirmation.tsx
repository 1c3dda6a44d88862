import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Kept after the answer, so that the sheet has its text while it closes. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

const useConfirmationStore = create<ConfirmationState>(() => ({ confirmation: null, resolve: null }));

function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}

/** Resolves to false when the user cancels or dismisses the sheet. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation, resolve }));
}

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation, resolve } = useConfirmationStore();
  if (!confirmation) return null;
  return (
    <Sheet isOpen={resolve !== null} onClose={() => answerConfirmation(false)} title={confirmation.title}>
      <Text tone="muted" className="pb-2">
        {confirmation.message}
      </Text>
      <Button
        variant={confirmation.isDestructive ? 'destructive' : 'primary'}
        label={confirmation.confirmLabel}
        onPress={() => answerConfirmation(true)}
      />
      <Button
        variant="inset"
        label={confirmation.cancelLabel ?? t('common.cancel')}
        onPress={() => answerConfirmation(false)}
      />
    </Sheet>
  );
}
