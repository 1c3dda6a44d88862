import { buildActiveTrip, buildDraft, buildEntry, buildFinishedTrip } from '@test/record-builders';
import { DRIVER_ACCOUNT } from '@test/render-app';
import { renderAssistant, typeAndSend } from '@test/render-assistant';
import { pressControl, typeText } from '@test/user-actions';
import { act, screen } from 'expo-router/testing-library';
import { DRAFT_UNDO_DURATION_MS } from '@/data/assistant/clean-up-messages';

const ADVANCE = buildDraft({
  kind: 'revenue',
  categoryId: 'freight',
  amountCents: 300_000,
  paymentType: 'advance',
  tripId: 'trip-1',
});

async function renderDraft(options: Parameters<typeof renderAssistant>[0] = {}) {
  const { getSession } = await renderAssistant(options);
  await typeAndSend();
  return getSession().records;
}

describe('draft card', () => {
  it('shows the litres and the price per litre', async () => {
    await renderDraft({ drafts: [buildDraft({ liters: 100 })] });

    expect(screen.getByText(/100\sL · R\$\s6,20\/L/)).toBeOnTheScreen();
  });

  it('blocks Confirm until an unread amount is entered', async () => {
    const records = await renderDraft({ drafts: [buildDraft({ amountCents: null })] });
    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();

    await pressControl('Informar o valor');
    await typeText('Valor', '87,30');
    await pressControl('Usar este valor');
    await pressControl('Confirmar');

    expect(records.listEntries()).toMatchObject([{ amountCents: 8_730 }]);
  });

  it('takes the kind of the category that the user picks', async () => {
    const records = await renderDraft();

    await pressControl(/^Categoria: Combustível/);
    await pressControl(/^Frete/);
    await pressControl('Confirmar');

    expect(records.listEntries()).toMatchObject([{ categoryId: 'freight', kind: 'revenue' }]);
  });

  it('shows the new profit and cost per km of the trip after Confirm', async () => {
    const trip = buildActiveTrip({ drivenKm: 620 });
    await renderDraft({ drafts: [buildDraft({ tripId: trip.id })], records: { trip: [trip] } });

    await pressControl('Confirmar');

    expect(screen.getByLabelText(/^Lucro da viagem: R\$\s4\.380,00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Custo por km: R\$\s1,00/)).toBeOnTheScreen();
  });

  it('is open again after Undo, with no entry', async () => {
    const records = await renderDraft();
    await pressControl('Confirmar');

    await pressControl('Desfazer');

    expect(records.listEntries()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeEnabled();
  });

  it('stops offering Undo after its duration', async () => {
    await renderDraft();
    await pressControl('Descartar');
    expect(screen.getByRole('button', { name: 'Desfazer' })).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(DRAFT_UNDO_DURATION_MS));

    expect(screen.queryByRole('button', { name: 'Desfazer' })).toBeNull();
  });

  it('saves the draft from the entry form after Edit', async () => {
    const records = await renderDraft({ drafts: [buildDraft({ liters: 100, receiptKey: 'nfce-1' })] });

    await pressControl('Editar');
    await pressControl(/^Salvar/);

    expect(records.listEntries()).toMatchObject([{ liters: 100, receiptKey: 'nfce-1', source: 'text' }]);
    expect(screen.getByRole('button', { name: /^Combustível · .*Salvo$/ })).toBeOnTheScreen();
  });

  it('warns of a receipt that was already entered', async () => {
    const receiptKey = 'nfce-1';

    await renderDraft({ drafts: [buildDraft({ receiptKey })], records: { entry: [buildEntry({ receiptKey })] } });

    expect(screen.getByText(/Este recibo já foi lançado/)).toBeOnTheScreen();
  });

  it("saves a driver's draft on their trip, in their name", async () => {
    const drafts = [buildDraft({ tripId: 'trip-1' })];
    const records = await renderDraft({ account: DRIVER_ACCOUNT, drafts, records: { trip: [buildActiveTrip()] } });

    await pressControl('Confirmar');

    expect(records.listTripEntries('trip-1')).toContainEqual(
      expect.objectContaining({ amountCents: 62_000, createdBy: DRIVER_ACCOUNT.user.id }),
    );
  });
});

describe('payment draft', () => {
  it('shows what is left to receive', async () => {
    await renderDraft({ drafts: [ADVANCE], records: { trip: [buildActiveTrip()] } });

    expect(screen.getByText(/Fica a receber R\$\s2\.000,00/)).toBeOnTheScreen();
  });

  it('says before Confirm that its proof stays only in the chat', async () => {
    await renderAssistant({ drafts: [ADVANCE], records: { trip: [buildActiveTrip()] } });

    await pressControl('Enviar PDF');

    expect(screen.getByText('O arquivo fica só na conversa.')).toBeOnTheScreen();
  });

  it('stays a payment of the trip that the user picked, after Edit', async () => {
    const drafts = [buildDraft({ kind: 'revenue', categoryId: 'freight', amountCents: 123_400 })];
    const records = await renderDraft({ drafts, records: { trip: [buildFinishedTrip({ originName: 'Jataí, GO' })] } });
    await pressControl(/É pagamento de um frete/);
    await pressControl(/^Jataí/);

    await pressControl('Editar');
    await pressControl('Salvar');
    await pressControl('Sim, é pagamento');

    expect(records.listRecords('payment')).toMatchObject([{ tripId: 'trip-1', amountCents: 123_400 }]);
  });

  it('saves an advance as new revenue when the user says so', async () => {
    const records = await renderDraft({ drafts: [ADVANCE], records: { trip: [buildActiveTrip()] } });

    await pressControl(/É uma receita nova/);
    await pressControl('Confirmar');

    expect(records.listRecords('payment')).toEqual([]);
    expect(records.listTripEntries('trip-1')).toHaveLength(2);
  });

  it('saves an advance on the trip that the user picks', async () => {
    const trips = [buildActiveTrip(), buildFinishedTrip({ id: 'trip-2', originName: 'Jataí, GO' })];
    const records = await renderDraft({ drafts: [ADVANCE], records: { trip: trips } });

    await pressControl(/^Viagem: Sorriso/);
    await pressControl(/^Jataí/);
    await pressControl('Confirmar');

    expect(records.listRecords('payment')).toMatchObject([{ tripId: 'trip-2', paymentType: 'advance' }]);
  });
});
