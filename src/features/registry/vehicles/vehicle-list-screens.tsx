import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { VehiclePlate } from '@/components/vehicle-plate';
import { useRecords } from '@/data/hooks/use-records';
import type { FuelEconomy } from '@/domain/fuel-economy';
import { formatKm, formatKmPerLiter, NO_BREAK_SPACE } from '@/domain/numbers';
import type { Trailer, Truck } from '@/domain/records';
import { compareStrings } from '@/domain/text-folding';
import { useLanguage } from '@/i18n/use-language';
import { RecordListFrame } from '../list/record-list-frame';
import { RowDetails } from '../list/row-details';
import { getEditPath } from '../registry-types';
import { useFuelEconomy } from './use-fuel-economy';

function sortByPlate<Vehicle extends { plate: string }>(vehicles: readonly Vehicle[]): Vehicle[] {
  return [...vehicles].sort((first, second) => compareStrings(first.plate, second.plate));
}

function TruckRow({ record: truck }: { record: Truck & { economy: FuelEconomy | null } }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { economy } = truck;
  const economyPrefix = economy?.isApproximate ? `~${NO_BREAK_SPACE}` : '';
  const parts = [
    String(truck.year ?? ''),
    truck.odometerKm > 0 ? formatKm(truck.odometerKm, language) : null,
    economy && economyPrefix + formatKmPerLiter(economy.kmPerLiter, language),
  ];
  return (
    <ListRow
      leading={<VehiclePlate plate={truck.plate} />}
      title={truck.model || t('registry.truck.unnamed')}
      subtitle={<RowDetails record={truck} parts={parts} />}
      trailing={null}
      onPress={() => router.push(getEditPath('truck', truck.id))}
    />
  );
}

function TrailerRow({ record: trailer }: { record: Trailer }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<VehiclePlate plate={trailer.plate} />}
      title={trailer.type || t('registry.trailer.unnamed')}
      subtitle={<RowDetails record={trailer} />}
      onPress={() => router.push(getEditPath('trailer', trailer.id))}
    />
  );
}

export function TruckListScreen(): ReactElement {
  const trucks = useRecords('truck');
  const calculateEconomy = useFuelEconomy();
  const records = useMemo(
    () => sortByPlate(trucks).map((truck) => ({ ...truck, economy: calculateEconomy(truck.id) })),
    [trucks, calculateEconomy],
  );
  return (
    <RecordListFrame
      type="truck"
      records={records}
      row={TruckRow}
      getSearchText={({ plate, model }) => `${plate} ${model}`}
    />
  );
}

export function TrailerListScreen(): ReactElement {
  return (
    <RecordListFrame
      type="trailer"
      records={sortByPlate(useRecords('trailer'))}
      row={TrailerRow}
      getSearchText={({ plate, type }) => `${plate} ${type}`}
    />
  );
}
