import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '@/components/date-rows';
import { getFieldError } from '@/components/form/form-context';
import { withForm } from '@/components/form/use-app-form';
import type { CurrentLocation } from '@/components/places/use-current-location';
import { TripRow } from '@/components/trip-row';
import { ListCard } from '@/components/ui/card';
import { ENTRY_FORM_OPTIONS } from '../entry-values';
import { LocationRow } from './location-row';
import { NoteRow } from './note-row';

export const DetailsCard = withForm({
  ...ENTRY_FORM_OPTIONS,
  props: {} as { currentLocation: CurrentLocation },
  render: function DetailFields({ form, currentLocation }) {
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
          {(field) => <TripRow value={field.state.value} onSelect={field.handleChange} />}
        </form.AppField>
        <form.AppField name="location">
          {(field) => (
            <LocationRow value={field.state.value} currentLocation={currentLocation} onChange={field.handleChange} />
          )}
        </form.AppField>
        <form.AppField name="note">{() => <NoteRow />}</form.AppField>
      </ListCard>
    );
  },
});
