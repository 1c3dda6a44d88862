import Fuel from 'lucide-react-native/icons/fuel';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { useRecords } from '@/data/hooks/use-records';
import { calculateTruckFuelEconomy } from '@/domain/fuel-economy';
import { formatKmPerLiter } from '@/domain/numbers';
import type { Period } from '@/domain/periods';
import type { Entry } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';

interface FuelEconomyBadgeProps {
  truckId: string;
  period: Period;
  fuelEntries: readonly Entry[];
}

/** Shows nothing for a truck without litres. */
export function FuelEconomyBadge({ truckId, period, fuelEntries }: FuelEconomyBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const trips = useRecords('trip');
  const fuelEconomy = useMemo(
    () => calculateTruckFuelEconomy(truckId, trips, fuelEntries, period),
    [truckId, trips, fuelEntries, period],
  );
  if (!fuelEconomy) return null;
  const economy = formatKmPerLiter(fuelEconomy.kmPerLiter, language);
  return (
    <Badge
      icon={Fuel}
      tone="accent"
      label={fuelEconomy.isApproximate ? t('reports.approximateEconomy', { economy }) : economy}
    />
  );
}
