import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl } from '@test/user-actions';
import { buildEntry } from '@test/record-builders';
import { renderApp } from '@test/render-app';
import { FUEL_INPUT } from '@test/signed-in-phone';
import { deleteRecord } from '@/data/commands/delete-record';
import { saveRecord } from '@/data/commands/save-record';
import type { RejectionCode } from '@/data/records/outbox';

async function renderRejectedEntry(code: RejectionCode) {
  const app = await renderApp('/settings/sync');
  app.api.rejections.set('entry-1', code);
  act(() => void saveRecord(app.getSession(), 'entry', FUEL_INPUT));
  await flushUpdates();
  return app;
}

it('names a pending entry by its category and amount', async () => {
  const { device, getSession } = await renderApp('/settings/sync');

  act(() => {
    device.setOnline(false);
    saveRecord(getSession(), 'entry', FUEL_INPUT);
  });
  await flushUpdates();

  expect(screen.getByText('Combustível · R$ 620,00')).toBeOnTheScreen();
  expect(screen.getByText('Lançamento · inclusão')).toBeOnTheScreen();
});

it("names a pending delete from the server's copy", async () => {
  const entry = buildEntry({ id: 'entry-1', tripId: null, categoryId: 'toll', amountCents: 5_880 });
  const { getSession } = await renderApp('/settings/sync', { records: { entry: [entry] } });

  act(() => void deleteRecord(getSession(), 'entry', 'entry-1'));
  await flushUpdates();

  expect(screen.getByText('Pedágio · R$ 58,80')).toBeOnTheScreen();
  expect(screen.getByText('Lançamento · exclusão')).toBeOnTheScreen();
});

it('opens the form of a rejected entry', async () => {
  await renderRejectedEntry('invalid');

  await pressControl('Editar');

  expect(screen).toHavePathname('/entries/entry-1/edit');
});

it("opens Plan for a change beyond the plan's limit", async () => {
  await renderRejectedEntry('plan_limit');

  await pressControl('Ver plano');

  expect(screen).toHavePathname('/plan');
});

it('keeps a rejected change when the discard is cancelled', async () => {
  const { getSession } = await renderRejectedEntry('invalid');

  await pressControl('Descartar');
  await pressControl('Cancelar');

  expect(getSession().records.getRecord('entry', 'entry-1')).toBeDefined();
});

it('sends rejected changes again', async () => {
  const { api } = await renderRejectedEntry('forbidden');
  api.rejections.clear();

  await pressControl('Reenviar');

  expect(screen.getByText('Tudo sincronizado')).toBeOnTheScreen();
});

it('says that a manual sync failed', async () => {
  const { api } = await renderApp('/settings/sync');
  delete api.handlers['GET /sync'];

  await pressControl('Sincronizar agora');

  expect(screen.getByText('Não deu para sincronizar')).toBeOnTheScreen();
});
