import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatPercent } from '@/domain/numbers';
import type { Driver } from '@/domain/records';
import { getCommissionFraction } from '@/domain/settlements';
import { useLanguage } from '@/i18n/use-language';

interface SettlementTitleProps {
  driver: Driver;
  /** The driver's current commission by default. */
  subtitle?: string;
  trailing?: ReactNode;
}

export function SettlementTitle({ driver, subtitle, trailing }: SettlementTitleProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const fraction = getCommissionFraction(driver);
  const rateText = t(`settlements.rate.${fraction > 0 ? driver.commissionBase : 'none'}`, {
    rate: formatPercent(fraction, language, 2),
  });
  return (
    <View className="min-h-12 flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="min-w-28 flex-1">
        <Text variant="heading" numberOfLines={2}>
          {driver.name}
        </Text>
        <Text variant="secondary" tone="muted">
          {subtitle ?? rateText}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
