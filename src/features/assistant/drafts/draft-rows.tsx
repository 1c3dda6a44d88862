import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '@/components/date-rows';
import { CitySheet } from '@/components/places/city-sheet';
import { TripSheet } from '@/components/trip-sheet';
import { DividedRows } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { useRecord } from '@/data/hooks/use-records';
import { formatMoney } from '@/domain/money';
import { formatKm } from '@/domain/numbers';
import type { PaymentProposal } from '@/domain/payment-matching';
import { formatRouteName } from '@/domain/route-name';
import { useLanguage } from '@/i18n/use-language';
import type { DraftFieldProps } from './draft-field-props';

function PlaceRow({ draft: { placeName, lat, lng }, onEdit }: DraftFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={MapPin}
        label={t('assistant.draft.place')}
        value={placeName}
        placeholder={t('common.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      <CitySheet
        isOpen={isSheetOpen}
        title={t('assistant.draft.place')}
        value={lat === null || lng === null ? null : { lat, lng }}
        onSelect={(place) => onEdit({ placeName: place.name, lat: place.lat, lng: place.lng })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

interface TripRowProps {
  tripId: string | null;
  emptyLabel?: string;
  onSelect: (tripId: string | null) => void;
}

function TripRow({ tripId, emptyLabel, onSelect }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const trip = useRecord('trip', tripId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={Route}
        label={t('assistant.draft.trip')}
        value={trip ? formatRouteName(trip) : null}
        placeholder={t('common.tripPicker.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      <TripSheet
        isOpen={isSheetOpen}
        value={tripId}
        emptyLabel={emptyLabel}
        onSelect={onSelect}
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
  const { occurredAt, amountCents, categoryId, odometerKm, tripId } = draft;
  const dateRow = (
    <DateTimeRow
      label={t('assistant.draft.date')}
      value={occurredAt}
      error={dateError}
      onChange={(value) => onEdit({ occurredAt: value })}
    />
  );

  if (payment) {
    const remainingCents = payment.dueCents - payment.receivedCents - (amountCents ?? 0);
    return (
      <DividedRows>
        {dateRow}
        <TripRow
          tripId={payment.trip.id}
          emptyLabel={t('assistant.payment.asRevenue')}
          onSelect={(paymentTripId) => onEdit({ paymentTripId })}
        />
        <DetailRow
          icon={Wallet}
          label={t(remainingCents < 0 ? 'assistant.payment.excess' : 'assistant.payment.remaining')}
          value={formatMoney(Math.abs(remainingCents), language)}
        />
      </DividedRows>
    );
  }
  return (
    <DividedRows>
      {dateRow}
      <PlaceRow draft={draft} onEdit={onEdit} />
      <TripRow tripId={tripId} onSelect={(value) => onEdit({ tripId: value })} />
      {categoryId === 'fuel' && odometerKm !== undefined && (
        <DetailRow icon={Gauge} label={t('assistant.draft.odometer')} value={formatKm(odometerKm, language)} />
      )}
    </DividedRows>
  );
}
