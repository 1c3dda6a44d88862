import { buildActiveTrip, buildDraft, buildEntry, buildFinishedTrip } from '@test/record-builders';
import { advanceTime, pressButton, renderAssistant, typeAndSend } from '@test/render-assistant';
import { fireEvent, screen } from 'expo-router/testing-library';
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

    await pressButton('Informar o valor');
    fireEvent.changeText(screen.getByLabelText('Valor'), '87,30');
    await pressButton('Usar este valor');
    await pressButton('Confirmar');

    expect(records.listEntries()).toMatchObject([{ amountCents: 8_730 }]);
  });

  it('takes the kind of the category that the user picks', async () => {
    const records = await renderDraft();

    await pressButton(/^Categoria: Combustível/);
    await pressButton(/^Frete/);
    await pressButton('Confirmar');

    expect(records.listEntries()).toMatchObject([{ categoryId: 'freight', kind: 'revenue' }]);
  });

  it('shows the new profit and cost per km of the trip after Confirm', async () => {
    const trip = buildActiveTrip({ drivenKm: 620 });
    await renderDraft({ drafts: [buildDraft({ tripId: trip.id })], records: { trip: [trip] } });

    await pressButton('Confirmar');

    expect(screen.getByLabelText(/^Lucro da viagem: R\$\s4\.380,00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Custo por km: R\$\s1,00/)).toBeOnTheScreen();
  });

  it('is open again after Undo, with no entry', async () => {
    const records = await renderDraft();
    await pressButton('Confirmar');

    await pressButton('Desfazer');

    expect(records.listEntries()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeEnabled();
  });

  it('stops offering Undo after its duration', async () => {
    await renderDraft();
    await pressButton('Descartar');
    expect(screen.getByRole('button', { name: 'Desfazer' })).toBeOnTheScreen();

    await advanceTime(DRAFT_UNDO_DURATION_MS);

    expect(screen.queryByRole('button', { name: 'Desfazer' })).toBeNull();
  });

  it('saves the draft from the entry form after Edit', async () => {
    const records = await renderDraft({ drafts: [buildDraft({ liters: 100, receiptKey: 'nfce-1' })] });

    await pressButton('Editar');
    await pressButton(/^Salvar/);

    expect(records.listEntries()).toMatchObject([{ liters: 100, receiptKey: 'nfce-1', source: 'text' }]);
    expect(screen.getByRole('button', { name: /^Combustível · .*Salvo$/ })).toBeOnTheScreen();
  });

  it('warns of a receipt that was already entered', async () => {
    const receiptKey = 'nfce-1';

    await renderDraft({ drafts: [buildDraft({ receiptKey })], records: { entry: [buildEntry({ receiptKey })] } });

    expect(screen.getByText(/Este recibo já foi lançado/)).toBeOnTheScreen();
  });

  it('saves an advance as new revenue when the user says so', async () => {
    const records = await renderDraft({ drafts: [ADVANCE], records: { trip: [buildActiveTrip()] } });

    await pressButton('É uma receita nova');
    await pressButton('Confirmar');

    expect(records.listRecords('payment')).toEqual([]);
    expect(records.listTripEntries('trip-1')).toHaveLength(2);
  });

  it('saves an advance on the trip that the user picks', async () => {
    const trips = [buildActiveTrip(), buildFinishedTrip({ id: 'trip-2', originName: 'Jataí, GO' })];
    const records = await renderDraft({ drafts: [ADVANCE], records: { trip: trips } });

    await pressButton(/^Viagem: Sorriso/);
    await pressButton(/^Jataí/);
    await pressButton('Confirmar');

    expect(records.listRecords('payment')).toMatchObject([{ tripId: 'trip-2', paymentType: 'advance' }]);
  });
});
