import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { LIMITS } from '@/api/generated/limits';
import type { Recording, RecordingListeners } from '../audio';
import { readFileSize } from './file-storage';

const PROGRESS_INTERVAL_MS = 100;
const MAX_DURATION_MS = LIMITS.maxVoiceSeconds * 1000;
/** The meter reads from -160 to 0 dBFS; a quiet cab is near this level. */
const SILENCE_DECIBELS = -55;

// HIGH_QUALITY is AAC on both systems; LOW_QUALITY would record AMR on Android. Two minutes take under 1 MB.
const PRESET = RecordingPresets.HIGH_QUALITY;
const RECORDER_OPTIONS = {
  ...PRESET,
  ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function toLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export async function startRecording(listeners: RecordingListeners): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  await recorder.prepareToRecordAsync();
  recorder.record({ forDuration: LIMITS.maxVoiceSeconds });

  // A stopped recorder reports a duration of 0, so the last reading is kept.
  let durationMs = 0;
  let hasStopped = false;

  const progressTimer = setInterval(() => {
    const status = recorder.getStatus();
    durationMs = Math.min(MAX_DURATION_MS, Math.max(durationMs, status.durationMillis));
    listeners.onProgress({ durationMs, level: toLevel(status.metering) });
  }, PROGRESS_INTERVAL_MS);

  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished || hasStopped) return;
    hasStopped = true;
    clearInterval(progressTimer);
    listeners.onLimitReached();
  });

  async function stopRecorder(): Promise<string | null> {
    clearInterval(progressTimer);
    subscription.remove();
    try {
      if (!hasStopped) await recorder.stop();
      return recorder.uri;
    } finally {
      recorder.release();
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    }
  }

  return {
    async finish() {
      const uri = await stopRecorder();
      if (!uri) throw new Error('The audio recorder stopped without a file uri');
      return { uri, mime: 'audio/mp4', sizeBytes: await readFileSize(uri), durationMs };
    },
    async cancel() {
      await stopRecorder();
    },
  };
}
