import { act, screen } from '@testing-library/react-native';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import {
  buildActiveTrip,
  buildAttachment,
  buildEntry,
  buildFinishedTrip,
  buildSettlement,
} from '@test/record-builders';
import { DRIVER_ACCOUNT, renderApp } from '@test/render-app';
import { updateRecord } from '@/data/commands/save-record';

const ENTRY = buildEntry({ id: 'entry-1' });
const URL = '/entries/entry-1/edit';

it("keeps another phone's change to a field that the user did not edit", async () => {
  const { api, getSession } = await renderApp(URL, { records: { entry: [ENTRY] } });
  await typeText('Valor', '650');
  api.putRecords('entry', { ...ENTRY, note: 'Posto Trevão', updatedAt: '2027-01-11T14:59:00.000Z' });
  await act(() => getSession().sync.syncNow());

  await pressControl('Salvar');

  expect(getSession().records.getRecord('entry', 'entry-1')).toMatchObject({
    amountCents: 65_000,
    note: 'Posto Trevão',
  });
});

it('restores a deleted entry on Undo', async () => {
  const { getSession } = await renderApp(URL, { records: { entry: [ENTRY] } });
  await pressControl('Excluir lançamento');
  expect(getSession().records.listEntries()).toEqual([]);

  await pressControl('Desfazer');

  expect(getSession().records.listEntries()).toHaveLength(1);
});

describe('with a PDF receipt', () => {
  const options = {
    records: { entry: [ENTRY], attachment: [buildAttachment({ mime: 'application/pdf' })] },
    handlers: { 'GET /media/media-1': () => new Response('%PDF') },
  };

  it('opens the downloaded file', async () => {
    const { services } = await renderApp(URL, options);
    await flushUpdates();

    await pressControl('Recibo em PDF: Enviado');

    expect(services.sharing.openPdf).toHaveBeenCalledWith(expect.stringMatching(/\.pdf$/));
  });

  it('downloads it on Retry after a failure', async () => {
    const { api } = await renderApp(URL, { records: options.records });
    await flushUpdates();
    Object.assign(api.handlers, options.handlers);

    await pressControl('Tentar de novo');

    expect(screen.getByRole('button', { name: 'Recibo em PDF: Enviado' })).toBeEnabled();
  });

  it('removes it only at Save', async () => {
    const { getSession } = await renderApp(URL, options);
    await pressControl('Remover recibo');
    expect(getSession().records.listEntryAttachments('entry-1')).toHaveLength(1);

    await pressControl('Salvar');

    expect(getSession().records.listEntryAttachments('entry-1')).toEqual([]);
  });
});

it("changes the trip's freight through its Freight entry", async () => {
  const { getSession } = await renderApp('/entries/freight-trip-1/edit', { records: { trip: [buildActiveTrip()] } });
  await typeText('Valor', '5200');

  await pressControl('Salvar');

  expect(getSession().records.getRecord('trip', 'trip-1')?.freightCents).toBe(520_000);
});

it("shows a driver another person's entry read-only", async () => {
  await renderApp(URL, { account: DRIVER_ACCOUNT, records: { entry: [{ ...ENTRY, createdBy: 'user-2' }] } });

  expect(screen.getByText(/Lançado por outra pessoa/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Salvar' })).toBeNull();
});

it('explains why a commission is read-only', async () => {
  const settlement = buildSettlement({ items: [{ type: 'commission', sourceId: 'trip-1', amountCents: 63_000 }] });

  await renderApp('/entries/commission-trip-1/edit', {
    records: { trip: [buildFinishedTrip()], settlement: [settlement] },
  });

  expect(screen.getByText(/A comissão vem de um acerto fechado/)).toBeOnTheScreen();
});

it('says that a closed settlement holds the entry', async () => {
  const settlement = buildSettlement({ items: [{ type: 'expense', sourceId: 'entry-1', amountCents: 62_000 }] });

  await renderApp(URL, { records: { entry: [ENTRY], settlement: [settlement] } });

  expect(screen.getByText(/Já entrou em um acerto fechado/)).toBeOnTheScreen();
});

it('shows why the server rejected the entry', async () => {
  const { api, getSession } = await renderApp(URL, { records: { entry: [ENTRY] } });
  api.rejections.set('entry-1', 'forbidden');

  act(() => void updateRecord(getSession(), 'entry', 'entry-1', { note: 'Arla' }));
  await flushUpdates();

  expect(screen.getByText(/só o dono da frota pode fazer essa alteração/)).toBeOnTheScreen();
});

it('says that an unknown entry no longer exists', async () => {
  await renderApp(URL);

  expect(screen.getByText('Isso não existe mais')).toBeOnTheScreen();
});
