import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/hooks/use-session';

/** Shows nothing on a tier without a limit. */
export function MessageUsageCard(): ReactElement | null {
  const { t } = useTranslation();
  const { limits, assistantUsage } = useAccount();
  const limit = limits.assistantMessageCount;
  if (limit === null) return null;
  const used = Math.min(assistantUsage.messageCount, limit);
  return (
    <Card className="gap-2.5 px-4">
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1 font-medium">
          {t('plan.usage.title')}
        </Text>
        <Text variant="label">{t('plan.usage.value', { used, limit })}</Text>
      </View>
      <ProgressBar
        fraction={used / limit}
        color={used === limit ? 'warning' : 'accent'}
        label={t('plan.usage.title')}
      />
    </Card>
  );
}
