import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@/api/generated/limits';
import { Card, DividedRows } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/data/hooks/use-session';
import type { portuguese } from '@/translations/portuguese';

interface FeatureRowProps {
  feature: keyof typeof portuguese.plan.comparison.features;
  /** The free tier's limit, or whether it has the feature. The paid tier has everything, without limits. */
  free: number | boolean;
}

function FeatureRow({ feature, free }: FeatureRowProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`plan.comparison.features.${feature}`);
  const isLimit = typeof free === 'number';
  const freeText = isLimit ? String(free) : t(free ? 'plan.comparison.included' : 'plan.comparison.excluded');
  const proText = t(isLimit ? 'plan.comparison.unlimited' : 'plan.comparison.included');
  return (
    <View
      accessible
      aria-label={t('plan.comparison.rowLabel', { feature: name, free: freeText, pro: proText })}
      className="min-h-10 flex-row items-center py-1.5"
    >
      <Text variant="secondary" className="flex-1 pr-1 font-medium">
        {name}
      </Text>
      <View className="mr-1.5 w-12 items-center">
        {isLimit ? <Text tone="muted">{freeText}</Text> : <Icon icon={free ? Check : Minus} color="muted" size={18} />}
      </View>
      <View className="w-20 items-center">
        {isLimit ? (
          <Text variant="secondary" tone="accent" numberOfLines={1} adjustsFontSizeToFit className="font-semibold">
            {proText}
          </Text>
        ) : (
          <Icon icon={Check} color="accent" size={20} />
        )}
      </View>
    </View>
  );
}

export function TierComparison(): ReactElement {
  const { t } = useTranslation();
  // A paid account has no limits to read, so its free column shows those that the app was built with.
  const { limits } = useAccount();
  return (
    <Card className="py-2 pr-2 pl-4">
      <View className="absolute inset-y-2 right-2 w-20 rounded-tile bg-accent-tint" />
      <View className="min-h-11 flex-row items-center">
        <Text role="heading" variant="label" className="flex-1">
          {t('plan.comparison.title')}
        </Text>
        <Text variant="label" tone="muted" numberOfLines={1} adjustsFontSizeToFit className="mr-1.5 w-12 text-center">
          {t('plan.free')}
        </Text>
        <Text variant="label" tone="accent" className="w-20 text-center">
          {t('plan.pro')}
        </Text>
      </View>
      <DividedRows>
        <FeatureRow feature="trucks" free={limits.truckCount ?? LIMITS.freeTruckCount} />
        <FeatureRow feature="drivers" free={limits.driverCount ?? LIMITS.freeDriverCount} />
        <FeatureRow feature="messages" free={limits.assistantMessageCount ?? LIMITS.freeAssistantMessageCount} />
        <FeatureRow feature="totals" free />
        <FeatureRow feature="reports" free={false} />
        <FeatureRow feature="export" free={false} />
        <FeatureRow feature="driverTools" free={false} />
        <FeatureRow feature="licence" free={false} />
      </DividedRows>
    </Card>
  );
}
