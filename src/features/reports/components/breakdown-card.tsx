import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '@/components/money-text';
import { RouteTitle } from '@/components/route-title';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { FuelEconomy } from '@/domain/fuel-economy';
import { formatMoney } from '@/domain/money';
import { formatKm, formatPercent } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import type { BreakdownRow } from '@/domain/trip-reports';
import { useLanguage } from '@/i18n/use-language';
import { openReportTrips, type ReportDimension } from '../report-trips-route';
import { useGroupName } from '../use-group-name';
import { FuelEconomyBadge } from './fuel-economy-badge';
import { ProfitBar } from './profit-bar';

interface BreakdownCardProps {
  period: Period;
  dimension: ReportDimension;
  row: BreakdownRow;
  fuelEconomy?: FuelEconomy | null;
}

export function BreakdownCard({ period, dimension, row, fuelEconomy }: BreakdownCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { trips, km, costPerKmCents, profitCents, revenueCents, expenseCents } = row;
  // The share of the billing that was left over or, for a loss, the share of the expenses that it did not cover.
  const fraction = Math.abs(profitCents) / Math.max(revenueCents, expenseCents, 1);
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
        <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
          {dimension === 'route' && trips[0] ? (
            <RouteTitle trip={trips[0]} />
          ) : (
            <Text variant="heading" numberOfLines={2} className="min-w-40 flex-1">
              {name}
            </Text>
          )}
          {fuelEconomy && <FuelEconomyBadge fuelEconomy={fuelEconomy} />}
        </View>
        <Text variant="secondary" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <ProfitBar fraction={fraction} color={profitCents < 0 ? 'negative' : 'accent'} />
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <Text variant="secondary" tone="muted" className="min-w-28 flex-1">
          {profitCents > 0
            ? t('reports.margin', { percent: formatPercent(fraction, language), billing })
            : t('reports.billed', { billing })}
        </Text>
        <MoneyText cents={profitCents} meaning="result" />
      </View>
    </Card>
  );
}
