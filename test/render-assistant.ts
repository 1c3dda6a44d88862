import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { Draft } from '@/domain/records';
import { buildReply } from './assistant-phone';
import { buildDraft } from './record-builders';
import { renderApp } from './render-app';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[1]>;

export const advanceTime = (durationMs = 100) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** The chat draws nothing until it has a height. */
export async function layOutChat() {
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await advanceTime();
}

export function createAssistantHandlers(drafts: Draft[] = [buildDraft()]) {
  return {
    'POST /media': () => ({ storageKey: 'key-1' }),
    'POST /assistant/messages': () => buildReply(...drafts),
  };
}

/** The Assistant tab, over a server that answers every message with `drafts`. */
export async function renderAssistant({ drafts, handlers, ...options }: RenderOptions & { drafts?: Draft[] } = {}) {
  const app = await renderApp('/assistant', {
    ...options,
    handlers: { ...createAssistantHandlers(drafts), ...handlers },
  });
  await layOutChat();
  return app;
}

export async function typeAndSend(text = 'abasteci 620 reais') {
  fireEvent.changeText(screen.getByLabelText('Mensagem'), text);
  await pressButton('Enviar');
}
