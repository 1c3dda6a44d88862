import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { createAmountSchema, type SchemaContext } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { cancelTrip } from '@/data/commands/trip-commands';
import { useTripPayments } from '@/data/hooks/use-records';
import { formatAmountInput, formatMoney, parseAmountCents } from '@/domain/money';
import { calculateTripBalance } from '@/domain/payments';
import type { Language, Trip } from '@/domain/records';
import { useTripTransition } from './use-trip-transition';

const DUE_SHARES = ['all', 'part', 'none'] as const;

interface CancelValues {
  dueShare: (typeof DUE_SHARES)[number];
  amount: string;
}

/** Proposes what the client has already paid. */
function createCancelValues(freightCents: number, receivedCents: number, language: Language): CancelValues {
  if (receivedCents === 0) return { dueShare: 'none', amount: '' };
  if (receivedCents >= freightCents) return { dueShare: 'all', amount: '' };
  return { dueShare: 'part', amount: formatAmountInput(receivedCents, language) };
}

function createCancelSchema(context: SchemaContext, freightCents: number): z.ZodMiniType<CancelValues, CancelValues> {
  const amountSchema = createAmountSchema(context).check(
    z.refine(
      (text) => (parseAmountCents(text) ?? 0) <= freightCents,
      context.t('common.validation.amountMax', { max: formatMoney(freightCents, context.language) }),
    ),
  );
  return z.discriminatedUnion('dueShare', [
    z.object({ dueShare: z.literal('part'), amount: amountSchema }),
    z.object({ dueShare: z.enum(['all', 'none']), amount: z.string() }),
  ]);
}

function getDueCents({ dueShare, amount }: CancelValues, freightCents: number): number {
  return { all: freightCents, part: parseAmountCents(amount) ?? 0, none: 0 }[dueShare];
}

export function CancelTripForm({ trip, onDone }: { trip: Trip; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const context = useSchemaContext();
  const runTransition = useTripTransition();
  const { receivedCents } = calculateTripBalance(trip, useTripPayments(trip.id));
  const { freightCents } = trip;
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: createCancelValues(freightCents, receivedCents, context.language),
    validators: { onDynamic: createCancelSchema(context, freightCents) },
    onSubmit: ({ value }) => {
      const dueCents = getDueCents(value, freightCents);
      if (runTransition(t('trips.cancel.done'), (session) => cancelTrip(session, trip.id, dueCents))) onDone();
    },
  });
  const dueShare = useStore(form.store, ({ values }) => values.dueShare);

  return (
    <>
      <Text tone="muted">{t('trips.cancel.message')}</Text>
      {trip.startedAt !== null && freightCents > 0 && (
        <>
          <Text variant="label">
            {t('trips.cancel.question', { amount: formatMoney(freightCents, context.language) })}
          </Text>
          <form.AppField name="dueShare">
            {(field) => (
              <SegmentedControl
                options={DUE_SHARES.map((value) => ({ value, label: t(`trips.cancel.due.${value}`) }))}
                value={dueShare}
                onChange={field.handleChange}
              />
            )}
          </form.AppField>
          {dueShare === 'part' && (
            <form.AppField name="amount">
              {(field) => <field.AmountField label={t('trips.cancel.amount')} enterKeyHint="done" />}
            </form.AppField>
          )}
          {receivedCents > 0 && (
            <Text variant="secondary" tone="muted">
              {t('trips.cancel.received', { amount: formatMoney(receivedCents, context.language) })}
            </Text>
          )}
        </>
      )}
      <Button
        variant="destructive"
        className="mt-2"
        label={t('trips.actions.cancel')}
        onPress={() => void form.handleSubmit()}
      />
      <Button variant="inset" label={t('trips.cancel.keep')} onPress={onDone} />
    </>
  );
}
