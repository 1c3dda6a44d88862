import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCashAdvance, buildDriver, buildEntry, buildFinishedTrip, buildSettlement } from '@test/record-builders';
import { DRIVER_ACCOUNT, PAID_ACCOUNT, renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

const URL = '/settlements/driver-1';
const PAID_AT = '2027-01-09T12:00:00.000Z';
const RECORDS = {
  driver: [buildDriver({ commissionBasisPoints: 900, commissionBase: 'net_of_fuel' })],
  trip: [buildFinishedTrip({ freightCents: 1_000_000 })],
  entry: [
    buildEntry({ tripId: 'trip-1', amountCents: 300_000 }),
    buildEntry({ categoryId: 'food', amountCents: 20_000, paidByDriverId: 'driver-1', occurredAt: PAID_AT }),
  ],
  cashAdvance: [buildCashAdvance({ amountCents: 50_000, paidAt: PAID_AT })],
};
const CLOSED_SETTLEMENT = buildSettlement({ items: [{ type: 'commission', sourceId: 'trip-1', amountCents: 60_000 }] });

function renderSettlement(records = {}, { url = URL, account = PAID_ACCOUNT } = {}) {
  return renderApp(url, { account, records: { ...RECORDS, ...records } });
}

const getDueAmount = () => screen.getByTestId('settlement-due');

describe('open settlement', () => {
  it.each([
    ['fuel on a trip', { tripId: 'trip-1' }, 'R$ 321,00'],
    ['an expense paid by the driver', { categoryId: 'food', paidByDriverId: 'driver-1' }, 'R$ 430,00'],
  ])('counts %s that arrives while it is open', async (_, fields, expectedAmount) => {
    const { api, getSession } = await renderSettlement();
    api.putRecords('entry', buildEntry({ ...fields, amountCents: 10_000, occurredAt: PAID_AT }));

    await act(() => getSession().sync.syncNow());

    expect(getDueAmount()).toHaveTextContent(expectedAmount);
  });

  it('shares the itemized amount as text', async () => {
    const { services } = await renderSettlement();

    await pressControl('Compartilhar');

    const [[text]] = jest.mocked(services.sharing.shareText).mock.calls;
    expect(text.replaceAll('\u00a0', ' ').split('\n\n')).toEqual([
      '*Acerto: João Batista*\n1–31 jan 2027 · Em aberto',
      '*Comissão: R$ 630,00*\n• Sorriso → Santos: R$ 630,00\n  10 jan · 9% de R$ 7.000,00\n  Frete R$ 10.000,00 − diesel R$ 3.000,00',
      '*Pago do bolso: R$ 200,00*\n• Alimentação: R$ 200,00\n  9 jan',
      '*Vales: −R$ 500,00*\n• Vale: −R$ 500,00\n  9 jan',
      '*A pagar ao motorista: R$ 330,00*',
    ]);
  });

  it('says that the driver owes after a larger cash advance', async () => {
    await renderSettlement();
    await pressControl('Novo vale');
    fireEvent.changeText(screen.getByLabelText('Valor'), '400');

    await pressControl('Salvar');

    expect(screen.getByText('O motorista devolve')).toBeOnTheScreen();
    expect(getDueAmount()).toHaveTextContent('R$ 70,00');
  });

  it('drops a deleted cash advance', async () => {
    await renderSettlement();
    await pressControl(/^Vale/);

    await pressControl('Excluir');

    expect(getDueAmount()).toHaveTextContent('R$ 830,00');
  });

  it('includes items from outside the period on request', async () => {
    await renderSettlement({
      cashAdvance: [buildCashAdvance({ amountCents: 3_000, paidAt: '2026-11-20T12:00:00.000Z' })],
    });

    await pressControl('Incluir');

    expect(getDueAmount()).toHaveTextContent('R$ 800,00');
  });

  it('shows the current month for a link with invalid dates', async () => {
    await renderSettlement({}, { url: `${URL}?startDate=2027-02-31&endDate=x` });

    expect(getDueAmount()).toHaveTextContent('R$ 330,00');
  });

  it('offers to set a missing commission', async () => {
    await renderSettlement({ driver: [buildDriver()] });

    expect(screen.getByRole('button', { name: 'Definir' })).toBeOnTheScreen();
  });
});

describe('closed settlement', () => {
  const records = { settlement: [CLOSED_SETTLEMENT] };

  it('keeps its amount and drops the basis after the rate changed', async () => {
    await renderSettlement(records, { url: `${URL}/settlement-1` });

    expect(getDueAmount()).toHaveTextContent('R$ 600,00');
    expect(screen.queryByText(/9% de/)).toBeNull();
  });

  it('returns its items to the open settlement on Reopen', async () => {
    await renderSettlement(records);
    await pressControl(/Fechado em/);
    await pressControl('Reabrir acerto');

    await pressControl('Reabrir');

    expect(getDueAmount()).toHaveTextContent('R$ 330,00');
  });

  it('stays readable, without Reopen, after the paid tier lapsed', async () => {
    await renderApp(URL, { records: { ...RECORDS, ...records } });

    await pressControl(/Fechado em/);

    expect(getDueAmount()).toHaveTextContent('R$ 600,00');
    expect(screen.queryByRole('button', { name: 'Reabrir acerto' })).toBeNull();
  });
});

it('is locked on the free tier', async () => {
  await renderApp(URL, { records: RECORDS });

  expect(screen.getByRole('button', { name: 'Conhecer o Pro' })).toBeOnTheScreen();
});

describe('driver', () => {
  it('reads their own settlement without its actions', async () => {
    await renderSettlement({}, { account: DRIVER_ACCOUNT });

    expect(getDueAmount()).toHaveTextContent('R$ 330,00');
    expect(screen.queryByRole('button', { name: /Fechar acerto|Novo vale|^Vale/ })).toBeNull();
  });

  it("cannot open another driver's settlement", async () => {
    const driver = [buildDriver({ id: 'driver-2' })];
    await renderSettlement({ driver }, { account: DRIVER_ACCOUNT, url: '/settlements/driver-2' });

    expect(screen.getByText('Isso não existe mais')).toBeOnTheScreen();
  });
});
