import { useStore } from '@tanstack/react-form';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { PaymentQuestionSheet } from '@/components/payments/payment-question-sheet';
import { useCurrentLocation } from '@/components/places/use-current-location';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useUserSession } from '@/data/hooks/use-session';
import type { EntryKind } from '@/domain/records';
import { createEntrySchema, DEFAULT_CATEGORY_IDS, type EntryValues, readEntryFields } from '../entry-values';
import { type EntryTarget, useEntrySubmit } from '../use-entry-submit';
import { AmountInput } from './amount-input';
import { CategoryGrid } from './category-grid';
import { DetailsCard } from './details-card';
import { FuelCard } from './fuel-card';
import { PayerCard } from './payer-card';
import { ReceiptsField } from './receipts-field';

const KINDS = ['expense', 'revenue'] as const;

interface EntryFormProps {
  title: string;
  /** Must not change while the form is open. */
  initialValues: EntryValues;
  target: EntryTarget;
  notices?: ReactNode;
  /** Returns whether the entry was deleted. */
  onDelete?: () => boolean;
}

export function EntryForm({ title, initialValues, target, notices, onDelete }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useUserSession();
  const currentLocation = useCurrentLocation({ isEnabled: initialValues.location === 'current' });
  const formBehavior = useFormBehavior();
  const form = useAppForm({
    ...formBehavior,
    onSubmitInvalid: ({ formApi }) => {
      formBehavior.onSubmitInvalid();
      // Every field but the amount lies behind the keyboard, with its error.
      if (formApi.getFieldMeta('amount')?.isValid) Keyboard.dismiss();
    },
    defaultValues: initialValues,
    validators: { onDynamic: createEntrySchema(useSchemaContext(), () => clock.getTimestamp()) },
    onSubmit: ({ value }): Promise<void> =>
      submitEntry({
        fields: readEntryFields(value, currentLocation.location),
        receipts: value.receipts,
        isLocationPending: value.location === 'current' && currentLocation.status === 'locating',
      }),
  });
  const leaveForm = useLeaveGuard(form);
  const { submitEntry, paymentQuestion } = useEntrySubmit(target, leaveForm);
  const kind = useStore(form.store, ({ values }) => values.kind);
  const isFuel = useStore(form.store, ({ values }) => values.categoryId === 'fuel');
  const tripId = useStore(form.store, ({ values }) => values.tripId);

  function selectKind(selectedKind: EntryKind): void {
    if (selectedKind === kind) return;
    form.setFieldValue('kind', selectedKind);
    form.setFieldValue(
      'categoryId',
      selectedKind === initialValues.kind ? initialValues.categoryId : DEFAULT_CATEGORY_IDS[selectedKind],
    );
  }

  const deleteButton = onDelete && (
    <IconButton icon={Trash2} color="negative" label={t('entries.delete')} onPress={() => onDelete() && leaveForm()} />
  );
  return (
    <Screen
      header={<StackHeader isForm title={title} trailing={deleteButton} />}
      footer={<Button label={t('common.save')} onPress={() => form.handleSubmit()} />}
    >
      {notices}
      <SegmentedControl
        options={KINDS.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      <form.AppField name="amount">{() => <AmountInput autoFocus={initialValues.amount === ''} />}</form.AppField>
      <form.AppField name="categoryId">
        {(field) => <CategoryGrid kind={kind} value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      {isFuel && <FuelCard form={form} />}
      <DetailsCard form={form} currentLocation={currentLocation} />
      {kind === 'expense' && (
        <form.AppField name="paidByDriverId">
          {(field) => <PayerCard tripId={tripId} value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
      )}
      <form.AppField name="receipts">
        {() => <ReceiptsField entryId={target.entryId} draftReceipt={target.draftReceipt} />}
      </form.AppField>
      <PaymentQuestionSheet {...paymentQuestion} />
    </Screen>
  );
}
