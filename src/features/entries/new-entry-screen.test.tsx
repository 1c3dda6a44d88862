import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, openRoute, pressControl, typeText } from '@test/user-actions';
import { createFakeServices, FAKE_PHOTO } from '@test/fake-services';
import { buildActiveTrip, buildDriver, buildTruck } from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';
import { LIMITS } from '@/api/generated/limits';
import { listEntryReceipts } from '@/data/media/receipts';
import type { Location } from '@/services/location';

async function openForm(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/entries/new', options);
  await flushUpdates();
  const listEntries = () =>
    app
      .getSession()
      .records.listEntries()
      .filter(({ createdBy }) => createdBy !== null);
  return { ...app, listEntries };
}

function createLocation(getCurrentPosition: Location['getCurrentPosition']) {
  return { ...createFakeServices().location, getCurrentPosition };
}

async function saveAmount(amount: string) {
  await typeText('Valor', amount);
  await pressControl('Salvar');
}

it('saves an amount with the active trip and the nearest city', async () => {
  const location = createLocation(async () => ({ lat: -17.8, lng: -50.9 }));
  const { listEntries } = await openForm({ records: { trip: [buildActiveTrip()] }, services: { location } });

  await saveAmount('620');

  expect(listEntries()).toMatchObject([
    { amountCents: 62_000, categoryId: 'fuel', tripId: 'trip-1', placeName: 'Rio Verde, GO', lat: -17.8 },
  ]);
});

it('saves without waiting for a position', async () => {
  const { listEntries } = await openForm({ services: { location: createLocation(() => new Promise(() => {})) } });

  await saveAmount('87,30');

  expect(listEntries()).toMatchObject([{ amountCents: 8_730, lat: null }]);
});

it('adds a position that arrives after Save', async () => {
  const location = createLocation(
    () => new Promise((resolve) => setTimeout(resolve, 3_000, { lat: -17.8, lng: -50.9 })),
  );
  const { listEntries } = await openForm({ services: { location } });
  await saveAmount('620');

  await act(() => jest.advanceTimersByTimeAsync(3_000));

  expect(listEntries()).toMatchObject([{ placeName: 'Rio Verde, GO', lat: -17.8 }]);
});

it('asks for the location permission only after a tap', async () => {
  const { services } = await openForm();
  expect(services.permissions.requestPermission).not.toHaveBeenCalled();

  await pressControl(/^Local/);
  await pressControl('Usar onde estou');

  expect(services.permissions.requestPermission).toHaveBeenCalledWith('location');
});

it('saves one entry with one receipt on a double tap', async () => {
  const { listEntries, getSession } = await openForm();
  await typeText('Valor', '620');
  await pressControl('Galeria');
  const saveButton = screen.getByRole('button', { name: 'Salvar' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(listEntries().map(({ id }) => listEntryReceipts(getSession(), id).length)).toEqual([1]);
});

it('opens on the last expense category', async () => {
  await openForm();
  await pressControl('Pedágio', 'radio');
  await saveAmount('58,80');

  await openRoute('/entries/new');

  expect(screen.getByRole('radio', { name: 'Pedágio' })).toBeChecked();
});

it('removes the entry on Undo', async () => {
  const { listEntries } = await openForm();
  await saveAmount('620');

  await pressControl('Desfazer');

  expect(listEntries()).toEqual([]);
});

it('saves after a missing amount is filled in', async () => {
  const { listEntries } = await openForm();
  await pressControl('Salvar');
  expect(screen.getByText('Informe o valor.')).toBeOnTheScreen();

  await saveAmount('620');

  expect(listEntries()).toHaveLength(1);
});

it('refuses a date more than a day ahead', async () => {
  await openForm();
  await pressControl(/^Data/);
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', new Date('2027-01-12T16:00:00.000Z'));

  await saveAmount('620');

  expect(screen.getByText('A data pode ser no máximo 24 horas à frente.')).toBeOnTheScreen();
});

it('books fuel without a trip to the only truck', async () => {
  const { listEntries } = await openForm({ records: { truck: [buildTruck()] } });
  await typeText('Litros', '100,5');
  await typeText('Hodômetro', '412.300');
  await pressControl('Tanque cheio', 'switch');

  await saveAmount('620');

  expect(listEntries()).toMatchObject([{ liters: 100.5, odometerKm: 412_300, fullTank: true, truckId: 'truck-1' }]);
});

it('drops invalid litres when the category is no longer Fuel', async () => {
  const { listEntries } = await openForm();
  await typeText('Litros', '99999');
  await saveAmount('620');

  await pressControl('Pedágio', 'radio');
  await pressControl('Salvar');

  expect(listEntries()).toMatchObject([{ categoryId: 'toll', liters: null }]);
});

it("hides the driver's pocket from an independent trucker", async () => {
  await openForm();

  expect(screen.queryByRole('switch', { name: /bolso/ })).toBeNull();
});

it("marks an expense as paid from the driver's own pocket", async () => {
  const { listEntries } = await openForm({ account: DRIVER_ACCOUNT });
  await pressControl('Paguei do meu bolso', 'switch');

  await saveAmount('200');

  expect(listEntries()).toMatchObject([{ paidByDriverId: 'driver-1' }]);
});

it('asks an owner which of several drivers paid', async () => {
  const driver = [buildDriver({ id: 'driver-2', name: 'Carlos' }), buildDriver({ id: 'driver-3', name: 'Denise' })];
  const { listEntries } = await openForm({ records: { driver } });
  await pressControl('Pago do bolso do motorista', 'switch');
  await pressControl('Denise');

  await saveAmount('200');

  expect(listEntries()).toMatchObject([{ paidByDriverId: 'driver-3' }]);
});

describe("a Freight entry that repeats the trip's freight", () => {
  async function saveFreight() {
    const app = await openForm({ records: { trip: [buildActiveTrip()] } });
    await pressControl('Receita', 'tab');
    await saveAmount('5000');
    return app;
  }

  it('becomes a payment when the user says so', async () => {
    const { getSession, listEntries } = await saveFreight();

    await pressControl('Sim, é pagamento');

    expect(getSession().records.listTripPayments('trip-1')).toMatchObject([{ amountCents: 500_000 }]);
    expect(listEntries()).toEqual([]);
  });

  it('stays revenue when the user says so', async () => {
    const { listEntries } = await saveFreight();

    await pressControl('Não, é receita nova');

    expect(listEntries()).toMatchObject([{ kind: 'revenue', amountCents: 500_000 }]);
  });
});

it('asks whether a part of the freight is a payment', async () => {
  const { getSession } = await openForm({ records: { trip: [buildActiveTrip()] } });
  await pressControl('Receita', 'tab');
  await saveAmount('3500');

  await pressControl('Sim, é pagamento');

  expect(getSession().records.listTripPayments('trip-1')).toMatchObject([
    { amountCents: 350_000, paymentType: 'advance' },
  ]);
});

it('warns that a payment keeps no receipt before the user answers', async () => {
  await openForm({ records: { trip: [buildActiveTrip()] } });
  await pressControl('Receita', 'tab');
  await pressControl('Galeria');

  await saveAmount('5000');

  expect(screen.getByText(/Pagamento não guarda recibo/)).toBeOnTheScreen();
});

it('deletes a picked file when the form is abandoned', async () => {
  const { services } = await openForm();
  const deleteTemporaryFile = jest.spyOn(services.fileStorage, 'deleteTemporaryFile');
  await pressControl('Galeria');

  await pressControl('Fechar');
  await pressControl('Sair sem salvar');

  expect(deleteTemporaryFile).toHaveBeenCalledWith(FAKE_PHOTO);
});

it('refuses a file over 10 MB', async () => {
  const { services } = await openForm();
  jest.mocked(services.mediaPicker.pickPhoto).mockResolvedValue({ ...FAKE_PHOTO, sizeBytes: LIMITS.maxMediaBytes + 1 });

  await pressControl('Galeria');

  expect(screen.getByText('O arquivo passa de 10 MB.')).toBeOnTheScreen();
});

it('refuses a sixth receipt', async () => {
  await openForm();

  for (let index = 0; index <= LIMITS.maxAttachmentsPerEntry; index++) await pressControl(/^PDF/);

  expect(screen.getByText('5 de 5')).toBeOnTheScreen();
  expect(screen.getByText(/aceita até 5 recibos/)).toBeOnTheScreen();
});

it('keeps the form and saves nothing when a receipt cannot be stored', async () => {
  const { services, listEntries } = await openForm();
  jest.spyOn(services.fileStorage, 'importFile').mockRejectedValue(new Error('no space left on device'));
  await pressControl('Galeria');

  await saveAmount('620');

  expect(listEntries()).toEqual([]);
  expect(screen.getByLabelText('Valor')).toHaveDisplayValue('620');
});
