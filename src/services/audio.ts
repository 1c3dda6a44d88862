import type { TemporaryFile } from './file-storage';

interface RecordingProgress {
  durationMs: number;
  /** Loudness from 0 (silence) to 1. */
  level: number;
}

export interface RecordingListeners {
  /** Called about ten times a second. */
  onProgress(progress: RecordingProgress): void;
  /** Called once, when the recorder has stopped at `LIMITS.maxVoiceSeconds`. `finish` then gives the file. */
  onLimitReached(): void;
}

export interface VoiceFile extends TemporaryFile {
  durationMs: number;
}

/** End every recording with exactly one call of `finish` or `cancel`, which releases the microphone. */
export interface Recording {
  finish(): Promise<VoiceFile>;
  cancel(): Promise<void>;
}

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  /** Called when the file ends or cannot be played; not called after `stop`. */
  onEnd(): void;
}

export interface Playback {
  stop(): void;
}

export interface Audio {
  /** Call once the microphone permission is granted. */
  startRecording(listeners: RecordingListeners): Promise<Recording>;
  startPlayback(uri: string, listeners: PlaybackListeners): Playback;
}
