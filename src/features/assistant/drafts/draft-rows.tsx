import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '@/components/date-rows';
import { CitySheet } from '@/components/places/city-sheet';
import { TripRow } from '@/components/trip-row';
import { DividedRows } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { formatKm } from '@/domain/numbers';
import type { PaymentProposal } from '@/domain/payment-matching';
import { useLanguage } from '@/i18n/use-language';
import type { DraftFieldProps } from './draft-field-props';

function LocationRow({ draft: { placeName, lat, lng }, onEdit }: DraftFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={MapPin}
        label={t('entries.location.label')}
        value={placeName}
        placeholder={t('common.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      <CitySheet
        isOpen={isSheetOpen}
        title={t('entries.location.label')}
        value={lat === null || lng === null ? null : { lat, lng }}
        onSelect={(city) => onEdit({ placeName: city.name, lat: city.lat, lng: city.lng })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface DraftRowsProps extends DraftFieldProps {
  payment: PaymentProposal | null;
  dateError: string | undefined;
}

export function DraftRows({ draft, payment, dateError, onEdit }: DraftRowsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { occurredAt, categoryId, odometerKm, tripId } = draft;
  const dateRow = (
    <DateTimeRow
      label={t('entries.date')}
      value={occurredAt}
      error={dateError}
      onChange={(value) => onEdit({ occurredAt: value })}
    />
  );

  if (payment) {
    return (
      <DividedRows>
        {dateRow}
        <TripRow
          value={payment.trip.id}
          emptyLabel={t('assistant.payment.asRevenue')}
          onSelect={(paymentTripId) => onEdit({ paymentTripId })}
        />
      </DividedRows>
    );
  }
  return (
    <DividedRows>
      {dateRow}
      <LocationRow draft={draft} onEdit={onEdit} />
      <TripRow value={tripId} onSelect={(value) => onEdit({ tripId: value })} />
      {categoryId === 'fuel' && odometerKm !== undefined && (
        <DetailRow icon={Gauge} label={t('entries.odometer')} value={formatKm(odometerKm, language)} />
      )}
    </DividedRows>
  );
}
