import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import { buildAccount, createErrorResponse, type FakeApi } from '@test/fake-api';
import { buildTruck } from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';
import { FUEL_INPUT } from '@test/signed-in-phone';
import { saveRecord } from '@/data/commands/save-record';

function acceptAccountUpdates(api: FakeApi) {
  api.handlers['PATCH /account'] = ({ body }) => (api.account = buildAccount(body));
}

it('changes the name', async () => {
  acceptAccountUpdates((await renderApp('/settings')).api);
  await pressControl(/João Batista/);

  await typeText('Seu nome', 'João B. Lima ');
  await pressControl('Salvar');

  expect(screen.getByRole('button', { name: /João B\. Lima/ })).toBeOnTheScreen();
});

it('says that the current password is wrong', async () => {
  const handlers = { 'PATCH /account': () => createErrorResponse(401, 'invalid_credentials') };
  await renderApp('/settings/password/edit', { handlers });

  await typeText('Senha atual', 'errada');
  await typeText('Nova senha', 'boleia nova');
  await pressControl('Salvar');

  expect(screen.getByText('A senha atual está incorreta.')).toBeOnTheScreen();
});

it('asks for no current password when the account has none', async () => {
  await renderApp('/settings/password/edit', { account: buildAccount({ hasPassword: false }) });

  expect(screen.getByLabelText('Nova senha')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Senha atual')).toBeNull();
});

it('switches the language at once', async () => {
  await renderApp('/settings');

  await pressControl(/Idioma/);
  await pressControl('English');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('changes the time zone by its city', async () => {
  const { api, getSession } = await renderApp('/settings');
  acceptAccountUpdates(api);

  await pressControl(/Fuso horário/);
  await pressControl(/Cuiabá/);

  expect(getSession().getAccount().user.timeZone).toBe('America/Cuiaba');
});

it('gives a driver no time zone to change', async () => {
  await renderApp('/account', { account: DRIVER_ACCOUNT });

  expect(screen.getByText('Idioma')).toBeOnTheScreen();
  expect(screen.queryByText('Fuso horário')).toBeNull();
});

it('turns location sharing off', async () => {
  const { getSession } = await renderApp('/settings');

  await pressControl('Compartilhar localização', 'switch');

  expect(getSession().preferenceStore.getState().isLocationSharingEnabled).toBe(false);
});

it('leads to the system settings when the location permission is blocked', async () => {
  const { device, services } = await renderApp('/settings');
  device.setPermission('backgroundLocation', 'blocked');
  device.setForeground(true);
  await flushUpdates();

  await pressControl('Abrir ajustes do celular');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

it('opens the invite step for an empty account', async () => {
  await renderApp('/settings');

  await pressControl(/Entrar em uma frota/);

  expect(screen.getByLabelText('Código de convite')).toBeOnTheScreen();
});

it('offers no invite to an account with a truck', async () => {
  await renderApp('/settings', { records: { truck: [buildTruck()] } });

  expect(screen.queryByText('Entrar em uma frota')).toBeNull();
});

it('warns of unsent changes before signing out', async () => {
  const { device, getSession } = await renderApp('/settings');
  act(() => {
    device.setOnline(false);
    saveRecord(getSession(), 'entry', FUEL_INPUT);
  });

  await pressControl('Sair da conta');

  expect(screen.getByText(/Falta enviar: 1 alteração\. Fica tudo guardado/)).toBeOnTheScreen();
});

it('tells a driver what stays with the fleet after a deletion', async () => {
  await renderApp('/settings/delete-account', { account: DRIVER_ACCOUNT });

  expect(screen.getByText('O que fica com a frota')).toBeOnTheScreen();
});

it('keeps the session when the deletion fails', async () => {
  await renderApp('/settings/delete-account');

  await pressControl('Excluir minha conta');
  await pressControl('Excluir de vez');

  expect(screen.getByText(/O serviço está fora do ar/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings/delete-account');
});

it("states the server's retention period for tracks", async () => {
  await renderApp('/settings/data');

  expect(screen.getByText('90 dias')).toBeOnTheScreen();
});
