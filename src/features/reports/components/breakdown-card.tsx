import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { RouteTitle } from '@/components/route-title';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import { formatKm, formatPercent } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import type { BreakdownRow } from '@/domain/trip-reports';
import { useLanguage } from '@/i18n/use-language';
import { openReportTrips, type ReportDimension } from '../report-trips-route';
import { useGroupName } from '../use-group-name';
import { ProfitBar } from './profit-bar';

interface BreakdownCardProps {
  period: Period;
  dimension: ReportDimension;
  row: BreakdownRow;
  /** The size of the largest profit or loss in the list, whose bar has the full width. */
  maxCents: number;
  badge?: ReactNode;
}

export function BreakdownCard({ period, dimension, row, maxCents, badge }: BreakdownCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { trips, km, costPerKmCents, profitCents, revenueCents } = row;
  const name = useGroupName(dimension, trips[0]);
  const details = [
    t('reports.tripCount', { count: trips.length }),
    km > 0 && formatKm(km, language),
    costPerKmCents && t('common.perKm', { amount: formatMoney(costPerKmCents, language) }),
  ];
  const billing = formatMoney(revenueCents, language);

  return (
    <Card
      testID="breakdown-card"
      className="mb-3 gap-3"
      onPress={() => openReportTrips(period, { dimension, key: row.key })}
    >
      <View className="gap-0.5">
        <View className="flex-row items-start gap-2">
          {dimension === 'route' && trips[0] ? (
            <RouteTitle trip={trips[0]} />
          ) : (
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {name}
            </Text>
          )}
          {badge}
        </View>
        <Text variant="secondary" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ProfitBar fraction={Math.abs(profitCents) / maxCents} color={profitCents < 0 ? 'negative' : 'accent'} />
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="secondary" tone="muted">
          {profitCents > 0
            ? t('reports.margin', { percent: formatPercent(profitCents / revenueCents, language), billing })
            : t('reports.billed', { billing })}
        </Text>
        <MoneyText cents={profitCents} meaning="result" className="grow text-right" />
      </View>
    </Card>
  );
}
