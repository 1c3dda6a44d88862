import { useStore } from '@tanstack/react-form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useNextInput } from '@/components/form/use-next-input';
import { SectionHeader } from '@/components/ui/section-header';
import { useAccount } from '@/data/hooks/use-session';
import { RecordFormFrame } from '../../form/record-form-frame';
import { EditRecordLoader, NewRecordLoader, type RecordFormProps } from '../../form/record-form-loader';
import { CommissionBaseField } from './commission-base-field';
import {
  createDriverSchema,
  createDriverValues,
  formatExpiry,
  type LicenceFields,
  parseDriverValues,
} from './driver-values';
import { LicenceCategoryField, LicenceExpiryField, LicenceNumberField } from './licence-fields';
import { LicenceScanCard } from './licence-scan-card';

function DriverForm({ recordId, record }: RecordFormProps<'driver'>): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const isOwnDriver = useAccount().user.driverId === recordId;
  const [defaultValues] = useState(() => createDriverValues(record, context.language));
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: createDriverSchema(context) },
  });
  const hasCommission = useStore(form.store, ({ values }) => values.commissionPercent !== '');
  const [numberRef, focusNumberProps] = useNextInput();
  const [expiryRef, focusExpiryProps] = useNextInput();

  /** A field that was not read keeps what the user typed. */
  function fillReadFields({ name, licenceNumber, licenceCategory, licenceExpiry }: LicenceFields): void {
    if (name) form.setFieldValue('name', name);
    if (licenceNumber) form.setFieldValue('licenceNumber', licenceNumber);
    if (licenceCategory) form.setFieldValue('licenceCategory', licenceCategory);
    if (licenceExpiry) form.setFieldValue('licenceExpiry', formatExpiry(licenceExpiry));
  }

  return (
    <RecordFormFrame type="driver" recordId={recordId} record={record} form={form} parseValues={parseDriverValues}>
      <LicenceScanCard onRead={fillReadFields} />
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('registry.name')} autoCapitalize="words" autoComplete="off" {...focusNumberProps} />
        )}
      </form.AppField>
      <form.AppField name="licenceNumber">
        {() => <LicenceNumberField ref={numberRef} {...focusExpiryProps} />}
      </form.AppField>
      <form.AppField name="licenceExpiry">
        {() => <LicenceExpiryField ref={expiryRef} enterKeyHint="done" />}
      </form.AppField>
      <form.AppField name="licenceCategory">{() => <LicenceCategoryField />}</form.AppField>
      {!isOwnDriver && (
        <>
          <SectionHeader title={t('registry.commission.title')} />
          <form.AppField name="commissionPercent">
            {(field) => (
              <field.TextField
                label={t('registry.commission.percent')}
                placeholder={t('common.optional')}
                suffix="%"
                inputMode="decimal"
                enterKeyHint="done"
                onChangeText={(text) => field.handleChange(text.replace('%', ''))}
              />
            )}
          </form.AppField>
          {hasCommission && <form.AppField name="commissionBase">{() => <CommissionBaseField />}</form.AppField>}
        </>
      )}
    </RecordFormFrame>
  );
}

export function NewDriverScreen(): ReactElement {
  return <NewRecordLoader type="driver" form={DriverForm} />;
}

export function EditDriverScreen(): ReactElement {
  return <EditRecordLoader type="driver" form={DriverForm} />;
}
