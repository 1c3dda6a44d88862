import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useNextInput } from '@/components/form/use-next-input';
import { useDates } from '@/components/use-dates';
import { useRecords } from '@/data/hooks/use-records';
import { RecordFormFrame } from '../form/record-form-frame';
import { EditRecordLoader, NewRecordLoader, type RecordFormProps } from '../form/record-form-loader';
import { createDigitMask } from '../input-masks';
import { FuelEconomyCard } from './fuel-economy-card';
import { PlateField } from './plate-field';
import { createPlateSchema } from './plate-schema';
import { createTruckSchema, createTruckValues, parseTruckValues } from './truck-values';

const YEAR_MASK = createDigitMask('####');

function TruckForm({ recordId, record }: RecordFormProps<'truck'>): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const plateSchema = createPlateSchema(context, useRecords('truck'), recordId);
  const [defaultValues] = useState(() => createTruckValues(record, context.language));
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: createTruckSchema(context, plateSchema, useDates().todayKey) },
  });
  const [modelRef, focusModelProps] = useNextInput();
  const [yearRef, focusYearProps] = useNextInput();
  const [odometerRef, focusOdometerProps] = useNextInput();

  return (
    <RecordFormFrame type="truck" recordId={recordId} record={record} form={form} parseValues={parseTruckValues}>
      <form.AppField name="plate">{() => <PlateField autoFocus={!record} {...focusModelProps} />}</form.AppField>
      <form.AppField name="model">
        {(field) => (
          <field.TextField
            ref={modelRef}
            label={t('registry.truck.model')}
            placeholder={t('registry.truck.modelExample')}
            autoCapitalize="words"
            autoCorrect={false}
            {...focusYearProps}
          />
        )}
      </form.AppField>
      <form.AppField name="year">
        {(field) => (
          <field.MaskedField
            ref={yearRef}
            mask={YEAR_MASK}
            label={t('registry.truck.year')}
            placeholder={t('common.optional')}
            inputMode="numeric"
            {...focusOdometerProps}
          />
        )}
      </form.AppField>
      <form.AppField name="odometerKm">
        {(field) => (
          <field.TextField
            ref={odometerRef}
            label={t('registry.truck.odometer')}
            placeholder={t('common.optional')}
            hint={t('registry.truck.odometerHint')}
            suffix="km"
            inputMode="numeric"
            enterKeyHint="done"
          />
        )}
      </form.AppField>
      {record && <FuelEconomyCard truckId={recordId} />}
    </RecordFormFrame>
  );
}

export function NewTruckScreen(): ReactElement {
  return <NewRecordLoader type="truck" form={TruckForm} />;
}

export function EditTruckScreen(): ReactElement {
  return <EditRecordLoader type="truck" form={TruckForm} />;
}
