import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';

/** Drawn outside the app's providers, so it uses none of them. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background p-5">
      <EmptyState
        icon={Wrench}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: retry }}
      />
    </View>
  );
}
