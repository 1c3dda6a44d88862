import { addDays, addMinutes, set, startOfMonth, subDays, subHours, subMonths } from 'date-fns';
import type { DemoContext } from './demo-records.ts';
import { createDemoRoute, type DemoRoute } from './demo-route.ts';

export const KM_PER_DAY = 620;
const DRIVING_MINUTES_PER_DAY = 12 * 60;
const MIN_UNLOADING_HOURS = 20;
export const HISTORY_MONTH_COUNT = 6;

/** One truck with its driver, and the round that it repeats. */
export interface Itinerary {
  driverId: string;
  truckId: string;
  trailerId: string;
  initialOdometerKm: number;
  /** The towns of the round with each one's shipper. The latest trip goes from the first to the second. */
  stops: { town: string; clientId: string }[];
  /** The part of the latest trip that is driven; 1 when it is finished. */
  progress: number;
  hasPlannedTrip: boolean;
}

export interface TripPlan {
  id: string;
  itinerary: Itinerary;
  route: DemoRoute;
  clientId: string;
  cargoTonnes: number;
  ratePerTonneCents: number;
  freightCents: number;
}

export interface StartedTrip extends TripPlan {
  startedAt: Date;
  /** null while the trip is active. */
  finishedAt: Date | null;
  drivenKm: number;
}

/** The truck drives KM_PER_DAY from the same hour each morning and rests at night. */
export function calculateArrivalTime(startedAt: Date, km: number): Date {
  const dayIndex = Math.max(Math.ceil(km / KM_PER_DAY) - 1, 0);
  const dayFraction = km / KM_PER_DAY - dayIndex;
  return addMinutes(addDays(startedAt, dayIndex), Math.round(dayFraction * DRIVING_MINUTES_PER_DAY));
}

/** `legIndex` is 0 for the latest trip, negative for earlier ones and 1 for the next. */
export function planTrip(itinerary: Itinerary, legIndex: number, { random }: DemoContext): TripPlan {
  const { stops } = itinerary;
  const origin = stops.at(legIndex % stops.length)!;
  const route = createDemoRoute(origin.town, stops.at((legIndex + 1) % stops.length)!.town);
  const cargoTonnes = random.getInteger(35, 38);
  const marketPriceCents = 70_000 + route.routeKm * random.getInteger(495, 550);
  // Rates are quoted in steps of R$ 5.
  const ratePerTonneCents = Math.round(marketPriceCents / cargoTonnes / 500) * 500;
  return {
    id: `${itinerary.truckId}-trip-${100 + legIndex}`,
    itinerary,
    route,
    clientId: origin.clientId,
    cargoTonnes,
    ratePerTonneCents,
    freightCents: cargoTonnes * ratePerTonneCents,
  };
}

function findLatestStart(deadline: Date, km: number, { random }: DemoContext): Date {
  let startedAt = set(deadline, { hours: 6, minutes: random.getInteger(0, 55), seconds: 0, milliseconds: 0 });
  while (calculateArrivalTime(startedAt, km) > deadline) startedAt = subDays(startedAt, 1);
  return startedAt;
}

/** Works back from now. Returns the trips oldest first. */
export function scheduleTrips(itinerary: Itinerary, context: DemoContext): StartedTrip[] {
  const historyStart = startOfMonth(subMonths(context.now, HISTORY_MONTH_COUNT));
  const trips: StartedTrip[] = [];
  let deadline = subHours(context.now, 1);

  for (let legIndex = 0; ; legIndex--) {
    const plan = planTrip(itinerary, legIndex, context);
    const progress = legIndex === 0 ? itinerary.progress : 1;
    const drivenKm = Math.round(plan.route.routeKm * progress);
    const startedAt = findLatestStart(deadline, drivenKm, context);
    if (startedAt < historyStart) return trips;

    const finishedAt = progress === 1 ? calculateArrivalTime(startedAt, drivenKm) : null;
    trips.unshift({ ...plan, startedAt, finishedAt, drivenKm });
    deadline = subHours(startedAt, MIN_UNLOADING_HOURS + context.random.getInteger(0, 50));
  }
}
