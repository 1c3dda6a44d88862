import { fireEvent, screen } from 'expo-router/testing-library';
import type { Draft } from '@/domain/records';
import { buildReply } from './assistant-phone';
import { buildDraft } from './record-builders';
import { renderApp } from './render-app';
import { flushUpdates, pressControl, typeText } from './user-actions';

type RenderOptions = NonNullable<Parameters<typeof renderApp>[1]>;

/** The chat draws nothing until it has a height. */
export async function layOutChat() {
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await flushUpdates();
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
  await typeText('Mensagem', text);
  await pressControl('Enviar');
}
