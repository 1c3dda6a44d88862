import { buildActiveTrip } from '@test/record-builders';
import { renderApp } from '@test/render-app';
import { createAssistantHandlers, layOutChat, renderAssistant, typeAndSend } from '@test/render-assistant';
import { flushUpdates, pressControl } from '@test/user-actions';
import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

async function recordByTaps() {
  await pressControl('Gravar áudio');
  await pressControl('Enviar áudio');
}

describe('voice messages', () => {
  it('opens the Assistant with a draft when a hold on Home is released', async () => {
    await renderApp('/', { handlers: createAssistantHandlers(), records: { trip: [buildActiveTrip()] } });

    act(() => fireGestureHandler(getByGestureTestId('speak-expense'), [{ state: State.ACTIVE }, { state: State.END }]));
    await flushUpdates();
    await layOutChat();

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeOnTheScreen();
  });

  it('records between two taps and shows the transcript', async () => {
    const reply = { transcript: 'Abasteci 620 reais', drafts: [] };
    await renderAssistant({ handlers: { 'POST /assistant/messages': () => reply } });

    await recordByTaps();

    expect(screen.getByText('“Abasteci 620 reais”')).toBeOnTheScreen();
  });

  it('starts no recording on the second tap of a double tap on Send', async () => {
    const { services } = await renderAssistant();
    await typeAndSend();

    await pressControl('Gravar áudio');

    expect(services.audio.startRecording).not.toHaveBeenCalled();
  });

  it('plays a sent message', async () => {
    const { services } = await renderAssistant();
    await recordByTaps();

    await pressControl('Ouvir áudio de 0:04');

    expect(services.audio.startPlayback).toHaveBeenCalledWith(expect.stringMatching(/\.m4a$/), expect.anything());
  });

  it('offers the system settings when the microphone is blocked', async () => {
    const { device, services } = await renderAssistant();
    device.setPermission('microphone', 'blocked');

    await pressControl('Gravar áudio');
    await pressControl('Abrir ajustes do celular');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });
});
