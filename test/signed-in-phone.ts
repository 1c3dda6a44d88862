import type { RecordInput } from '@/data/commands/record-input';
import type { Account, RecordsByType, RecordType } from '@/domain/records';
import { createFakeApi } from './fake-api';
import { createSimulatedPhone } from './simulated-phone';

/** After the stamps of the record builders. */
export const TEST_TIME = '2027-01-11T15:00:00.000Z';
export const TEST_CREDENTIALS = { email: 'joao@example.com', password: 'correct horse' };

export const FUEL_INPUT: RecordInput<'entry'> = {
  id: 'entry-1',
  categoryId: 'fuel',
  kind: 'expense',
  amountCents: 62_000,
  occurredAt: TEST_TIME,
};

type RecordLists = { [Type in RecordType]?: RecordsByType[Type][] };

/** A phone that has signed in and pulled `records` from a fake API. Both clocks stand still at `TEST_TIME`. */
export async function createSignedInPhone(records: RecordLists = {}, account?: Account) {
  const api = createFakeApi(account);
  api.getTimeMs = () => Date.parse(TEST_TIME);
  for (const [type, list] of Object.entries(records)) list.forEach((item) => api.putRecords(type as RecordType, item));

  const phone = createSimulatedPhone({ apiUrl: 'http://api.test', fetch: api.fetch, getTimeMs: () => api.getTimeMs() });
  await phone.controller.logIn(TEST_CREDENTIALS);
  await phone.sync();
  api.requests.length = 0;
  return { api, phone, session: phone.session, records: phone.session.records };
}
