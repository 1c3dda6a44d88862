import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError } from '@/api/api-error';
import { LIMITS } from '@/api/generated/limits';
import { describeError } from '@/components/describe-error';
import { useFieldContext } from '@/components/form/form-context';
import { capturePhoto } from '@/components/media/capture-photo';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { useUserSession } from '@/data/hooks/use-session';
import { checkFileSize, discardOriginal } from '@/data/media/media-files';
import type { ReceiptChanges } from '@/data/media/receipt-changes';
import type { Receipt } from '@/data/media/receipts';
import { useEntryReceipts } from '@/data/media/use-media';
import type { TemporaryFile } from '@/services/file-storage';
import { useServices } from '@/services/services';
import { PickedFileRow, ReceiptRow } from './receipt-row';

interface ReceiptsFieldProps {
  entryId: string;
  /** The file that confirming an assistant's draft will attach. */
  draftReceipt: Receipt | undefined;
}

export function ReceiptsField({ entryId, draftReceipt }: ReceiptsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const session = useUserSession();
  const pickedFilesRef = useRef<TemporaryFile[]>([]);
  const field = useFieldContext<ReceiptChanges>();
  const { addedFiles, removedIds } = field.state.value;
  const savedReceipts = useEntryReceipts(entryId);
  const receipts = (draftReceipt ? [draftReceipt] : savedReceipts).filter(({ id }) => !removedIds.includes(id));
  const count = receipts.length + addedFiles.length;
  const sources = [
    { icon: Camera, label: t('entries.receipts.camera'), pickFile: () => capturePhoto('receipt') },
    { icon: Images, label: t('entries.receipts.gallery'), pickFile: () => mediaPicker.pickPhoto() },
    { icon: FileText, label: 'PDF', pickFile: () => mediaPicker.pickPdf() },
  ];

  // Save copies the files that it attaches, so no original is needed once the form has closed.
  useEffect(() => {
    const pickedFiles = pickedFilesRef.current;
    return () => pickedFiles.forEach((file) => void discardOriginal(session, file));
  }, [session]);

  async function addFile(pickFile: () => Promise<TemporaryFile | null>): Promise<void> {
    if (count >= LIMITS.maxAttachmentsPerEntry) return showSnackbar({ message: t('errors.too_many_receipts') });
    try {
      const file = await pickFile();
      if (!file) return;
      pickedFilesRef.current.push(file);
      checkFileSize(file);
      field.handleChange((changes) => ({ ...changes, addedFiles: [...changes.addedFiles, file] }));
    } catch (error) {
      showSnackbar({ message: error instanceof ApiError ? describeError(t, error) : t('entries.receipts.openFailed') });
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between px-1 pt-1">
        <Text role="heading" variant="label">
          {t('entries.receipts.title')}
        </Text>
        <Text variant="secondary" tone="muted">
          {t('entries.receipts.counter', { used: count, max: LIMITS.maxAttachmentsPerEntry })}
        </Text>
      </View>
      {count > 0 && (
        <ListCard>
          {receipts.map((receipt) => (
            <ReceiptRow
              key={receipt.id}
              receipt={receipt}
              isUnsaved={receipt === draftReceipt}
              onRemove={() => field.handleChange({ addedFiles, removedIds: [...removedIds, receipt.id] })}
            />
          ))}
          {addedFiles.map((file, index) => (
            <PickedFileRow
              key={`${index}/${file.uri}`}
              file={file}
              onRemove={() =>
                field.handleChange({
                  addedFiles: addedFiles.filter((_file, otherIndex) => otherIndex !== index),
                  removedIds,
                })
              }
            />
          ))}
        </ListCard>
      )}
      <View className="flex-row flex-wrap gap-2">
        {sources.map(({ icon, label, pickFile }) => (
          <Button
            key={label}
            variant="surface"
            size="medium"
            className="grow px-2"
            icon={icon}
            label={label}
            onPress={() => addFile(pickFile)}
          />
        ))}
      </View>
    </View>
  );
}
