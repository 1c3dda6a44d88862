import { createErrorResponse } from '@test/fake-api';
import { PAID_ACCOUNT } from '@test/render-app';
import { advanceTime, pressButton, renderAssistant, typeAndSend } from '@test/render-assistant';
import { act, screen } from 'expo-router/testing-library';

const ROUTE = 'POST /assistant/messages';

describe('Assistant', () => {
  it('puts a tapped example in the composer without sending it', async () => {
    const { api } = await renderAssistant();

    await pressButton('Abasteci 620 reais, 100 litros');

    expect(screen.getByLabelText('Mensagem')).toHaveDisplayValue('Abasteci 620 reais, 100 litros');
    expect(api.requests).not.toContain(ROUTE);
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
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeOnTheScreen();
  });

  it('drafts a failed message on Retry', async () => {
    const { api } = await renderAssistant();
    const answerMessage = api.handlers[ROUTE]!;
    api.handlers[ROUTE] = () => createErrorResponse(502, 'processing_failed');
    await typeAndSend();
    api.handlers[ROUTE] = answerMessage;

    await pressButton('Tentar de novo');

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeOnTheScreen();
  });

  it('says why a PDF is unreadable, and offers no Retry', async () => {
    await renderAssistant({ handlers: { [ROUTE]: () => createErrorResponse(422, 'password_protected_pdf') } });

    await pressButton('Enviar PDF');

    expect(screen.getByText(/O PDF tem senha/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tentar de novo' })).toBeNull();
  });

  it('refuses a PDF over 10 MB before queueing it', async () => {
    const { services } = await renderAssistant();
    const pdf = { uri: 'file:///big.pdf', mime: 'application/pdf', sizeBytes: 11_000_000, name: 'big.pdf' } as const;
    jest.mocked(services.mediaPicker.pickPdf).mockResolvedValue(pdf);

    await pressButton('Enviar PDF');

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
