import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { startRecording } from './audio-recording';

jest.mock('./file-storage', () => ({ readFileSize: async () => 3_000 }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: {}, android: {} } },
  setAudioModeAsync: jest.fn(),
}));

async function startTestRecording() {
  const recorder = {
    uri: 'file:///cache/voice.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    getStatus: jest.fn(() => ({ durationMillis: 4_000, metering: -11 })),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(recorder);
  const listeners = { onProgress: jest.fn(), onLimitReached: jest.fn() };
  const recording = await startRecording(listeners);
  jest.advanceTimersByTime(100);
  const reachLimit = () => recorder.addListener.mock.lastCall[1]({ isFinished: true });
  return { recorder, listeners, recording, reachLimit };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('limits the recorder to two minutes', async () => {
  const { recorder } = await startTestRecording();

  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 120 });
});

it('reports the duration and a level between 0 and 1', async () => {
  const { listeners } = await startTestRecording();

  expect(listeners.onProgress).toHaveBeenCalledWith({ durationMs: 4_000, level: 0.8 });
});

it('gives the file when finished', async () => {
  const { recording } = await startTestRecording();

  const file = await recording.finish();

  expect(file).toEqual({ uri: 'file:///cache/voice.m4a', mime: 'audio/mp4', sizeBytes: 3_000, durationMs: 4_000 });
});

it('reports the limit once', async () => {
  const { listeners, reachLimit } = await startTestRecording();

  reachLimit();
  reachLimit();

  expect(listeners.onLimitReached).toHaveBeenCalledTimes(1);
});

it('keeps the duration after the recorder has stopped by itself', async () => {
  const { recorder, recording, reachLimit } = await startTestRecording();
  recorder.getStatus.mockReturnValue({ durationMillis: 0 });
  jest.advanceTimersByTime(100);
  reachLimit();

  expect((await recording.finish()).durationMs).toBe(4_000);
});

it('releases the microphone on cancel', async () => {
  const { recorder, recording } = await startTestRecording();

  await recording.cancel();

  expect(recorder.release).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});
