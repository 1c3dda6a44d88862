import { LIMITS } from '@/api/generated/limits';
import type { Recording, RecordingListeners } from '@/services/audio';

const PROGRESS_INTERVAL_MS = 100;
const MAX_DURATION_MS = LIMITS.maxVoiceSeconds * 1000;

function readPeakLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
}

export async function startBrowserRecording(listeners: RecordingListeners): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
  const recordedBlob = new Promise<Blob>((resolve) => (recorder.ondataavailable = (event) => resolve(event.data)));
  const startedAtMs = Date.now();
  let durationMs = 0;
  recorder.start();

  const progressTimer = setInterval(() => {
    durationMs = Math.min(MAX_DURATION_MS, Date.now() - startedAtMs);
    listeners.onProgress({ durationMs, level: readPeakLevel(analyser) });
    if (durationMs === MAX_DURATION_MS) {
      stopRecorder();
      listeners.onLimitReached();
    }
  }, PROGRESS_INTERVAL_MS);

  function stopRecorder(): void {
    if (recorder.state === 'inactive') return;
    clearInterval(progressTimer);
    recorder.stop();
    stream.getTracks().forEach((track) => track.stop());
    void audioContext.close();
  }

  return {
    async finish() {
      stopRecorder();
      const blob = await recordedBlob;
      return { uri: URL.createObjectURL(blob), mime: 'audio/webm', sizeBytes: blob.size, durationMs };
    },
    cancel: async () => stopRecorder(),
  };
}
