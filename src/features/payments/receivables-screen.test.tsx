import { screen } from '@testing-library/react-native';
import { buildClient, buildFinishedTrip, buildPayment } from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';
import { pressControl } from '@test/user-actions';

const records = {
  client: [buildClient()],
  trip: [buildFinishedTrip({ clientId: 'client-1', freightCents: 1_000_000, paymentDueDate: '2027-01-09' })],
  payment: [buildPayment({ amountCents: 700_000 })],
};

it('says how long a balance is overdue', async () => {
  await renderApp('/receivables', { records });

  expect(screen.getByText('2 dias de atraso')).toBeOnTheScreen();
});

it('shows the empty state once the last trip is marked as paid', async () => {
  await renderApp('/receivables', { records });

  await pressControl('Já recebi: Sorriso → Santos');

  expect(screen.getByText('Ninguém está devendo')).toBeOnTheScreen();
});

it('marks one trip on a double tap, although the next row takes its position', async () => {
  const secondTrip = buildFinishedTrip({ id: 'trip-2', clientId: 'client-1', destName: 'Sinop, MT' });
  await renderApp('/receivables', { records: { ...records, trip: [...records.trip, secondTrip] } });

  await pressControl('Já recebi: Sorriso → Santos');
  await pressControl('Já recebi: Sorriso → Sinop');

  expect(screen.getByTestId('receivables-total')).toHaveTextContent('R$ 5.000,00');
});

it('restores the balance on Undo', async () => {
  await renderApp('/receivables', { records });
  await pressControl('Já recebi: Sorriso → Santos');

  await pressControl('Desfazer');

  expect(screen.getByTestId('receivables-total')).toHaveTextContent('R$ 3.000,00');
});

it("shares a client's balance as text", async () => {
  const { services } = await renderApp('/receivables', { records });

  await pressControl('Enviar saldo de Grãos do Norte');

  const [[text]] = jest.mocked(services.sharing.shareText).mock.calls;
  expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    '*Saldo em aberto: Grãos do Norte*',
    '',
    'Sorriso → Santos (8 jan)',
    'Frete: R$ 10.000,00',
    'Recebido: R$ 7.000,00',
    'Falta: R$ 3.000,00',
    'Venceu em 9 jan',
    '',
    '*Total em aberto: R$ 3.000,00*',
  ]);
});

it('refuses a driver', async () => {
  await renderApp('/receivables', { records, account: DRIVER_ACCOUNT });

  expect(screen.queryByTestId('receivables-total')).toBeNull();
});
