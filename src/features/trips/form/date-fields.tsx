import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeRow, DayRow } from '@/components/date-rows';
import { withForm } from '@/components/form/use-app-form';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { EMPTY_TRIP_VALUES } from './trip-form-values';

export const DateFields = withForm({
  defaultValues: EMPTY_TRIP_VALUES,
  props: { isPlanned: true },
  render: function DateFields({ form, isPlanned }) {
    const { t } = useTranslation();
    return (
      <ListCard>
        {isPlanned && (
          <form.AppField name="plannedStartAt">
            {({ state, handleChange }) => (
              <DateTimeRow label={t('trips.fields.plannedStart')} value={state.value} onChange={handleChange} />
            )}
          </form.AppField>
        )}
        <form.AppField name="paymentDueDate">
          {({ state, handleChange }) => (
            <View className="flex-row items-center">
              <View className="flex-1">
                <DayRow
                  label={t('trips.fields.paymentDue')}
                  placeholder={t('common.optional')}
                  value={state.value}
                  onChange={handleChange}
                />
              </View>
              {state.value !== null && (
                <IconButton
                  icon={X}
                  variant="plain"
                  color="muted"
                  className="-mr-3"
                  label={t('trips.form.clearDueDate')}
                  onPress={() => handleChange(null)}
                />
              )}
            </View>
          )}
        </form.AppField>
      </ListCard>
    );
  },
});
