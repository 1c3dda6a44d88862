import Fuel from 'lucide-react-native/icons/fuel';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { formatKm, formatKmPerLiter } from '@/domain/numbers';
import { useLanguage } from '@/i18n/use-language';
import { useFuelEconomy } from './use-fuel-economy';

export function FuelEconomyCard({ truckId }: { truckId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const calculateEconomy = useFuelEconomy();
  const economy = useMemo(() => calculateEconomy(truckId), [calculateEconomy, truckId]);
  const texts = economy
    ? {
        title: t('registry.truck.economy', { value: formatKmPerLiter(economy.kmPerLiter, language) }),
        subtitle: t(`registry.truck.${economy.isApproximate ? 'economyApproximate' : 'economyExact'}`, {
          km: formatKm(economy.km, language),
        }),
      }
    : { title: t('registry.truck.noEconomy'), subtitle: t('registry.truck.noEconomyHint') };

  return (
    <ListCard>
      <ListRow leading={<IconTile icon={Fuel} color="fuel" />} {...texts} />
    </ListCard>
  );
}
