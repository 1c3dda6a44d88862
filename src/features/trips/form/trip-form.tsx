import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm, useFormBehavior, useSchemaContext } from '@/components/form/use-app-form';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useCommand } from '@/components/use-command';
import { useUserSession } from '@/data/hooks/use-session';
import type { Trip } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import { useServices } from '@/services/services';
import { LINKED_RECORD_TYPES } from '../linked-records';
import { useDeleteTrip } from '../use-delete-trip';
import { DateFields } from './date-fields';
import { EstimateCard } from './estimate-card';
import { FreightFields } from './freight-fields';
import { LinkedRecordField } from './linked-record-field';
import { PlaceField, RouteCard } from './route-card';
import { createTrip, updateTrip } from './save-trip-form';
import { createTripSchema } from './trip-form-schema';
import { createNewTripValues, createTripValues, listRecentPlaces, parseFreight } from './trip-form-values';
import { useTripRoute } from './use-trip-route';

/** Creates a trip, or edits `trip`. */
export function TripForm({ trip }: { trip?: Trip }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = useServices();
  const { records, clock, createId } = useUserSession();
  const { runCommand, runUndoableCommand } = useCommand();
  const [tripId] = useState(() => trip?.id ?? createId());
  const [recentPlaces] = useState(() => listRecentPlaces(records));
  const [initialValues] = useState(() =>
    trip ? createTripValues(trip, language) : createNewTripValues(records, clock.getTimestamp()),
  );
  const form = useAppForm({
    ...useFormBehavior(),
    defaultValues: initialValues,
    validators: { onDynamic: createTripSchema(useSchemaContext(), records) },
    onSubmit: () => (trip ? saveChanges() : saveNewTrip()),
  });
  const leaveForm = useLeaveGuard(form);
  const deleteTrip = useDeleteTrip(tripId);
  const values = useStore(form.store, (state) => state.values);
  const isValid = useStore(form.store, (state) => state.isValid);
  const routeState = useTripRoute(values.origin, values.destination, trip);
  const submission = { tripId, values, route: routeState.route };
  const isPlanned = !trip || trip.status === 'planned';

  function saveNewTrip(): void {
    if (!runCommand((session) => createTrip(session, submission))) return;
    haptics.playFeedback('success');
    leaveForm(() => router.replace(`/trips/${tripId}`));
  }

  function saveChanges(): void {
    const result = runUndoableCommand(t('trips.form.saved'), (session) =>
      updateTrip(session, submission, initialValues),
    );
    if (result) leaveForm();
  }

  function swapEnds(): void {
    form.setFieldValue('origin', values.destination);
    form.setFieldValue('destination', values.origin);
  }

  function renderPlaceField(end: 'origin' | 'destination'): ReactElement {
    return <form.AppField name={end}>{() => <PlaceField end={end} recentPlaces={recentPlaces} />}</form.AppField>;
  }

  const deleteButton = trip && deleteTrip && (
    <IconButton icon={Trash} color="negative" label={t('trips.actions.delete')} onPress={() => leaveForm(deleteTrip)} />
  );

  return (
    <Screen
      header={
        <StackHeader isForm title={t(trip ? 'trips.form.editTitle' : 'trips.form.newTitle')} trailing={deleteButton} />
      }
      footer={
        <>
          {!isValid && <FieldMessage error={t('trips.form.errors.summary')} className="text-center" />}
          <Button label={t('common.save')} onPress={() => void form.handleSubmit()} />
        </>
      }
    >
      <RouteCard
        originField={renderPlaceField('origin')}
        destinationField={renderPlaceField('destination')}
        routeState={routeState}
        onSwap={swapEnds}
      />
      <ListCard>
        {LINKED_RECORD_TYPES.map((type) => (
          <form.AppField key={type} name={`${type}Id`}>
            {() => <LinkedRecordField type={type} isReadOnly={type === 'driver' && !isPlanned} />}
          </form.AppField>
        ))}
      </ListCard>
      <FreightFields form={form} />
      {isPlanned && (
        <EstimateCard
          truckId={values.truckId}
          routeKm={routeState.route?.routeKm ?? 0}
          freight={parseFreight(values)}
        />
      )}
      <DateFields form={form} isPlanned={isPlanned} />
    </Screen>
  );
}
