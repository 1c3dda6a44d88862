import type { Actor } from '../../src/auth/actor.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import {
  attachFuelReceipts,
  createDemoDriver,
  createDemoOwner,
  pushRecords,
  recordRoadActivity,
} from './demo-client.ts';
import { DEMO_LOGINS } from './demo-logins.ts';
import type { DemoContext, DemoRecord } from './demo-records.ts';
import { createSettlementRecords, markDriverPaidExpenses } from './driver-settlements.ts';
import { FLEET_MEMBERS, type FleetMember } from './fleet-members.ts';
import { createMonthlyExpenses, type MonthlyExpense } from './monthly-expenses.ts';
import { createCategoryRecord, createClientRecord, createVehicleRecords, formatDateAfter } from './registry-records.ts';
import { createTruckHistory } from './truck-history.ts';

const REGISTRY = [
  createClientRecord('cooperative', 'Cooperativa Sudoeste Goiano', { taxId: '12ABC34501DE35', phone: '64999990201' }),
  createClientRecord('grain-trader', 'Araguaia Grãos', { taxId: '11222333000181', phone: '66999990202' }),
  createClientRecord('fertilizer-importer', 'Adubos Litoral', { phone: '41999990203' }),
  createClientRecord('feed-mill', 'Rações Campo Forte', { phone: '34999990204' }),
  createClientRecord('wholesaler', 'Atacadista Planalto'),
  createCategoryRecord('insurance', 'Seguro'),
];

const MONTHLY_EXPENSES: MonthlyExpense[] = [
  { dayOfMonth: 10, categoryId: 'insurance', amountCents: 615_000, note: 'Seguro da frota' },
  { dayOfMonth: 15, categoryId: 'other', amountCents: 84_500, note: 'Rastreadores' },
  { dayOfMonth: 22, categoryId: 'maintenance', amountCents: 392_000, note: 'Recapagem de pneus' },
];

function createDriverRecord(member: FleetMember, now: Date): DemoRecord<'driver'> {
  const { id, name, licenceNumber, licenceDaysLeft, commission } = member;
  const licenceExpiry = formatDateAfter(now, licenceDaysLeft);
  return { type: 'driver', id, data: { name, licenceNumber, licenceCategory: 'E', licenceExpiry, ...commission } };
}

async function seedFleetMember(
  dependencies: Dependencies,
  owner: Actor,
  member: FleetMember,
  context: DemoContext,
): Promise<void> {
  const { id, name, email } = member;
  const isTestLogin = email === DEMO_LOGINS.fleetDriver.email;
  const itinerary = { ...member.itinerary, driverId: id, truckId: `${id}-truck`, trailerId: `${id}-trailer` };
  const history = markDriverPaidExpenses(createTruckHistory(itinerary, context, { hasIncidents: isTestLogin }));

  await pushRecords(dependencies, owner, [
    createDriverRecord(member, context.now),
    ...createVehicleRecords(history, member),
    ...history.ownerRecords,
  ]);
  const author = email ? await createDemoDriver(dependencies, { name, email }, owner, id) : owner;
  await recordRoadActivity(dependencies, author, history);
  if (isTestLogin) await attachFuelReceipts(dependencies, author, history);
  await pushRecords(dependencies, owner, createSettlementRecords(history, member.commission, context.now));
}

/** A paid-tier owner with five trucks and their drivers. */
export async function seedFleet(dependencies: Dependencies, context: DemoContext): Promise<void> {
  const owner = await createDemoOwner(dependencies, DEMO_LOGINS.fleetOwner, { pro: true });
  await pushRecords(dependencies, owner, [...REGISTRY, ...createMonthlyExpenses(MONTHLY_EXPENSES, context.now)]);
  for (const member of FLEET_MEMBERS) await seedFleetMember(dependencies, owner, member, context);
}
