import { createErrorResponse } from '@test/fake-api';
import { buildActiveTrip, buildDraft } from '@test/record-builders';
import { PAID_ACCOUNT, renderApp } from '@test/render-app';
import { createAssistantHandlers, layOutChat, renderAssistant, typeAndSend } from '@test/render-assistant';
import { flushUpdates, pressControl, typeText } from '@test/user-actions';
import { act, fireEvent, screen } from 'expo-router/testing-library';

const ROUTE = 'POST /assistant/messages';

describe('Assistant', () => {
  it('puts a tapped example in the composer without sending it', async () => {
    const { api } = await renderAssistant();

    await pressControl('Abasteci 620 reais, 100 litros');

    expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue('Abasteci 620 reais, 100 litros');
    expect(api.requests).not.toContain(ROUTE);
  });

  it('sends one message on a double tap', async () => {
    const { api } = await renderAssistant();
    await typeText('Mensagem', 'abasteci 620 reais');
    const sendButton = screen.getByRole('button', { name: 'Enviar' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await flushUpdates();

    expect(api.requests.filter((route) => route === ROUTE)).toHaveLength(1);
  });

  it('shows the draft of a typed message without waiting for a position', async () => {
    const { services } = await renderAssistant();
    jest.mocked(services.location.getCurrentPosition).mockReturnValue(new Promise(() => {}));

    await typeAndSend();

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeOnTheScreen();
  });

  it('names the position of a message that is sent while the cities download', async () => {
    const cities = [{ name: 'Jataí', state: 'GO', lat: -17.88, lng: -51.71 }];
    let finishDownload = () => {};
    const download = new Promise((resolve) => (finishDownload = () => resolve({ cities })));
    const { services } = await renderAssistant({
      drafts: [buildDraft({ placeName: null, lat: null, lng: null })],
      handlers: { 'GET /cities': () => download },
    });
    jest.mocked(services.location.getCurrentPosition).mockResolvedValue({ lat: -17.9, lng: -51.7 });
    await typeAndSend();

    finishDownload();
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Local: Jataí, GO' })).toBeOnTheScreen();
  });

  it('saves a photographed receipt in three touches from Home', async () => {
    const records = { trip: [buildActiveTrip()] };
    const { getSession } = await renderApp('/', { handlers: createAssistantHandlers(), records });

    await pressControl('Fotografar recibo');
    await pressControl('Tirar foto');
    await layOutChat();
    await pressControl('Confirmar');

    expect(getSession().records.listEntries()).toContainEqual(expect.objectContaining({ source: 'photo' }));
  });

  it('answers a message that is no entry with an example', async () => {
    await renderAssistant({ drafts: [] });

    await typeAndSend('bom dia');

    expect(screen.getByText(/Tente algo como/)).toBeOnTheScreen();
  });

  it('labels a message sent offline, and drafts it on reconnection', async () => {
    const { device } = await renderAssistant();
    act(() => device.setOnline(false));
    await typeAndSend();
    expect(screen.getByText('Será processado quando houver sinal')).toBeOnTheScreen();

    act(() => device.setOnline(true));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeOnTheScreen();
  });

  it('drafts a failed message on Retry', async () => {
    const { api } = await renderAssistant();
    const answerMessage = api.handlers[ROUTE]!;
    api.handlers[ROUTE] = () => createErrorResponse(502, 'processing_failed');
    await typeAndSend();
    api.handlers[ROUTE] = answerMessage;

    await pressControl('Tentar de novo');

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeOnTheScreen();
  });

  it('says why a PDF is unreadable, and offers no Retry', async () => {
    await renderAssistant({ handlers: { [ROUTE]: () => createErrorResponse(422, 'password_protected_pdf') } });

    await pressControl('Enviar PDF');

    expect(screen.getByText(/O PDF tem senha/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tentar de novo' })).toBeNull();
  });

  it('refuses a PDF over 10 MB before queueing it', async () => {
    const { services } = await renderAssistant();
    const pdf = { uri: 'file:///big.pdf', mime: 'application/pdf', sizeBytes: 11_000_000, name: 'big.pdf' } as const;
    jest.mocked(services.mediaPicker.pickPdf).mockResolvedValue(pdf);

    await pressControl('Enviar PDF');

    expect(screen.getByText('O arquivo passa de 10 MB.')).toBeOnTheScreen();
    expect(screen.queryByText('big.pdf')).toBeNull();
  });

  it('keeps a text that is too long in the composer', async () => {
    await renderAssistant();

    await typeAndSend('a'.repeat(2_001));

    expect(screen.getByText(/passa de 2000 caracteres/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue('a'.repeat(2_001));
  });

  it('shows no message count on the paid tier', async () => {
    await renderAssistant({ account: PAID_ACCOUNT });

    expect(screen.queryByLabelText(/mensagens grátis/)).toBeNull();
  });
});
