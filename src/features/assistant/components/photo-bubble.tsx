import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { viewPhoto } from '@/components/media/view-photo';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { UserBubble } from './bubble-frames';
import { useMessageFile } from './use-message-file';

export function PhotoBubble({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const { uri, isRemoved } = useMessageFile(fileId);
  if (isRemoved) {
    return (
      <UserBubble className="flex-row items-center gap-2 px-4 py-3">
        <Icon icon={ImageOff} color="onAccent" size={20} />
        <Text tone="onAccent">{t('assistant.message.photo')}</Text>
      </UserBubble>
    );
  }
  return (
    <UserBubble className="p-1">
      <PressableScale aria-label={t('assistant.message.photo')} onPress={() => uri && viewPhoto(uri)}>
        <View className="h-44 w-40 overflow-hidden rounded-[18px] rounded-br-xs bg-inset">
          {uri && (
            <Image source={uri} cachePolicy="none" contentFit="cover" contentPosition="top" style={{ flex: 1 }} />
          )}
        </View>
      </PressableScale>
    </UserBubble>
  );
}
