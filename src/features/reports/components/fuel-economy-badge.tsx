import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import type { FuelEconomy } from '@/domain/fuel-economy';
import { formatKmPerLiter } from '@/domain/numbers';
import { useLanguage } from '@/i18n/use-language';

export function FuelEconomyBadge({ fuelEconomy }: { fuelEconomy: FuelEconomy }): ReactElement {
  const { t } = useTranslation();
  const economy = formatKmPerLiter(fuelEconomy.kmPerLiter, useLanguage());
  const label = fuelEconomy.isApproximate ? t('reports.approximateEconomy', { economy }) : economy;
  return <Badge icon={Fuel} tone="accent" label={label} />;
}
