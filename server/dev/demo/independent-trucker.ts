import type { Dependencies } from '../../src/dependencies.ts';
import { attachFuelReceipts, createDemoOwner, pushRecords, recordRoadActivity } from './demo-client.ts';
import { DEMO_LOGINS } from './demo-logins.ts';
import type { DemoContext } from './demo-records.ts';
import { createMonthlyExpenses, type MonthlyExpense } from './monthly-expenses.ts';
import { createCategoryRecord, createClientRecord, createVehicleRecords, formatDateAfter } from './registry-records.ts';
import type { Itinerary } from './trip-schedule.ts';
import { createTruckHistory } from './truck-history.ts';

const ITINERARY: Omit<Itinerary, 'driverId'> = {
  truckId: 'scania',
  trailerId: 'grain-trailer',
  initialOdometerKm: 587_340,
  progress: 0.62,
  hasPlannedTrip: true,
  stops: [
    { town: 'Sorriso/MT', clientId: 'grain-trader' },
    { town: 'Santos/SP', clientId: 'fertilizer-importer' },
    { town: 'Rondonópolis/MT', clientId: 'cooperative' },
    { town: 'Rio Verde/GO', clientId: 'cooperative' },
    { town: 'Santos/SP', clientId: 'fertilizer-importer' },
    { town: 'Sorriso/MT', clientId: 'grain-trader' },
    { town: 'Paranaguá/PR', clientId: 'fertilizer-importer' },
    { town: 'Rondonópolis/MT', clientId: 'carrier' },
  ],
};

const VEHICLES = {
  truck: { plate: 'QBX4E27', model: 'Scania R 450', year: 2019 },
  trailer: { plate: 'OBK7H31', type: 'Graneleiro' },
};

const REGISTRY = [
  createClientRecord('grain-trader', 'Grãos Teles Pires', { taxId: '11222333000181', phone: '66999990101' }),
  createClientRecord('fertilizer-importer', 'Fertilizantes Baixada', { phone: '13999990102' }),
  createClientRecord('cooperative', 'Cooperativa Vale do Cerrado', { phone: '64999990103' }),
  createClientRecord('carrier', 'Transportadora Rota Norte'),
  createCategoryRecord('insurance', 'Seguro'),
];

const MONTHLY_EXPENSES: MonthlyExpense[] = [
  { dayOfMonth: 10, categoryId: 'insurance', amountCents: 138_000, note: 'Seguro do conjunto' },
  { dayOfMonth: 15, categoryId: 'other', amountCents: 18_990, note: 'Rastreador' },
  { dayOfMonth: 22, categoryId: 'maintenance', amountCents: 164_000, note: 'Parcela dos pneus' },
];

/** A free-tier owner who drives his one truck. */
export async function seedIndependentTrucker(dependencies: Dependencies, context: DemoContext): Promise<void> {
  const { now } = context;
  const login = DEMO_LOGINS.independentTrucker;
  const owner = await createDemoOwner(dependencies, login);
  const history = createTruckHistory({ ...ITINERARY, driverId: owner.driverId }, context, { hasIncidents: true });
  const licence = {
    licenceNumber: '06048480979',
    licenceCategory: 'E',
    licenceExpiry: formatDateAfter(now, 800),
  } as const;

  await pushRecords(dependencies, owner, [
    { type: 'driver', id: owner.driverId, data: { name: login.name, ...licence } },
    ...REGISTRY,
    ...createVehicleRecords(history, VEHICLES),
    ...history.ownerRecords,
    ...createMonthlyExpenses(MONTHLY_EXPENSES, now),
  ]);
  await recordRoadActivity(dependencies, owner, history);
  await attachFuelReceipts(dependencies, owner, history);
}
