import { createFakeServices } from '@test/fake-services';
import { type RecorderEvent, VoiceRecorder } from './voice-recorder';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createRecorder({ durationMs = 4_000 } = {}) {
  const services = createFakeServices();
  const file = { uri: 'file:///voice.m4a', mime: 'audio/mp4', sizeBytes: 1_000, durationMs } as const;
  const recording = { finish: jest.fn(async () => file), cancel: jest.fn(async () => {}) };
  const startRecording = jest.mocked(services.audio.startRecording).mockResolvedValue(recording);
  const recorder = new VoiceRecorder(services);
  const events: RecorderEvent[] = [];
  recorder.subscribeToEvents((event) => events.push(event));
  return { services, recorder, recording, startRecording, events };
}

describe('VoiceRecorder', () => {
  it('releases the microphone when the finger lifts before the recorder has opened', async () => {
    const { recorder, recording } = createRecorder();

    recorder.start('hold');
    await recorder.finish();

    expect(recording.finish).toHaveBeenCalledTimes(1);
  });

  it('reports a recording that is too short, and sends nothing', async () => {
    const { recorder, events } = createRecorder({ durationMs: 300 });

    recorder.start('hold');
    await recorder.finish();

    expect(events).toEqual([{ type: 'tooShort' }]);
  });

  it('cancels on release after a slide', async () => {
    const { recorder, recording, events } = createRecorder();
    recorder.start('hold');

    recorder.armCancel(true);
    await recorder.finish();

    expect(recording.cancel).toHaveBeenCalledTimes(1);
    expect(events).toEqual([]);
  });

  it('sends once when the limit is reached during a hold', async () => {
    const { recorder, startRecording, events } = createRecorder();
    recorder.start('hold');
    await flushPromises();

    startRecording.mock.calls[0]?.[0].onLimitReached();
    await flushPromises();
    await recorder.finish();

    expect(events).toMatchObject([{ type: 'recorded' }]);
  });

  it('records nothing when the permission prompt interrupts a hold', async () => {
    const { services, recorder, startRecording, events } = createRecorder();
    services.device.setPermission('microphone', 'denied');
    jest.mocked(services.permissions.requestPermission).mockResolvedValue('granted');

    recorder.start('hold');
    await flushPromises();

    expect(startRecording).not.toHaveBeenCalled();
    expect(events).toEqual([{ type: 'granted' }]);
  });

  it('can record again after the microphone failed to open', async () => {
    const { recorder, startRecording, events } = createRecorder();
    startRecording.mockRejectedValueOnce(new Error('the microphone is in use'));
    recorder.start('tap');
    await flushPromises();

    recorder.start('tap');
    await recorder.finish();

    expect(events).toMatchObject([{ type: 'failed' }, { type: 'recorded' }]);
  });
});
