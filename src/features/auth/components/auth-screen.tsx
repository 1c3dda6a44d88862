import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { BrandMark } from './brand-mark';

interface AuthScreenProps {
  title: string;
  message: string;
  /** Replaces the back button, on a step that has no screen behind it. */
  exitAction?: { label: string; onPress: () => void };
  footer?: ReactNode;
  children: ReactNode;
}

function goBackToWelcome(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/welcome');
}

export function AuthScreen({ title, message, exitAction, footer, children }: AuthScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <View className="flex-row items-center justify-between">
      {!exitAction && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBackToWelcome} />}
      <BrandMark />
      {exitAction && <Button variant="surface" size="medium" {...exitAction} />}
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <View className="gap-1 py-2">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
