import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Text } from '@/components/ui/text';
import { useDates } from '@/components/use-dates';
import { useRecord } from '@/data/hooks/use-records';
import { formatKm, formatNumber } from '@/domain/numbers';
import type { Entry } from '@/domain/records';
import { formatRouteName } from '@/domain/route-name';
import { useLanguage } from '@/i18n/use-language';
import { formatLitersSuffix } from './fuel-card';

/** The fields of an entry that the user cannot change here. */
export function EntryDetails({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useDates();
  const trip = useRecord('trip', entry.tripId);
  const { amountCents, liters, odometerKm, placeName, note } = entry;

  return (
    <ListCard>
      <DetailRow icon={Calendar} label={t('entries.date')} value={formatDateTime(entry.occurredAt)} />
      {trip && (
        <DetailRow
          icon={Route}
          label={t('common.tripPicker.title')}
          value={formatRouteName(trip)}
          onPress={() => router.navigate(`/trips/${trip.id}`)}
        />
      )}
      {placeName !== null && <DetailRow icon={MapPin} label={t('entries.location.label')} value={placeName} />}
      {liters !== null && (
        <DetailRow
          icon={Droplet}
          label={t('entries.liters')}
          value={`${formatNumber(liters, language, 2)} ${formatLitersSuffix(amountCents, liters, language)}`}
        />
      )}
      {odometerKm !== null && (
        <DetailRow icon={Gauge} label={t('entries.odometer')} value={formatKm(odometerKm, language)} />
      )}
      {note !== '' && <Text className="py-3">{note}</Text>}
    </ListCard>
  );
}
