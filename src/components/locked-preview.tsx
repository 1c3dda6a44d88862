import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from './ui/badge';
import { Button } from './ui/button';
import { Card } from './ui/card';
import { Text } from './ui/text';

interface LockedPreviewProps {
  title: string;
  message: string;
  /** A glimpse of the paid feature: dimmed, and out of reach of touch and screen readers. */
  children: ReactNode;
}

export function LockedPreview({ title, message, children }: LockedPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card className="gap-2">
        <View className="flex-row">
          <Badge icon={Lock} label={t('common.locked.badge')} tone="accent" />
        </View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
        <Button className="mt-2" label={t('common.locked.action')} onPress={() => router.push('/plan')} />
      </Card>
      <View aria-hidden className="gap-3 opacity-50" style={{ pointerEvents: 'none' }}>
        {children}
      </View>
    </>
  );
}
