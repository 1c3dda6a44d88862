import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useNextInput } from '@/components/form/use-next-input';
import { formatTaxId } from '@/domain/tax-ids';
import { RecordFormFrame } from '../form/record-form-frame';
import { EditRecordLoader, NewRecordLoader, type RecordFormProps } from '../form/record-form-loader';
import { maskPhoneNumber } from '../input-masks';
import { createClientSchema, createClientValues, parseClientValues } from './client-values';

function ClientForm({ recordId, record }: RecordFormProps<'client'>): ReactElement {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => createClientValues(record));
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues,
    validators: { onDynamic: createClientSchema(useSchemaContext()) },
  });
  const [taxIdRef, focusTaxIdProps] = useNextInput();
  const [phoneRef, focusPhoneProps] = useNextInput();

  return (
    <RecordFormFrame type="client" recordId={recordId} record={record} form={form} parseValues={parseClientValues}>
      <form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('registry.name')}
            placeholder={t('registry.client.nameExample')}
            autoFocus={!record}
            autoCapitalize="words"
            autoComplete="off"
            {...focusTaxIdProps}
          />
        )}
      </form.AppField>
      <form.AppField name="taxId">
        {(field) => (
          // The full keyboard, because a CNPJ may contain letters.
          <field.TextField
            ref={taxIdRef}
            label={t('registry.client.taxId')}
            placeholder={t('common.optional')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={(text) => field.handleChange(formatTaxId(text))}
            {...focusPhoneProps}
          />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => (
          <field.TextField
            ref={phoneRef}
            label={t('registry.client.phone')}
            placeholder={t('common.optional')}
            inputMode="tel"
            autoComplete="off"
            enterKeyHint="done"
            onChangeText={(text) => field.handleChange(maskPhoneNumber(text))}
          />
        )}
      </form.AppField>
    </RecordFormFrame>
  );
}

export function NewClientScreen(): ReactElement {
  return <NewRecordLoader type="client" form={ClientForm} />;
}

export function EditClientScreen(): ReactElement {
  return <EditRecordLoader type="client" form={ClientForm} />;
}
