import { useStore } from '@tanstack/react-form';
import Droplet from 'lucide-react-native/icons/droplet';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withForm } from '@/components/form/use-app-form';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useRecords } from '@/data/hooks/use-records';
import { calculatePricePerLiter } from '@/domain/fuel-economy';
import { formatUnitPrice, parseAmountCents } from '@/domain/money';
import type { Language, Truck as TruckRecord } from '@/domain/records';
import { compareStrings } from '@/domain/text-folding';
import { useLanguage } from '@/i18n/use-language';
import { ENTRY_FORM_OPTIONS, parseLiters } from '../entry-values';
import { InputRow } from './input-row';

/** "L · R$ 6,20/L", or "L" while the price is unknown. */
export function formatLitersSuffix(amountCents: number | null, liters: number | null, language: Language): string {
  const pricePerLiter = amountCents ? calculatePricePerLiter(amountCents, liters) : null;
  return pricePerLiter === null ? 'L' : `L · ${formatUnitPrice(pricePerLiter, language)}/L`;
}

interface TruckRowProps {
  trucks: TruckRecord[];
  value: string | null;
  onChange: (truckId: string) => void;
}

function TruckRow({ trucks, value, onChange }: TruckRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [...trucks]
    .sort((first, second) => compareStrings(first.plate, second.plate))
    .map(({ id, plate, model }) => ({ value: id, label: plate, description: model || undefined }));
  return (
    <>
      <DetailRow
        icon={Truck}
        label={t('entries.truck')}
        value={trucks.find(({ id }) => id === value)?.plate ?? null}
        placeholder={t('common.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('entries.truck')}
        options={options}
        value={value ?? undefined}
        onSelect={onChange}
      />
    </>
  );
}

export const FuelCard = withForm({
  ...ENTRY_FORM_OPTIONS,
  render: function FuelFields({ form }) {
    const { t } = useTranslation();
    const language = useLanguage();
    const { amount, liters, tripId, truckId } = useStore(form.store, (state) => state.values);
    const trucks = useRecords('truck').filter(({ id, archived }) => !archived || id === truckId);
    const litersSuffix = formatLitersSuffix(parseAmountCents(amount), parseLiters(liters), language);

    return (
      <ListCard>
        <form.AppField name="liters">
          {() => <InputRow icon={Droplet} label={t('entries.liters')} inputMode="decimal" suffix={litersSuffix} />}
        </form.AppField>
        <form.AppField name="odometer">
          {() => <InputRow icon={Gauge} label={t('entries.odometer')} inputMode="numeric" suffix="km" />}
        </form.AppField>
        <form.AppField name="fullTank">
          {(field) => (
            <SwitchRow
              leading={<Icon icon={Fuel} color="muted" size={20} />}
              label={t('entries.fullTank')}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        {tripId === null && trucks.length > 1 && (
          <form.AppField name="truckId">
            {(field) => <TruckRow trucks={trucks} value={truckId} onChange={field.handleChange} />}
          </form.AppField>
        )}
      </ListCard>
    );
  },
});
