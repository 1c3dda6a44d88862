import { act, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import { createErrorResponse } from '@test/fake-api';
import { FAKE_PHOTO } from '@test/fake-services';
import { buildDriver } from '@test/record-builders';
import { PAID_ACCOUNT, renderApp } from '@test/render-app';

const CARLOS = buildDriver({ id: 'driver-2', name: 'Carlos Souza', userId: 'user-2' });
const NO_FIELDS = { name: null, licenceNumber: null, licenceCategory: null, licenceExpiry: null };

function renderForm(readLicence: () => unknown = () => NO_FIELDS) {
  const handlers = { 'POST /media': () => ({ storageKey: 'key-1' }), 'POST /assistant/licence': readLicence };
  return renderApp('/registry/drivers/new?id=driver-9', { account: PAID_ACCOUNT, handlers });
}

async function scanLicence() {
  await pressControl('Ler CNH');
  await pressControl('Tirar foto');
  await flushUpdates();
}

describe('a licence scan', () => {
  it('fills the fields that were read and keeps a typed one that was not', async () => {
    await renderForm(() => ({ ...NO_FIELDS, licenceExpiry: '2035-05-15' }));
    await typeText('Nome', 'Carlos');

    await scanLicence();

    expect(screen.getByLabelText('Validade')).toHaveDisplayValue('15/05/2035');
    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Carlos');
  });

  it('reads the same photo again on Retry', async () => {
    const { api } = await renderForm(() => createErrorResponse(503, 'queue_full'));
    await scanLicence();
    api.handlers['POST /assistant/licence'] = () => ({ ...NO_FIELDS, name: 'Carlos Souza' });

    await pressControl('Tentar de novo');

    expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Carlos Souza');
  });

  it('asks for another photo when no field was read', async () => {
    await renderForm();

    await scanLicence();

    expect(screen.getByText(/Tire outra foto/)).toBeOnTheScreen();
  });

  it('deletes the photo once it is read', async () => {
    const { services } = await renderForm(() => ({ ...NO_FIELDS, name: 'Carlos Souza' }));
    const deleteTemporaryFile = jest.spyOn(services.fileStorage, 'deleteTemporaryFile');

    await scanLicence();

    expect(deleteTemporaryFile).toHaveBeenCalledWith(FAKE_PHOTO);
  });

  it('says that it needs a connection while offline', async () => {
    const { device } = await renderForm();

    act(() => device.setOnline(false));

    expect(screen.getByText(/A leitura precisa de conexão/)).toBeOnTheScreen();
  });

  it('opens the Plan screen on the free tier', async () => {
    await renderApp('/registry/drivers/driver-1/edit');

    await pressControl('Ler CNH');

    expect(routerScreen).toHavePathname('/plan');
  });
});

it('saves a failing check digit and a past expiry, with warnings', async () => {
  const { getSession, device } = await renderForm();
  act(() => device.setOnline(false));
  await typeText('Nome', 'Carlos Souza');
  await typeText('Nº de registro da CNH', '12345678901');
  await typeText('Validade', '10012027');
  expect(screen.getByText(/Este número não confere/)).toBeOnTheScreen();
  expect(screen.getByText('CNH venceu em 10 jan 2027')).toBeOnTheScreen();

  await pressControl('Salvar');

  expect(getSession().records.getRecord('driver', 'driver-9')).toMatchObject({
    licenceNumber: '12345678901',
    licenceExpiry: '2027-01-10',
  });
});

it('promises the invite code for the next sync after an offline save', async () => {
  const { device } = await renderForm();
  act(() => device.setOnline(false));
  await typeText('Nome', 'Carlos Souza');

  await pressControl('Salvar');

  expect(screen.getByText('O código chega na próxima sincronização.')).toBeOnTheScreen();
});

it('archives a driver only after a confirmation', async () => {
  const { getSession } = await renderApp('/registry/drivers/driver-2/edit', { records: { driver: [CARLOS] } });
  const isArchived = () => getSession().records.getRecord('driver', 'driver-2')?.archived;
  await pressControl('Arquivar');
  expect(isArchived()).toBe(false);

  await pressControl('Arquivar e encerrar acesso');

  expect(isArchived()).toBe(true);
});

it("offers no Archive for the owner's own driver", async () => {
  await renderApp('/registry/drivers/driver-1/edit');

  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('João Batista');
  expect(screen.queryByRole('button', { name: 'Arquivar' })).toBeNull();
});
