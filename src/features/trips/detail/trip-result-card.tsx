import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCategoryAppearance } from '@/components/category-appearance';
import { HeroAmount } from '@/components/hero-amount';
import { MoneyText } from '@/components/money-text';
import { formatTripDistance } from '@/components/trips/trip-progress';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { useTripEntries, useTripTotals } from '@/data/hooks/use-entries';
import { useTripPayments } from '@/data/hooks/use-records';
import { calculateTripFuelEconomy } from '@/domain/fuel-economy';
import { formatCostPerKm, formatWholeMoney } from '@/domain/money';
import { formatKmPerLiter } from '@/domain/numbers';
import { calculateTripBalance } from '@/domain/payments';
import type { Trip } from '@/domain/records';
import { calculateCostPerKmCents } from '@/domain/trip-totals';
import { useLanguage } from '@/i18n/use-language';
import { listTotalRows, type TotalRow } from './total-rows';

function TotalRows({ rows }: { rows: TotalRow[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <View className="gap-2.5">
      {rows.map(({ kind, categoryId, signedCents }) => (
        <View key={kind} accessible testID={`trip-total-${kind}`} className="flex-row items-center gap-3">
          <Icon {...getCategoryAppearance(categoryId)} size={18} />
          <Text className="flex-1">{t(`trips.detail.totals.${kind}`)}</Text>
          <MoneyText cents={signedCents} meaning="flow" {...(signedCents === 0 && { tone: 'muted' })} />
        </View>
      ))}
    </View>
  );
}

/** The freight is booked at Start, so a planned trip has no profit yet. */
export function PlannedTripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const totals = useTripTotals(trip);
  const freightPerKmCents = calculateCostPerKmCents(trip.freightCents, totals.km);
  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" tone="muted">
          {t('trips.detail.agreedFreight')}
        </Text>
        <HeroAmount testID="trip-freight" cents={trip.freightCents} />
      </View>
      <StatTileRow>
        <StatTile label={t('trips.fields.distance')} value={formatTripDistance(t, trip, language)} />
        <StatTile label={t('trips.detail.freightPerKm')} value={formatCostPerKm(freightPerKmCents, language)} />
      </StatTileRow>
      <TotalRows rows={listTotalRows(totals).filter(({ signedCents }) => signedCents !== 0)} />
    </Card>
  );
}

export function TripResultCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const totals = useTripTotals(trip);
  const fuelEconomy = calculateTripFuelEconomy(trip, useTripEntries(trip.id));
  const { outstandingCents } = calculateTripBalance(trip, useTripPayments(trip.id));
  const result = totals.profitCents < 0 ? 'loss' : 'profit';

  return (
    <Card className="gap-3">
      <View>
        <Text variant="secondary" tone="muted">
          {t(trip.status === 'active' ? `trips.detail.${result}SoFar` : `common.${result}`)}
        </Text>
        <HeroAmount testID="trip-profit" cents={totals.profitCents} />
      </View>
      <StatTileRow>
        <StatTile label={t('trips.detail.costPerKm')} value={formatCostPerKm(totals.costPerKmCents, language)} />
        <StatTile
          label={t(fuelEconomy?.isApproximate ? 'trips.detail.approximateFuelEconomy' : 'trips.detail.fuelEconomy')}
          value={formatKmPerLiter(fuelEconomy?.kmPerLiter ?? null, language)}
        />
        <StatTile label={t('trips.detail.outstanding')} value={formatWholeMoney(outstandingCents, language)} />
      </StatTileRow>
      <TotalRows rows={listTotalRows(totals)} />
    </Card>
  );
}
