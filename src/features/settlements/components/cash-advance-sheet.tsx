import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Transfer, TransferSheet } from '@/components/payments/transfer-sheet';
import type { TransferTarget } from '@/components/payments/use-transfer-editor';
import { useCommand } from '@/components/use-command';
import { deleteRecord } from '@/data/commands/delete-record';
import { saveRecord, updateRecord } from '@/data/commands/save-record';
import type { CashAdvance } from '@/domain/records';

interface CashAdvanceSheetProps {
  driverId: string;
  target: TransferTarget<CashAdvance>;
  isOpen: boolean;
  onClose: () => void;
}

export function CashAdvanceSheet({ driverId, target, isOpen, onClose }: CashAdvanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { runUndoableCommand } = useCommand();
  const { id, existing, initialTransfer } = target;

  function saveCashAdvance(transfer: Transfer, changes: Partial<Transfer>): void {
    const result = runUndoableCommand(t('settlements.cashAdvance.saved'), (session) =>
      existing
        ? updateRecord(session, 'cashAdvance', id, changes)
        : saveRecord(session, 'cashAdvance', { ...transfer, id, driverId }),
    );
    if (result) onClose();
  }

  function deleteCashAdvance(): void {
    const result = runUndoableCommand(t('settlements.cashAdvance.deleted'), (session) =>
      deleteRecord(session, 'cashAdvance', id),
    );
    if (result) onClose();
  }

  return (
    <TransferSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`settlements.cashAdvance.${existing ? 'edit' : 'add'}`)}
      initialTransfer={initialTransfer}
      onSave={saveCashAdvance}
      onDelete={existing && deleteCashAdvance}
    />
  );
}
