import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '@/components/ui/snackbar';
import { useCommand } from '@/components/use-command';
import { updateRecord } from '@/data/commands/save-record';
import { useUserSession } from '@/data/hooks/use-session';
import { getUpgradePath, type RegistryType } from './registry-types';

interface Archiving {
  /** Returns false when the write failed, which the user has been told. */
  archiveRecord(): boolean;
  /** Opens the Plan screen instead when the plan has no room for the record. */
  unarchiveRecord(): void;
}

export function useArchiving(type: RegistryType, id: string): Archiving {
  const { t } = useTranslation();
  const session = useUserSession();
  const { runCommand, runUndoableCommand } = useCommand();

  function unarchiveRecord(): void {
    const upgradePath = getUpgradePath(session, type);
    if (upgradePath) return router.push(upgradePath);
    const result = runCommand(() => updateRecord(session, type, id, { archived: false }));
    if (result) showSnackbar({ message: t(`registry.types.${type}.unarchived`) });
  }

  function archiveRecord(): boolean {
    const result = runUndoableCommand(t(`registry.types.${type}.archived`), () => {
      updateRecord(session, type, id, { archived: true });
      // The server applies the plan's limit to an undone archive too.
      return { undo: unarchiveRecord };
    });
    return result !== undefined;
  }

  return { archiveRecord, unarchiveRecord };
}
