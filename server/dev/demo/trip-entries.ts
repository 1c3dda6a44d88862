import { addMinutes, max, startOfMonth, subMinutes } from 'date-fns';
import { range, round, sortBy } from 'es-toolkit';
import { formatPlaceName } from '../../src/cities/place-name.ts';
import { createEntry, type DemoContext, type DemoRecord, type EntryFields } from './demo-records.ts';
import { findNearestTown } from './demo-route.ts';
import type { Random } from './random.ts';
import { calculateArrivalTime, KM_PER_DAY, type StartedTrip } from './trip-schedule.ts';

type Stop = EntryFields & { km: number };

const MAX_KM_PER_FILL = 750;
const FUEL_STATIONS = ['Posto Trevão', 'Posto Chapadão', 'Posto Boa Viagem', 'Posto Três Rios', 'Posto do Cerrado'];
const LUNCH_NOTES = ['Almoço', 'Prato feito', 'Almoço no posto', 'Marmita e suco', 'Churrascaria'];
const REPAIRS = [
  { note: 'Borracharia', amountCents: 12_000 },
  { note: 'Lubrificação', amountCents: 18_000 },
  { note: 'Lâmpada e fusível', amountCents: 8_650 },
  { note: 'Lona de freio da carreta', amountCents: 64_000 },
  { note: 'Troca de óleo e filtros', amountCents: 89_000 },
];

function listFuelStops({ drivenKm }: StartedTrip, startOdometerKm: number, random: Random): Stop[] {
  const fillCount = Math.ceil(drivenKm / MAX_KM_PER_FILL);
  const kmPerFill = drivenKm / fillCount;
  return range(1, fillCount + 1).map((fillNumber) => {
    const km = Math.round(kmPerFill * fillNumber);
    const kmPerLiter = random.getInteger(218, 242) / 100;
    const liters = round(kmPerFill / kmPerLiter, 1);
    return {
      km,
      categoryId: 'fuel',
      amountCents: Math.round(liters * random.getInteger(599, 639)),
      note: random.pickItem(FUEL_STATIONS),
      source: random.pickItem(['voice', 'text'] as const),
      liters,
      odometerKm: startOdometerKm + km,
      fullTank: true,
    };
  });
}

function listDailyStops({ drivenKm }: StartedTrip, random: Random): Stop[] {
  return range(0, drivenKm, KM_PER_DAY).flatMap((dayStartKm) => {
    const dayKm = Math.min(KM_PER_DAY, drivenKm - dayStartKm);
    if (dayKm < KM_PER_DAY / 5) return [];
    const tollCents = round((dayKm * random.getInteger(45, 70)) / 10) * 10;
    const stops: Stop[] = [
      {
        km: dayStartKm + KM_PER_DAY * 0.48,
        categoryId: 'food',
        amountCents: random.getInteger(64, 104) * 50,
        note: random.pickItem(LUNCH_NOTES),
        source: 'voice',
      },
      { km: dayStartKm + dayKm * 0.85, categoryId: 'toll', amountCents: tollCents, note: 'Pedágios do dia' },
      {
        km: dayStartKm + KM_PER_DAY,
        categoryId: 'lodging',
        amountCents: random.getInteger(6, 12) * 500,
        note: 'Pernoite e banho',
        source: 'text',
      },
    ];
    return stops.filter((stop) => stop.km <= drivenKm);
  });
}

function listRepairStops({ drivenKm, finishedAt }: StartedTrip, random: Random): Stop[] {
  const hasRepair = finishedAt !== null && drivenKm > KM_PER_DAY && random.getInteger(0, 1) === 1;
  return hasRepair ? [{ km: drivenKm * 0.4, categoryId: 'maintenance', ...random.pickItem(REPAIRS) }] : [];
}

/**
 * A freight is booked on the day that its trip starts. For the current month to show a profit from its first day,
 * the stops of a trip that started before it are moved up so that they all fall in the month of their freight.
 */
function calculateStopTime({ startedAt, drivenKm }: StartedTrip, km: number, now: Date): Date {
  const monthStart = startOfMonth(now);
  if (startedAt >= monthStart || calculateArrivalTime(startedAt, drivenKm) < monthStart) {
    return calculateArrivalTime(startedAt, km);
  }
  const availableMs = subMinutes(monthStart, 1).getTime() - startedAt.getTime();
  return new Date(startedAt.getTime() + (availableMs * km) / drivenKm);
}

function createTripEntry(trip: StartedTrip, name: string, occurredAt: Date, stop: Stop): DemoRecord<'entry'> {
  const { km, ...fields } = stop;
  const town = findNearestTown(trip.route, km);
  const location = { lat: town.lat, lng: town.lng, placeName: formatPlaceName(town) };
  return createEntry(`${trip.id}-${name}`, occurredAt, { tripId: trip.id, ...location, ...fields });
}

export function createTripExpenses(
  trip: StartedTrip,
  startOdometerKm: number,
  context: DemoContext,
): DemoRecord<'entry'>[] {
  const { now, random } = context;
  const stops = [
    ...listFuelStops(trip, startOdometerKm, random),
    ...listDailyStops(trip, random),
    ...listRepairStops(trip, random),
  ];
  return sortBy(stops, ['km']).map((stop, index) =>
    createTripEntry(trip, `stop-${index}`, calculateStopTime(trip, stop.km, now), stop),
  );
}

/** The waiting pay is dated in the current month, which then has revenue before its first trip starts. */
export function createActiveTripEntries(trip: StartedTrip, { now }: DemoContext): DemoRecord<'entry'>[] {
  return [
    createTripEntry(trip, 'waiting-pay', max([addMinutes(trip.startedAt, 5), startOfMonth(now)]), {
      km: 0,
      kind: 'revenue',
      categoryId: 'other-revenue',
      amountCents: 48_000,
      note: 'Estadia no carregamento',
    }),
    createTripEntry(trip, 'snack', subMinutes(now, 35), {
      km: trip.drivenKm,
      categoryId: 'food',
      amountCents: 1_850,
      note: 'Café e pão de queijo',
      source: 'voice',
    }),
  ];
}

/** A repair that costs more than the trip's margin. */
export function createBreakdownEntry(trip: StartedTrip, { now }: DemoContext): DemoRecord<'entry'> {
  const km = trip.drivenKm / 2;
  return createTripEntry(trip, 'breakdown', calculateStopTime(trip, km, now), {
    km,
    categoryId: 'maintenance',
    amountCents: round((trip.freightCents * 0.55) / 1000) * 1000,
    note: 'Guincho e troca da embreagem',
  });
}
