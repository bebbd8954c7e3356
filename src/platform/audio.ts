import type { PermissionStatus } from './media';

export interface RecordingHandlers {
  /** Called about ten times a second. `levelDb` is relative to full scale, so at most 0. */
  onProgress(durationMs: number, levelDb: number): void;
  /** A call or another app has taken the microphone. The caller must still call `stopRecording`. */
  onInterruption(): void;
}

/** Records speech into an MP4 container, one recording at a time, and keeps the screen on meanwhile. */
export interface AudioRecorder {
  requestPermission(): Promise<PermissionStatus>;
  /** `path` is an empty file of the `PlaintextCache`. */
  startRecording(path: string, handlers: RecordingHandlers): Promise<void>;
  /** Resolves once the file is complete. May reject when no audio has been captured yet. */
  stopRecording(): Promise<void>;
}

export interface PlaybackOptions {
  readonly positionMs: number;
  /** 1 is normal speed. */
  readonly speed: number;
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time, and keeps the screen on meanwhile. */
export interface AudioPlayer {
  /** Rejects when the file is not audio. The caller must call `stopPlayback`, also after a rejection or `onEnd`. */
  startPlayback(path: string, options: PlaybackOptions): Promise<void>;
  setPosition(positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  stopPlayback(): Promise<void>;
}
