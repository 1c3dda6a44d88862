import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { useUserSession } from '@/data/hooks/use-session';
import { formatDay } from '@/domain/date-format';
import type { Trip } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { getDayKey } from '@/domain/time-zone';
import { compareTrips, getTripTimestamp } from '@/domain/trip-order';
import { useLanguage } from '@/i18n/use-language';
import { type Option, OptionSheet } from './ui/option-sheet';
import { useDates } from './use-dates';

interface TripSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: string | null;
  onSelect: (tripId: string | null) => void;
  /** The label of the null option; "No trip" by default. */
  emptyLabel?: string;
}

export function TripSheet({ emptyLabel, ...props }: TripSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone, todayKey } = useDates();
  const { records } = useUserSession();
  const trips = useRecords('trip');

  const tripOptions = useMemo(() => {
    function createOption(trip: Trip): Option<string> {
      const day = formatDay(getDayKey(getTripTimestamp(trip), timeZone), language, todayKey);
      const details = [t(`common.tripStatus.${trip.status}`), day, records.getRecord('truck', trip.truckId)?.plate];
      return { value: trip.id, label: formatRouteName(trip), description: details.filter(Boolean).join(' · ') };
    }
    return props.isOpen ? [...trips].sort(compareTrips).map(createOption) : [];
  }, [props.isOpen, trips, records, t, language, timeZone, todayKey]);

  const options = [{ value: null, label: emptyLabel ?? t('common.tripPicker.none') }, ...tripOptions];
  return <OptionSheet title={t('common.tripPicker.title')} options={options} {...props} />;
}
