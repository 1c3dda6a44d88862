import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { StatTile, StatTileRow } from '@/components/ui/stat-tile';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import {
  calculateBreakEvenRateCents,
  calculateTruckCostBasis,
  type CostBasis,
  estimateFreight,
  type FreightEstimate,
} from '@/domain/freight-estimate';
import { formatMoney, formatWholeMoney } from '@/domain/money';
import { formatKm, MISSING_VALUE } from '@/domain/numbers';
import { useLanguage } from '@/i18n/use-language';
import { FuelBasisFields, parseFuelBasis, useFuelBasisTexts } from './fuel-basis-fields';
import type { Freight } from './trip-form-values';

interface EstimateFiguresProps {
  estimate: FreightEstimate;
  basis: CostBasis;
  freight: Freight | null;
}

function EstimateFigures({ estimate, basis, freight }: EstimateFiguresProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { costCents, profitCents } = estimate;
  const isLoss = freight !== null && profitCents < 0;
  const profitTone = isLoss ? 'negative' : 'positive';
  const amount = formatMoney(costCents, language);
  const basisFigures = {
    km: formatKm(estimate.km, language),
    costPerKm: formatMoney(estimate.costPerKmCents, language),
  };

  return (
    <>
      <StatTileRow>
        <StatTile label={t('trips.estimate.cost')} value={formatWholeMoney(costCents, language)} />
        <StatTile
          label={t(isLoss ? 'trips.estimate.loss' : 'trips.estimate.profit')}
          value={freight ? formatWholeMoney(profitCents, language) : MISSING_VALUE}
          valueTone={freight ? profitTone : 'muted'}
        />
      </StatTileRow>
      <View className="gap-0.5">
        <Text className="font-medium">
          {freight?.cargoTonnes
            ? t('trips.estimate.breakEvenPerTonne', {
                amount,
                rate: formatMoney(calculateBreakEvenRateCents(costCents, freight.cargoTonnes), language),
              })
            : t('trips.estimate.breakEvenTotal', { amount })}
        </Text>
        <Text variant="secondary" tone="muted">
          {basis.type === 'history'
            ? t('trips.estimate.historyBasis', { ...basisFigures, count: basis.tripCount })
            : t('trips.estimate.fuelBasis', basisFigures)}
        </Text>
      </View>
    </>
  );
}

interface EstimateCardProps {
  truckId: string | null;
  routeKm: number;
  freight: Freight | null;
}

/** Hidden without a truck or a route. It stays mounted meanwhile, so a new destination keeps what was typed here. */
export function EstimateCard({ truckId, routeKm, freight }: EstimateCardProps): ReactElement | null {
  const { t } = useTranslation();
  const trips = useRecords('trip');
  const { records } = useUserSession();
  const [includesEmptyReturn, setIncludesEmptyReturn] = useState(false);
  const [fuelTexts, setFuelTexts] = useFuelBasisTexts();
  const historyBasis = useMemo(
    () => (truckId === null ? null : calculateTruckCostBasis(truckId, trips, (id) => records.listTripEntries(id))),
    [truckId, trips, records],
  );
  if (truckId === null || routeKm === 0) return null;

  const basis = historyBasis ?? parseFuelBasis(fuelTexts);
  const freightCents = freight?.freightCents ?? 0;
  const estimate = basis && estimateFreight({ freightCents, routeKm, includesEmptyReturn, basis });
  const isLoss = estimate !== null && estimate.profitCents < 0;
  // Diesel alone cannot show that a freight is profitable.
  const gainVerdict = historyBasis ? 'profitable' : 'coversFuel';

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {t('trips.estimate.title')}
        </Text>
        {estimate && freight && (
          <Badge
            label={t(isLoss ? 'trips.estimate.unprofitable' : `trips.estimate.${gainVerdict}`)}
            tone={isLoss ? 'negative' : 'positive'}
          />
        )}
      </View>
      {!historyBasis && <FuelBasisFields texts={fuelTexts} onChange={setFuelTexts} />}
      {basis && estimate && (
        <>
          <EstimateFigures estimate={estimate} basis={basis} freight={freight} />
          <View className="-mb-3">
            <Divider />
            <SwitchRow
              label={t('trips.estimate.emptyReturn')}
              value={includesEmptyReturn}
              onChange={setIncludesEmptyReturn}
            />
          </View>
        </>
      )}
    </Card>
  );
}
