import { buildActiveTrip, buildFinishedTrip, buildSettlement, buildTrip } from '@test/record-builders';
import { projectCommissionEntries, projectFreightEntry } from './projected-entries';

describe('freight entry', () => {
  it('books the freight at the start time', () => {
    const trip = buildActiveTrip({ freightCents: 500_000 });
    expect(projectFreightEntry(trip)).toMatchObject({
      id: 'freight-trip-1',
      kind: 'revenue',
      amountCents: 500_000,
      occurredAt: trip.startedAt,
    });
  });

  it('books only the part still due on a cancelled trip', () => {
    const trip = buildActiveTrip({ status: 'cancelled', cancelledFreightCents: 100_000 });
    expect(projectFreightEntry(trip).amountCents).toBe(100_000);
  });

  it.each([
    ['a planned trip', buildTrip()],
    ['an empty leg', buildActiveTrip({ freightCents: 0 })],
    ['a cancelled trip with nothing due', buildActiveTrip({ status: 'cancelled' })],
  ])('does not exist for %s', (_, trip) => {
    expect(projectFreightEntry(trip)).toBeNull();
  });
});

describe('commission entries', () => {
  const trip = buildFinishedTrip();
  const items = [
    { type: 'commission', sourceId: trip.id, amountCents: 63_000 },
    { type: 'expense', sourceId: 'entry-1', amountCents: 20_000 },
  ];

  it("books each commission of a closed settlement at the trip's finish time", () => {
    expect(projectCommissionEntries(buildSettlement({ items }), () => trip)).toMatchObject([
      { id: 'commission-trip-1', categoryId: 'commission', amountCents: 63_000, occurredAt: trip.finishedAt },
    ]);
  });

  it('books nothing for a reopened settlement', () => {
    expect(projectCommissionEntries(buildSettlement({ items, status: 'open' }), () => trip)).toEqual([]);
  });
});
