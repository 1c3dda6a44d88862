import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { showSnackbar } from '@/components/ui/snackbar';
import { Text } from '@/components/ui/text';
import { useServices } from '@/services/services';
import { UserBubble } from './bubble-frames';
import { useMessageFile } from './use-message-file';

export function PdfBubble({ fileId, fileName }: { fileId: string; fileName: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { uri, isRemoved } = useMessageFile(fileId);

  function openPdf(): void {
    if (uri) sharing.openPdf(uri).catch(() => showSnackbar({ message: t('assistant.message.openFailed') }));
  }

  return (
    <UserBubble>
      <PressableScale
        aria-label={t('assistant.message.openPdf', { name: fileName })}
        disabled={isRemoved}
        className="flex-row items-center gap-3 py-3 pr-5 pl-4"
        onPress={openPdf}
      >
        <Icon icon={FileText} color="onAccent" size={28} />
        <View className="shrink">
          <Text variant="label" tone="onAccent" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="secondary" tone="onAccent">
            {isRemoved ? t('assistant.message.fileRemoved') : 'PDF'}
          </Text>
        </View>
      </PressableScale>
    </UserBubble>
  );
}
