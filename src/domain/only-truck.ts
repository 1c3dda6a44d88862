import type { Truck } from './records';

/** With one truck in use, fuel without a trip is that truck's, and counts in its km per litre. */
export function findOnlyTruckId(trucks: readonly Truck[]): string | null {
  const [truck, ...otherTrucks] = trucks.filter(({ archived }) => !archived);
  return truck && otherTrucks.length === 0 ? truck.id : null;
}
