import pLimit from 'p-limit';
import type { PlaintextFile } from '../../infrastructure/plaintextFiles/plaintextFiles';
import type { MessagingServices } from '../../messaging/services/messagingServices';

const SPEEDS = [1, 1.5, 2];

/** `unplayable`: the audio is missing, corrupted or in a format that this device cannot decode. */
export type PlaybackOutcome = 'started' | 'cancelled' | 'unplayable';

type VoicePlayerDependencies = Pick<
  MessagingServices,
  'changeTracker' | 'plaintextFiles' | 'platform' | 'scheduler'
>;

/** Plays one recording at a time. Its plaintext file exists only while it plays, so a pause keeps only the position. */
export function createVoicePlayer({
  changeTracker,
  plaintextFiles,
  platform: { audioPlayer, appLifecycle },
  scheduler,
}: VoicePlayerDependencies) {
  const runExclusively = pLimit(1);
  /** What the user has asked to play. A new object for each request, so that a superseded one can tell. */
  const currentRequest = changeTracker.createSignal<{
    readonly audioId: string;
  } | null>(null);
  const positionsMs = changeTracker.createSignal<
    Readonly<Record<string, number>>
  >({});
  const speed = changeTracker.createSignal(1);
  let openFile: PlaintextFile | null = null;

  const getPositionMs = (audioId: string) => positionsMs.get()[audioId] ?? 0;
  const isPlaying = (audioId: string) =>
    currentRequest.get()?.audioId === audioId;

  function savePosition(audioId: string, positionMs: number): void {
    const { [audioId]: _previous, ...others } = positionsMs.get();
    positionsMs.set(positionMs ? { ...others, [audioId]: positionMs } : others);
  }

  async function releasePlayer(): Promise<void> {
    const file = openFile;
    openFile = null;
    if (file) {
      await audioPlayer.stopPlayback().catch(scheduler.reportUnexpectedError);
      await file.closeFile();
    }
  }

  /** Resolves once the plaintext file has been deleted. Never rejects. */
  function pausePlayback(): Promise<void> {
    currentRequest.set(null);
    return runExclusively(releasePlayer);
  }

  /** Stops `audioId` if it is playing, and returns to its start. */
  function resetPlayback(audioId: string): void {
    if (isPlaying(audioId)) {
      void pausePlayback();
    }
    savePosition(audioId, 0);
  }

  function updateActivePlayer(update: () => Promise<void>): void {
    scheduler.runInBackground(() =>
      runExclusively(() => (openFile ? update() : undefined)),
    );
  }

  async function loadAndStart(
    audioId: string,
    audio: Uint8Array | null,
    isCurrent: () => boolean,
  ): Promise<PlaybackOutcome> {
    if (!audio) {
      return 'unplayable';
    }
    openFile = await plaintextFiles.createFile({
      extension: 'm4a',
      onRevoke: pausePlayback,
    });
    await openFile.appendBytes(audio);
    if (!isCurrent()) {
      return 'cancelled';
    }
    return audioPlayer
      .startPlayback(openFile.path, {
        positionMs: getPositionMs(audioId),
        speed: speed.get(),
        onProgress: positionMs =>
          isCurrent() && savePosition(audioId, positionMs),
        onEnd: () => isCurrent() && resetPlayback(audioId),
      })
      .then(
        () => 'started' as const,
        () => 'unplayable' as const,
      );
  }

  scheduler.addCleanup(() => void pausePlayback());
  // Also cancels a request that has no file yet, which would otherwise start on the return to the foreground.
  scheduler.addCleanup(
    appLifecycle.addListener(state => {
      if (state !== 'active') {
        void pausePlayback();
      }
    }),
  );

  return {
    getPositionMs,
    isPlaying,
    pausePlayback,
    resetPlayback,
    getSpeed: speed.get,

    /** Continues from the position of `audioId`, and pauses any other recording. */
    startPlayback(
      audioId: string,
      readAudio: () => Promise<Uint8Array | null>,
    ): Promise<PlaybackOutcome> {
      const request = { audioId };
      const isCurrent = () => currentRequest.get() === request;
      currentRequest.set(request);
      return runExclusively(async () => {
        let outcome: PlaybackOutcome | undefined;
        try {
          await releasePlayer();
          outcome = await loadAndStart(audioId, await readAudio(), isCurrent);
          return outcome;
        } finally {
          if (outcome !== 'started') {
            if (isCurrent()) {
              currentRequest.set(null);
            }
            await releasePlayer();
          }
        }
      });
    },

    setPosition(audioId: string, positionMs: number): void {
      savePosition(audioId, positionMs);
      if (isPlaying(audioId)) {
        updateActivePlayer(() => audioPlayer.setPosition(positionMs));
      }
    },

    /** Selects the next of `SPEEDS`, for every recording. */
    cycleSpeed(): void {
      speed.set(SPEEDS[SPEEDS.indexOf(speed.get()) + 1] ?? 1);
      updateActivePlayer(() => audioPlayer.setSpeed(speed.get()));
    },
  };
}
