import { screen } from '@testing-library/react-native';
import { pressControl } from '@test/user-actions';
import { buildAccount } from '@test/fake-api';
import { buildTruck } from '@test/record-builders';
import { DRIVER_ACCOUNT, PAID_ACCOUNT, renderApp } from '@test/render-app';
import type { Billing, PurchaseResult } from '@/services/billing';

const GRANTED: PurchaseResult = { status: 'granted', entitlement: PAID_ACCOUNT.entitlement };

async function renderWithStore(result: PurchaseResult) {
  const billing: Billing = {
    getOffers: async () => [
      { planId: 'monthly', priceCents: 2_990, period: 'month' },
      { planId: 'yearly', priceCents: 29_900, period: 'year' },
    ],
    purchase: jest.fn(async () => result),
    restore: async () => result,
    getEntitlement: jest.fn(),
  };
  return renderApp('/plan', { services: { billing } });
}

it('names the limit that opened it', async () => {
  await renderApp('/plan?reason=messages');

  expect(screen.getByText(/As 30 mensagens do mês acabaram/)).toBeOnTheScreen();
});

it("compares the tiers with the account's own limits", async () => {
  const limits = { truckCount: 2, driverCount: 1, assistantMessageCount: 30 };
  await renderApp('/plan', { account: buildAccount({}, { limits }) });

  expect(screen.getByLabelText('Caminhões. Grátis: 2. Pro: Sem limite.')).toBeOnTheScreen();
});

it('says that nothing is on sale while no store is connected', async () => {
  await renderApp('/plan');

  expect(screen.getByText(/ainda não está à venda/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Assinar/ })).toBeNull();
});

it('shows what the yearly offer saves', async () => {
  await renderWithStore(GRANTED);

  expect(screen.getByText('Economize R$ 59,80')).toBeOnTheScreen();
});

it('buys the selected offer', async () => {
  const { services } = await renderWithStore(GRANTED);

  await pressControl(/Anual/, 'radio');
  await pressControl(/Assinar/);

  expect(services.billing.purchase).toHaveBeenCalledWith('yearly');
});

it.each([
  ['cancelled', /Compra cancelada/],
  ['refused', /O pagamento foi recusado/],
  ['unavailable', /A loja não está disponível/],
] as const)('keeps the free tier after a purchase that is %s', async (status, expectedMessage) => {
  await renderWithStore({ status });

  await pressControl(/Assinar/);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Você está no plano grátis.')).toBeOnTheScreen();
});

it('restores the paid tier', async () => {
  const { api } = await renderWithStore(GRANTED);
  api.account = PAID_ACCOUNT;

  await pressControl('Restaurar compra');

  expect(screen.getByText('Seu Pro está ativo')).toBeOnTheScreen();
});

it('offers no second purchase when the connection drops after the first', async () => {
  const { api } = await renderWithStore(GRANTED);
  delete api.handlers['GET /account'];

  await pressControl(/Assinar/);

  expect(screen.getByText(/Pro confirmado/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Assinar|Tentar de novo/ })).toBeNull();
});

it('gives the last paid day of a tier that expires at midnight', async () => {
  const entitlement = { pro: true, expiresAt: '2027-04-01T03:00:00.000Z' };
  await renderApp('/plan', { account: { ...PAID_ACCOUNT, entitlement } });

  expect(screen.getByText(/^Vale até 31 .*mar/)).toBeOnTheScreen();
});

it.each([
  ['expired', { account: buildAccount({}, { entitlement: { pro: false, expiresAt: '2027-01-01T03:00:00.000Z' } }) }],
  ['was revoked', { records: { truck: [buildTruck(), buildTruck({ id: 'truck-2' })] } }],
])('explains the downgrade rule when the paid tier %s', async (_cause, options) => {
  await renderApp('/plan', options);

  expect(screen.getByText('Nada foi apagado')).toBeOnTheScreen();
});

it("tells a driver that the plan is the owner's", async () => {
  await renderApp('/plan', { account: { ...DRIVER_ACCOUNT, entitlement: { pro: false, expiresAt: null } } });

  expect(screen.getByText(/O plano é de João Batista/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restaurar compra' })).toBeNull();
});
