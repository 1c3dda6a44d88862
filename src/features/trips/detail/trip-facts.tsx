import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useDates } from '@/components/use-dates';
import { useRecord } from '@/data/hooks/use-records';
import { formatMoney } from '@/domain/money';
import { formatNumber } from '@/domain/numbers';
import type { Trip } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { getLinkedRecordName, LINKED_RECORD_ICONS, LINKED_RECORD_TYPES } from '../linked-records';

export function TripFacts({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useDates();
  const { cargoTonnes, ratePerTonneCents, startedAt, finishedAt } = trip;
  const startAt = startedAt ?? trip.plannedStartAt;
  const linkedRecords = {
    truck: useRecord('truck', trip.truckId),
    trailer: useRecord('trailer', trip.trailerId),
    client: useRecord('client', trip.clientId),
    driver: useRecord('driver', trip.driverId),
  };

  function renderLinkedRecord(type: keyof typeof linkedRecords): ReactElement | null {
    const record = linkedRecords[type];
    if (!record) return null;
    const label = t(`trips.fields.${type}`);
    return <DetailRow key={type} icon={LINKED_RECORD_ICONS[type]} label={label} value={getLinkedRecordName(record)} />;
  }

  return (
    <>
      <SectionHeader title={t('trips.detail.facts')} />
      <ListCard>
        <DetailRow icon={CircleDot} label={t('trips.fields.origin')} value={trip.originName} />
        <DetailRow icon={MapPin} label={t('trips.fields.destination')} value={trip.destName} />
        {LINKED_RECORD_TYPES.map(renderLinkedRecord)}
        {cargoTonnes !== null && ratePerTonneCents !== null && (
          <DetailRow
            icon={Scale}
            label={t('trips.fields.cargo')}
            value={t('trips.detail.cargo', {
              tonnes: formatNumber(cargoTonnes, language, 3),
              rate: formatMoney(ratePerTonneCents, language),
            })}
          />
        )}
        {startAt !== null && (
          <DetailRow
            icon={Calendar}
            label={t(startedAt === null ? 'trips.fields.plannedStart' : 'trips.fields.startedAt')}
            value={formatDateTime(startAt)}
          />
        )}
        {finishedAt !== null && (
          <DetailRow icon={Flag} label={t('trips.fields.finishedAt')} value={formatDateTime(finishedAt)} />
        )}
      </ListCard>
    </>
  );
}
