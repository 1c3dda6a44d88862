import { buildCashAdvance, buildEntry, buildFinishedTrip, buildTruck } from '../../test/record-builders';
import { createDriver, createOwner, pushRecords, type TestUser } from './test-users';
import { getTimestampHoursAgo } from './trip-records';

/** R$ 10,000 of freight, R$ 3,000 of fuel, 9% net of fuel, R$ 200 paid by the driver and R$ 500 advanced, all today. */
export async function createSettlementFleet(): Promise<{ owner: TestUser; driver: TestUser; settlementPath: string }> {
  const owner = await createOwner({ pro: true });
  const driver = await createDriver(owner, { commissionBasisPoints: 900, commissionBase: 'net_of_fuel' });
  const { driverId } = driver;
  const now = new Date().toISOString();
  const trip = buildFinishedTrip({ driverId, freightCents: 1_000_000, startedAt: now, finishedAt: now });
  await pushRecords(owner, {
    truck: [buildTruck()],
    trip: [trip],
    entry: [
      buildEntry({ tripId: trip.id, amountCents: 300_000, occurredAt: now }),
      buildEntry({
        tripId: trip.id,
        categoryId: 'food',
        amountCents: 20_000,
        paidByDriverId: driverId,
        occurredAt: now,
      }),
    ],
    cashAdvance: [buildCashAdvance({ driverId, amountCents: 50_000, paidAt: now })],
  });
  // A period that holds the records even if the month ends in mid-test.
  const [startDate, endDate] = [24, -24].map((hourCount) => getTimestampHoursAgo(hourCount).slice(0, 10));
  return { owner, driver, settlementPath: `/settlements/${driverId}?startDate=${startDate}&endDate=${endDate}` };
}
