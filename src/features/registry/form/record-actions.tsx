import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/components/go-back';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { FieldMessage } from '@/components/ui/field-message';
import { useCommand } from '@/components/use-command';
import { deleteRecord } from '@/data/commands/delete-record';
import { isRecordInUse } from '@/data/commands/record-usage';
import { useRecordSelector } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { RegistryRecord, RegistryType } from '../registry-types';
import { useArchiving } from '../use-archiving';

interface RecordActionsProps {
  type: RegistryType;
  record: RegistryRecord;
  onDeleted: () => void;
}

/** Archive, and Delete while nothing refers to the record. The owner's own driver has neither. */
export function RecordActions({ type, record, onDeleted }: RecordActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { driverId } = useAccount().user;
  const { runUndoableCommand } = useCommand();
  const { archiveRecord } = useArchiving(type, record.id);
  const isInUse = useRecordSelector((records) => isRecordInUse(records, type, record.id));
  if (type === 'driver' && record.id === driverId) return null;

  function confirmArchive(): Promise<boolean> {
    if (!('inviteCode' in record)) return Promise.resolve(true);
    return requestConfirmation({
      title: t('registry.driver.archiveTitle', { name: record.name }),
      message: t('registry.driver.archiveMessage'),
      confirmLabel: t('registry.driver.archiveConfirm'),
      isDestructive: true,
    });
  }

  async function handleArchive(): Promise<void> {
    // `goBack` passes the leave guard, which asks about any typed text.
    if ((await confirmArchive()) && archiveRecord()) goBack();
  }

  function handleDelete(): void {
    const message = t(`registry.types.${type}.deleted`);
    if (runUndoableCommand(message, (session) => deleteRecord(session, type, record.id))) onDeleted();
  }

  return (
    <View className="mt-auto gap-2 pt-4">
      <View className="flex-row flex-wrap gap-2">
        {!record.archived && (
          <Button
            variant="surface"
            size="medium"
            className="grow"
            icon={Archive}
            label={t('registry.archive')}
            onPress={() => void handleArchive()}
          />
        )}
        {!isInUse && (
          <Button
            variant="destructive"
            size="medium"
            className="grow"
            icon={Trash}
            label={t('common.delete')}
            onPress={handleDelete}
          />
        )}
      </View>
      {isInUse && !record.archived && (
        <FieldMessage hint={t(`registry.types.${type}.inUse`)} className="px-2 text-center" />
      )}
    </View>
  );
}
