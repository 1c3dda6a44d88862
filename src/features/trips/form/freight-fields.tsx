import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withForm } from '@/components/form/use-app-form';
import { MoneyText } from '@/components/money-text';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { EMPTY_TRIP_VALUES, parseFreight } from './trip-form-values';

const FREIGHT_MODES = ['total', 'weight'] as const;

export const FreightFields = withForm({
  defaultValues: EMPTY_TRIP_VALUES,
  render: function FreightFields({ form }) {
    const { t } = useTranslation();
    const mode = useStore(form.store, ({ values }) => values.freightMode);
    const freightCents = useStore(form.store, ({ values }) => parseFreight(values)?.freightCents);

    return (
      <>
        <form.AppField name="freightMode">
          {(field) => (
            <SegmentedControl
              options={FREIGHT_MODES.map((value) => ({ value, label: t(`trips.form.freightMode.${value}`) }))}
              value={mode}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        {mode === 'total' && (
          <form.AppField name="freight">
            {(field) => (
              <field.AmountField
                label={t('trips.form.freight')}
                placeholder={t('trips.form.freightPlaceholder')}
                enterKeyHint="done"
              />
            )}
          </form.AppField>
        )}
        {mode === 'weight' && (
          <View className="flex-row gap-3">
            <form.AppField name="cargoTonnes">
              {(field) => (
                <field.TextField
                  className="flex-2"
                  label={t('trips.form.cargoTonnes')}
                  inputMode="decimal"
                  suffix="t"
                />
              )}
            </form.AppField>
            <form.AppField name="ratePerTonne">
              {(field) => <field.AmountField className="flex-3" label={t('trips.form.ratePerTonne')} />}
            </form.AppField>
          </View>
        )}
        {mode === 'weight' && freightCents !== undefined && (
          <View className="flex-row justify-between gap-3 px-1">
            <Text tone="muted">{t('trips.form.freightTotal')}</Text>
            <MoneyText cents={freightCents} />
          </View>
        )}
      </>
    );
  },
});
