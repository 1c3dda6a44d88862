import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { LIMITS } from '@/api/generated/limits';
import { createNumberSchema } from '@/components/form/field-schemas';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import type { FieldMessages } from '@/components/ui/field-message';
import { SwitchRow } from '@/components/ui/switch-row';
import { markTripPaid } from '@/data/commands/payment-commands';
import { correctTripKm, finishTrip } from '@/data/commands/trip-commands';
import { useTripPayments } from '@/data/hooks/use-records';
import { proposeFinishKm } from '@/domain/finish-km';
import { formatMoney } from '@/domain/money';
import { formatDecimalInput, formatKm, parseDecimal } from '@/domain/numbers';
import { calculateTripBalance } from '@/domain/payments';
import type { Trip } from '@/domain/records';
import { getTripKm } from '@/domain/trip-totals';
import { useLanguage } from '@/i18n/use-language';
import { useTripTransition } from './use-trip-transition';

interface KmFormProps extends Omit<FieldMessages, 'error'> {
  /** null also allows an empty field, which gives 0. */
  initialKm: number | null;
  submitLabel: string;
  onSubmit: (km: number) => void;
  children?: ReactNode;
}

function KmForm({ initialKm, submitLabel, onSubmit, children, ...messages }: KmFormProps): ReactElement {
  const context = useSchemaContext();
  const kmSchema = createNumberSchema(context, { min: 1, max: LIMITS.maxTripKm, isRequired: initialKm !== null });
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: { km: formatDecimalInput(initialKm, context.language) },
    validators: { onDynamic: z.object({ km: kmSchema }) },
    onSubmit: ({ value }) => onSubmit(parseDecimal(value.km, LIMITS.maxTripKm) ?? 0),
  });

  return (
    <>
      <form.AppField name="km">
        {(field) => (
          <field.TextField
            selectTextOnFocus
            label={context.t('trips.fields.drivenKm')}
            suffix="km"
            inputMode="decimal"
            enterKeyHint="done"
            {...messages}
          />
        )}
      </form.AppField>
      {children}
      <Button label={submitLabel} onPress={() => void form.handleSubmit()} />
    </>
  );
}

interface TripFormProps {
  trip: Trip;
  onDone: () => void;
}

/** `trip` carries the live km. */
export function FinishTripForm({ trip, onDone }: TripFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const runTransition = useTripTransition();
  const { outstandingCents } = calculateTripBalance(trip, useTripPayments(trip.id));
  const [trackedKm] = useState(trip.drivenKm);
  const [isPaid, setIsPaid] = useState(false);
  const { km, basis } = proposeFinishKm(trip, trackedKm);
  const basisText = t(`trips.finish.basis.${km === null ? 'unknown' : basis}`, { km: formatKm(trackedKm, language) });

  function submitFinish(drivenKm: number): void {
    const isStored = runTransition(t('trips.finish.done'), (session) => {
      if (isPaid) markTripPaid(session, trip.id);
      return finishTrip(session, trip.id, drivenKm);
    });
    if (isStored) onDone();
  }

  return (
    <KmForm
      initialKm={km}
      hint={basisText}
      warning={basis === 'tracking_gaps' ? basisText : undefined}
      submitLabel={t('trips.finish.title')}
      onSubmit={submitFinish}
    >
      {outstandingCents > 0 && (
        <SwitchRow
          label={t('trips.finish.markPaid')}
          description={t('trips.finish.outstanding', { amount: formatMoney(outstandingCents, language) })}
          value={isPaid}
          onChange={setIsPaid}
        />
      )}
    </KmForm>
  );
}

export function CorrectKmForm({ trip, onDone }: TripFormProps): ReactElement {
  const { t } = useTranslation();
  const runTransition = useTripTransition();

  function submitKm(drivenKm: number): void {
    if (runTransition(t('trips.correctKm.done'), (session) => correctTripKm(session, trip.id, drivenKm))) onDone();
  }

  return (
    <KmForm
      initialKm={Math.round(getTripKm(trip)) || null}
      hint={t('trips.correctKm.hint')}
      submitLabel={t('common.save')}
      onSubmit={submitKm}
    />
  );
}
