import { createStore } from 'zustand/vanilla';
import { createWaveform } from '@/domain/waveform';
import type { Recording, VoiceFile } from '@/services/audio';
import type { PermissionStatus } from '@/services/permissions';
import type { Services } from '@/services/services';

const MIN_DURATION_MS = 700;
const WAVEFORM_BAR_COUNT = 26;

export interface VoiceNote {
  file: VoiceFile;
  /** `WAVEFORM_BAR_COUNT` values from 0 to 1. */
  levels: number[];
}

/** `hold` ends when the finger lifts, `tap` with a second tap. */
type RecordingMode = 'hold' | 'tap';

export type RecorderEvent =
  | { type: 'recorded'; note: VoiceNote }
  | { type: 'denied'; status: Exclude<PermissionStatus, 'granted'> }
  | { type: 'tooShort' | 'granted' | 'failed' };

interface RecorderState {
  /** null while idle. */
  mode: RecordingMode | null;
  durationMs: number;
  levels: number[];
  /** The finger has slid far enough for its release to cancel. */
  isCancelArmed: boolean;
}

const IDLE_STATE: RecorderState = { mode: null, durationMs: 0, levels: [], isCancelArmed: false };

/** One recording at a time, from the permission to the file. A stop that precedes the start's end waits for it. */
export class VoiceRecorder {
  readonly stateStore = createStore<RecorderState>(() => IDLE_STATE);
  private readonly listeners = new Set<(event: RecorderEvent) => void>();
  /** Set until the microphone is released. Resolves to null when no recording began. */
  private recording: Promise<Recording | null> | null = null;

  constructor(private readonly services: Pick<Services, 'audio' | 'haptics' | 'permissions'>) {}

  subscribeToEvents(listener: (event: RecorderEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  start(mode: RecordingMode): void {
    if (this.recording) return;
    this.stateStore.setState({ ...IDLE_STATE, mode });
    this.recording = this.openMicrophone(mode).catch(() => this.abortStart({ type: 'failed' }));
  }

  armCancel(isCancelArmed: boolean): void {
    const state = this.stateStore.getState();
    if (state.mode !== 'hold' || state.isCancelArmed === isCancelArmed) return;
    this.services.haptics.playFeedback('selection');
    this.stateStore.setState({ isCancelArmed });
  }

  /** Ends the recording and emits it, unless cancel is armed. */
  finish(): Promise<void> {
    const { isCancelArmed, levels } = this.stateStore.getState();
    if (isCancelArmed) return this.cancel();
    return this.stopRecording(async (recording) => {
      const file = await recording.finish();
      if (file.durationMs < MIN_DURATION_MS) return this.emitEvent({ type: 'tooShort' });
      this.services.haptics.playFeedback('selection');
      this.emitEvent({ type: 'recorded', note: { file, levels: createWaveform(levels, WAVEFORM_BAR_COUNT) } });
    });
  }

  cancel(): Promise<void> {
    return this.stopRecording((recording) => recording.cancel());
  }

  private async openMicrophone(mode: RecordingMode): Promise<Recording | null> {
    const { audio, haptics, permissions } = this.services;
    if ((await permissions.checkPermission('microphone')) !== 'granted') {
      const status = await permissions.requestPermission('microphone');
      if (status !== 'granted') return this.abortStart({ type: 'denied', status });
      // The system's prompt took the finger off the button.
      if (mode === 'hold' || this.stateStore.getState().mode === null) return this.abortStart({ type: 'granted' });
    }
    // Before the recorder opens: iOS mutes haptics while it records.
    haptics.playFeedback('impact');
    return audio.startRecording({
      onProgress: ({ durationMs, level }) =>
        this.stateStore.setState(({ levels }) => ({ durationMs, levels: [...levels, level] })),
      onLimitReached: () => void this.finish(),
    });
  }

  private abortStart(event: RecorderEvent): null {
    this.stateStore.setState(IDLE_STATE);
    this.recording = null;
    this.emitEvent(event);
    return null;
  }

  private async stopRecording(endRecording: (recording: Recording) => Promise<void>): Promise<void> {
    if (this.stateStore.getState().mode === null) return;
    this.stateStore.setState(IDLE_STATE);
    try {
      const recording = await this.recording;
      if (recording) await endRecording(recording);
    } catch {
      // Android's recorder rejects a stop that comes before its first samples.
      this.emitEvent({ type: 'tooShort' });
    } finally {
      this.recording = null;
    }
  }

  private emitEvent(event: RecorderEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
