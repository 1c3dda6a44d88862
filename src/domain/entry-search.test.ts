import { buildClient, buildEntry, buildTrip, buildTruck } from '@test/record-builders';
import { EntrySearch } from './entry-search';

const records = {
  entries: [
    buildEntry({ id: 'fuel', amountCents: 62_000, placeName: 'São Paulo, SP', truckId: 'truck-2' }),
    buildEntry({ id: 'toll', categoryId: 'toll', amountCents: 5_880, note: 'BR-116', tripId: 'trip-1' }),
    buildEntry({ id: 'repair', categoryId: 'maintenance', amountCents: 125_050, note: 'Borracharia do Paulo' }),
  ],
  trips: [buildTrip({ clientId: 'client-1' })],
  clients: [buildClient({ name: 'Grãos do Norte' })],
  trucks: [buildTruck({ plate: 'RTA4F21' }), buildTruck({ id: 'truck-2', plate: 'ABC1234' })],
  categoryNames: new Map([
    ['fuel', 'Combustível'],
    ['toll', 'Pedágio'],
    ['maintenance', 'Manutenção'],
  ]),
};
const searchIds = (query) => new EntrySearch().findEntries(records, query).map(({ id }) => id);

it.each([
  ['pedagio', 'toll'],
  ['PEDÁ', 'toll'],
  ['sao paulo', 'fuel'],
  ['borracharia', 'repair'],
  ['graos', 'toll'],
  ['rta4f21', 'toll'],
  ['rta-4f21', 'toll'],
  ['abc 1234', 'fuel'],
  ['116', 'toll'],
  ['paulo manut', 'repair'],
])('finds the text "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it.each([
  ['620', 'fuel'],
  ['R$ 620,00', 'fuel'],
  ['−R$ 620.00', 'fuel'],
  ['58', 'toll'],
  ['58,8', 'toll'],
  ['1.250,50', 'repair'],
  ['1250', 'repair'],
])('finds the amount "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it.each([
  ['combustivl', 'fuel'],
  ['conbustivel', 'fuel'],
  ['kombustivel', 'fuel'],
  ['pedajio', 'toll'],
  ['pedgaio', 'toll'],
  ['boracharia', 'repair'],
  ['manutensao', 'repair'],
])('forgives the typo "%s"', (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

it.each(['hospedagem', '621', '58,1', 'rta4f22', 'pedagio paulo'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

it("finds an entry without a city by its trip's cities", () => {
  expect(searchIds('sorriso santos')).toEqual(['toll']);
});

it("does not find an entry that has a city by its trip's cities", () => {
  const entries = [buildEntry({ tripId: 'trip-1', placeName: 'Jataí, GO' })];
  expect(new EntrySearch().findEntries({ ...records, entries }, 'santos')).toEqual([]);
});

it('keeps every entry for a blank query', () => {
  expect(searchIds('  ')).toHaveLength(3);
});

describe('after the records change', () => {
  function searchAfterChange(change, query) {
    const search = new EntrySearch();
    search.indexRecords(records);
    return search.findEntries({ ...records, ...change }, query).map(({ id }) => id);
  }

  it.each([
    ['lavagem', ['repair']],
    ['borracharia', []],
  ])('searches the edited note for "%s"', (query, expectedIds) => {
    expect(searchAfterChange({ entries: [{ ...records.entries[2], note: 'Lavagem' }] }, query)).toEqual(expectedIds);
  });

  it.each([
    ['adubos', ['toll']],
    ['graos', []],
  ])('searches the renamed client for "%s"', (query, expectedIds) => {
    expect(searchAfterChange({ clients: [buildClient({ name: 'Adubos Serra' })] }, query)).toEqual(expectedIds);
  });
});
