import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFinishedTrip, buildPayment, buildTruck } from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import { deleteRecord } from '@/data/commands/delete-record';

const ADVANCE = buildPayment({ amountCents: 700_000 });

function renderTrip({ freightCents = 1_000_000, payment = [], account = undefined } = {}) {
  const records = { truck: [buildTruck()], trip: [buildFinishedTrip({ freightCents })], payment };
  return renderApp('/trips/trip-1', { account, records });
}

const listPayments = ({ getSession }) => getSession().records.listTripPayments('trip-1');

it('is hidden on a trip without freight', async () => {
  await renderTrip({ freightCents: 0 });

  expect(screen.queryByTestId('trip-payments')).toBeNull();
});

it('records an advance of 80% from its chip', async () => {
  const app = await renderTrip();
  await pressControl('Registrar pagamento');

  await pressControl('80%');
  await pressControl('Salvar');

  expect(listPayments(app)).toMatchObject([{ paymentType: 'advance', amountCents: 800_000 }]);
});

it('asks for the amount', async () => {
  await renderTrip();
  await pressControl('Registrar pagamento');

  await pressControl('Salvar');

  expect(screen.getByText('Informe o valor.')).toBeOnTheScreen();
});

it("keeps another phone's note when only the amount is edited", async () => {
  const app = await renderTrip({ payment: [ADVANCE] });
  await pressControl(/^Adiantamento/);
  fireEvent.changeText(screen.getByLabelText('Valor'), '7.500');
  app.api.putRecords('payment', { ...ADVANCE, note: 'Pix', updatedAt: '2027-01-11T14:59:00.000Z' });
  await act(() => app.getSession().sync.syncNow());

  await pressControl('Salvar');

  expect(listPayments(app)).toMatchObject([{ amountCents: 750_000, note: 'Pix' }]);
});

describe('dismissing the sheet', () => {
  async function dismissSheet() {
    fireEvent(screen.getByLabelText('Editar pagamento'), 'accessibilityEscape');
    await flushUpdates();
  }

  beforeEach(async () => {
    await renderTrip({ payment: [ADVANCE] });
    await pressControl(/^Adiantamento/);
  });

  it('closes an unchanged form without a question', async () => {
    await dismissSheet();

    expect(screen.queryByLabelText('Valor')).toBeNull();
  });

  it('keeps the typed amount when the user stays', async () => {
    await typeText('Valor', '7500');
    await dismissSheet();

    await pressControl('Continuar editando');

    expect(screen.getByLabelText('Valor')).toHaveDisplayValue('7500');
  });

  it('shows the stored amount again after the user discards an edit', async () => {
    await typeText('Valor', '7500');
    await dismissSheet();
    await pressControl('Sair sem salvar');

    await pressControl(/^Adiantamento/);

    expect(screen.getByLabelText('Valor')).toHaveDisplayValue('7.000,00');
  });
});

it('keeps the typed amount when the payment cannot be saved', async () => {
  const app = await renderTrip({ payment: [ADVANCE] });
  await pressControl(/^Adiantamento/);
  await typeText('Valor', '7500');
  act(() => void deleteRecord(app.getSession(), 'payment', ADVANCE.id));

  await pressControl('Salvar');

  expect(screen.getByLabelText('Valor')).toHaveDisplayValue('7500');
});

it('deletes a payment', async () => {
  const app = await renderTrip({ payment: [ADVANCE] });
  await pressControl(/^Adiantamento/);

  await pressControl('Excluir');

  expect(listPayments(app)).toEqual([]);
});

it('shows an overpayment', async () => {
  await renderTrip({ payment: [ADVANCE, buildPayment({ amountCents: 350_000 })] });

  expect(screen.getByLabelText(/^Recebido a mais/)).toHaveTextContent(/R\$ 500,00/);
});

it('lets a driver edit only the payments that they recorded', async () => {
  const ownerPayment = buildPayment({ paymentType: 'balance', amountCents: 100_000, createdBy: 'user-2' });
  await renderTrip({ payment: [ADVANCE, ownerPayment], account: DRIVER_ACCOUNT });

  expect(screen.getByRole('button', { name: /^Adiantamento/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Saldo/ })).toBeNull();
});
