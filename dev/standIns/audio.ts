import type {
  AudioPlayer,
  AudioRecorder,
  PermissionStatus,
  PlaybackOptions,
  RecordingHandlers,
} from '../../src/platform';
import type { MemoryPlaintextCache } from './plaintextCache';

export const PROGRESS_INTERVAL_MS = 100;
const SYNTHETIC_HEADER = '\0\0\0\u0018ftypM4A synthetic recording, durationMs=';

/** Starts to capture audio. Resolves to the function that stops the capture and returns the encoded file. */
export type StartCapture = (
  onProgress: RecordingHandlers['onProgress'],
) => Promise<() => Promise<Uint8Array>>;

export interface MemoryAudioRecorder extends AudioRecorder {
  setPermission(status: PermissionStatus): void;
  /** Null unless a recording is in progress. A test calls them to simulate a call or a long recording. */
  getHandlers(): RecordingHandlers | null;
}

/** Node has no microphone, so the file holds an MP4 signature and its duration. */
const startSyntheticCapture: StartCapture = async onProgress => {
  let durationMs = 0;
  const timer = setInterval(() => {
    durationMs += PROGRESS_INTERVAL_MS;
    onProgress(durationMs, -20);
  }, PROGRESS_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    return new TextEncoder().encode(`${SYNTHETIC_HEADER}${durationMs}`);
  };
};

export function createMemoryAudioRecorder(
  cache: MemoryPlaintextCache,
  startCapture = startSyntheticCapture,
): MemoryAudioRecorder {
  let permission: PermissionStatus = 'granted';
  let recording: {
    path: string;
    handlers: RecordingHandlers;
    stopCapture: () => Promise<Uint8Array>;
  } | null = null;

  return {
    requestPermission: async () => permission,
    setPermission(status) {
      permission = status;
    },
    getHandlers: () => recording?.handlers ?? null,
    async startRecording(path, handlers) {
      const stopCapture = await startCapture(handlers.onProgress);
      recording = { path, handlers, stopCapture };
    },
    async stopRecording() {
      if (recording) {
        const { path, stopCapture } = recording;
        recording = null;
        const audio = await stopCapture();
        // A native recorder holds the file open, so it cannot create a deleted file again.
        if (cache.listPaths().includes(path)) {
          await cache.appendBytes(path, audio);
        }
      }
    },
  };
}

/** Plays the files of `startSyntheticCapture` in real time, without sound. */
export function createSyntheticAudioPlayer(
  cache: MemoryPlaintextCache,
): AudioPlayer {
  let timer: ReturnType<typeof setInterval> | undefined;
  let state: Pick<PlaybackOptions, 'positionMs' | 'speed'>;

  return {
    async startPlayback(path, { onProgress, onEnd, ...initialState }) {
      const content = new TextDecoder().decode(cache.readFile(path));
      if (!content.startsWith(SYNTHETIC_HEADER)) {
        throw new Error(`file is not a synthetic recording: path=${path}`);
      }
      const durationMs = Number(content.slice(SYNTHETIC_HEADER.length));
      state = initialState;
      timer = setInterval(() => {
        const positionMs =
          state.positionMs + PROGRESS_INTERVAL_MS * state.speed;
        state = { ...state, positionMs };
        if (positionMs < durationMs) {
          onProgress(positionMs);
        } else {
          clearInterval(timer);
          onEnd();
        }
      }, PROGRESS_INTERVAL_MS);
    },
    async setPosition(positionMs) {
      state = { ...state, positionMs };
    },
    async setSpeed(speed) {
      state = { ...state, speed };
    },
    stopPlayback: async () => clearInterval(timer),
  };
}
