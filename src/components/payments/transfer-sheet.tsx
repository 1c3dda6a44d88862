import { useStore } from '@tanstack/react-form';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { exceedsFutureLimit } from '@/domain/future-limit';
import { formatAmountInput, parseAmountCents } from '@/domain/money';
import { DateTimeRow } from '../date-rows';
import {
  createAmountSchema,
  createCheckedTextSchema,
  createTextSchema,
  type SchemaContext,
} from '../form/field-schemas';
import { getFieldError } from '../form/form-context';
import { useAppForm, useFormBehavior, useSchemaContext } from '../form/use-app-form';
import { confirmDiscard } from '../form/use-leave-guard';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Sheet, type SheetProps } from '../ui/sheet';

/** The fields that a freight payment and a cash advance share. */
export interface Transfer {
  amountCents: number;
  paidAt: string;
  note: string;
}

export interface QuickAmount {
  label: string;
  amountCents: number;
  onSelect: () => void;
}

interface TransferSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  /** An `amountCents` of 0 leaves the field empty. */
  initialTransfer: Transfer;
  quickAmounts?: readonly QuickAmount[];
  /** `changes` holds only the fields that differ from `initialTransfer`. */
  onSave: (transfer: Transfer, changes: Partial<Transfer>) => void;
  onDelete?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

type TransferValues = Record<'amount' | 'paidAt' | 'note', string>;

function createTransferSchema(context: SchemaContext): z.ZodMiniType<TransferValues, TransferValues> {
  return z.object({
    amount: createAmountSchema(context),
    paidAt: createCheckedTextSchema((timestamp) =>
      exceedsFutureLimit(timestamp, new Date().toISOString()) ? context.t('payments.form.futureDate') : undefined,
    ),
    note: createTextSchema(context, { maxLength: LIMITS.maxNoteLength }),
  });
}

function pickChanges(initial: Transfer, transfer: Transfer): Partial<Transfer> {
  return Object.fromEntries(
    Object.entries(transfer).filter(([name, value]) => value !== initial[name as keyof Transfer]),
  );
}

/** Asks before a dismissal discards what was typed. A new `key` starts a new form. */
export function TransferSheet({
  initialTransfer: initial,
  quickAmounts = [],
  onSave,
  onDelete,
  onClose,
  children,
  ...sheetProps
}: TransferSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: {
      amount: initial.amountCents === 0 ? '' : formatAmountInput(initial.amountCents, context.language),
      paidAt: initial.paidAt,
      note: initial.note,
    },
    validators: { onDynamic: createTransferSchema(context) },
    onSubmit({ value: { amount, paidAt, note } }) {
      const transfer = { amountCents: parseAmountCents(amount) ?? 0, paidAt, note: note.trim() };
      onSave(transfer, pickChanges(initial, transfer));
    },
  });
  const isChanged = useStore(form.store, (state) => !state.isDefaultValue);

  async function requestClose(): Promise<void> {
    if (!isChanged || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet {...sheetProps} isGuarded={isChanged} onClose={() => void requestClose()}>
      {children}
      <form.AppField name="amount">
        {(field) => (
          <>
            <field.AmountField label={t('payments.form.amount')} enterKeyHint="done" />
            {quickAmounts.length > 0 && (
              <View className="flex-row flex-wrap gap-2">
                {quickAmounts.map(({ label, amountCents, onSelect }) => (
                  <Chip
                    key={label}
                    label={label}
                    isSelected={parseAmountCents(field.state.value) === amountCents}
                    onPress={() => {
                      field.handleChange(formatAmountInput(amountCents, context.language));
                      onSelect();
                    }}
                  />
                ))}
              </View>
            )}
          </>
        )}
      </form.AppField>
      <form.AppField name="note">
        {(field) => (
          <field.TextField label={t('payments.form.note')} placeholder={t('common.optional')} enterKeyHint="done" />
        )}
      </form.AppField>
      <form.AppField name="paidAt">
        {(field) => (
          <DateTimeRow
            label={t('payments.form.date')}
            value={field.state.value}
            onChange={field.handleChange}
            error={getFieldError(field)}
          />
        )}
      </form.AppField>
      <View className="flex-row gap-2">
        {onDelete && <Button variant="destructive" icon={Trash} label={t('common.delete')} onPress={onDelete} />}
        <Button className="flex-1" label={t('common.save')} onPress={() => void form.handleSubmit()} />
      </View>
    </Sheet>
  );
}
