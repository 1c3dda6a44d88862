import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePdfViewer } from '@/components/media/use-pdf-viewer';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { UserBubble } from './bubble-frames';
import { useMessageFile } from './use-message-file';

export function PdfBubble({ fileId, fileName }: { fileId: string; fileName: string }): ReactElement {
  const { t } = useTranslation();
  const viewPdf = usePdfViewer();
  const { uri, isRemoved } = useMessageFile(fileId);

  return (
    <UserBubble>
      <PressableScale
        aria-label={t('assistant.message.openPdf', { name: fileName })}
        disabled={isRemoved}
        className="flex-row items-center gap-3 py-3 pr-5 pl-4"
        onPress={() => uri && viewPdf(uri)}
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
