import type { ErrorBoundaryProps } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { StorageFormatError } from '@/data/storage/storage-format';

/** Drawn outside the app's providers, so it uses none of them. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const needsUpdate = error instanceof StorageFormatError;
  const textKey = needsUpdate ? 'common.updateNeeded' : 'common.crash';
  return (
    <View className="flex-1 justify-center bg-background p-5">
      <EmptyState
        icon={needsUpdate ? Download : Wrench}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={{ label: t('common.crash.action'), onPress: retry }}
      />
    </View>
  );
}
