import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '@/components/date-rows';
import { getFieldError } from '@/components/form/form-context';
import { withForm } from '@/components/form/use-app-form';
import type { CurrentPlace } from '@/components/places/use-current-place';
import { TripSheet } from '@/components/trip-sheet';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { useRecord } from '@/data/hooks/use-records';
import { formatRouteName } from '@/domain/route-name';
import { ENTRY_FORM_OPTIONS } from '../entry-values';
import { NoteRow } from './note-row';
import { PlaceRow } from './place-row';

function TripRow({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (tripId: string | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const trip = useRecord('trip', value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={Route}
        label={t('common.tripPicker.title')}
        value={trip ? formatRouteName(trip) : null}
        placeholder={t('common.tripPicker.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      <TripSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} value={value} onSelect={onChange} />
    </>
  );
}

export const DetailsCard = withForm({
  ...ENTRY_FORM_OPTIONS,
  props: {} as { currentPlace: CurrentPlace },
  render: function DetailFields({ form, currentPlace }) {
    const { t } = useTranslation();
    return (
      <ListCard>
        <form.AppField name="occurredAt">
          {(field) => (
            <DateTimeRow
              label={t('entries.date')}
              value={field.state.value}
              error={getFieldError(field)}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="tripId">
          {(field) => <TripRow value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="place">
          {(field) => <PlaceRow value={field.state.value} currentPlace={currentPlace} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="note">{() => <NoteRow />}</form.AppField>
      </ListCard>
    );
  },
});
