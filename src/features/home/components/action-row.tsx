import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeakExpenseButton } from '@/components/assistant/speak-expense-button';
import { useSendReceiptPhoto } from '@/components/assistant/use-send-message';
import { IconButton } from '@/components/ui/icon-button';
import { useIsSmallScreen } from '../use-is-small-screen';

export function ActionRow(): ReactElement {
  const { t } = useTranslation();
  const sendReceiptPhoto = useSendReceiptPhoto();
  const size = useIsSmallScreen() ? 'medium' : 'large';
  return (
    <View className="z-20 flex-row items-center gap-1.5">
      <SpeakExpenseButton size={size} />
      <IconButton size={size} icon={Camera} label={t('home.actions.photo')} onPress={() => void sendReceiptPhoto()} />
      <IconButton size={size} icon={Plus} label={t('home.actions.add')} onPress={() => router.push('/entries/new')} />
    </View>
  );
}
