import { act, renderHook } from '@testing-library/react-native';
import { createMonthPeriod } from '@/domain/periods';
import { buildActiveTrip } from '@test/record-builders';
import { createSignedInPhone, FUEL_INPUT } from '@test/signed-in-phone';
import { saveRecord } from '../commands/save-record';
import { useLatestEntries, usePeriodEntries, useTripEntries, useTripTotals } from './use-entries';
import { useRecords } from './use-records';
import { SessionControllerContext } from './use-session';

const TRIP = buildActiveTrip();

async function renderWithSession<Value>(useValue: () => Value) {
  const { phone, session } = await createSignedInPhone({ trip: [TRIP] });
  const useCountedValue = jest.fn(useValue);
  const { result } = renderHook(useCountedValue, {
    wrapper: ({ children }) => <SessionControllerContext value={phone.controller}>{children}</SessionControllerContext>,
  });
  return { phone, session, result, getRenderCount: () => useCountedValue.mock.calls.length };
}

it("updates a trip's totals on a save", async () => {
  const { session, result } = await renderWithSession(() => useTripTotals(TRIP));

  act(() => void saveRecord(session, 'entry', { ...FUEL_INPUT, tripId: TRIP.id }));

  expect(result.current.profitCents).toBe(438_000);
});

it('does not render again for a save that it does not read', async () => {
  const { session, getRenderCount } = await renderWithSession(() => [
    useRecords('trip'),
    useLatestEntries(1),
    useTripEntries(TRIP.id),
    usePeriodEntries(createMonthPeriod('2027-01', 'America/Sao_Paulo')),
  ]);

  act(() => void saveRecord(session, 'entry', { ...FUEL_INPUT, occurredAt: '2026-11-05T12:00:00.000Z' }));

  expect(getRenderCount()).toBe(1);
});

it('keeps working in a screen that is still mounted after sign-out', async () => {
  const { phone, result } = await renderWithSession(() => useRecords('trip'));

  await act(() => phone.controller.signOut());

  expect(result.current).toEqual([TRIP]);
});
