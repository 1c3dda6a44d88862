import { buildFinishedTrip, buildSettlement } from '@test/record-builders';
import { createSignedInPhone } from '@test/signed-in-phone';
import { createMonthPeriod } from '@/domain/periods';
import { closeSettlement, reopenSettlement } from './settlement-commands';

const JANUARY = createMonthPeriod('2027-01', 'America/Sao_Paulo');
const COMMISSION = { type: 'commission', sourceId: 'trip-1', amountCents: 63_000 } as const;
const LATE_EXPENSE = { type: 'expense', sourceId: 'entry-1', amountCents: 20_000 } as const;

it('closes nothing when another phone has settled the items', async () => {
  const { session } = await createSignedInPhone({ settlement: [buildSettlement({ items: [COMMISSION] })] });

  expect(closeSettlement(session, 'driver-1', JANUARY, [COMMISSION])).toBeUndefined();
});

it('keeps the first settlement when its period is settled again', async () => {
  const { session, records } = await createSignedInPhone();
  closeSettlement(session, 'driver-1', JANUARY, [COMMISSION]);

  closeSettlement(session, 'driver-1', JANUARY, [LATE_EXPENSE]);

  expect(records.listRecords('settlement').map(({ items }) => items)).toEqual([[COMMISSION], [LATE_EXPENSE]]);
});

it('removes the commission expense on Reopen', async () => {
  const { session, records } = await createSignedInPhone({
    trip: [buildFinishedTrip()],
    settlement: [buildSettlement({ items: [COMMISSION] })],
  });

  reopenSettlement(session, 'settlement-1');

  expect(records.listTripEntries('trip-1').map(({ categoryId }) => categoryId)).toEqual(['freight']);
});
