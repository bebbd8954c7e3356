import type { PlaybackOptions } from '../../src/platform';
import { assertEqual, assertFailure, assertTrue } from './assertions';
import type { Contract, ContractContext } from './contract';

const RECORDING_DURATION_MS = 1500;

async function recordFile({ audioRecorder, plaintextCache }: ContractContext) {
  assertEqual(await audioRecorder.requestPermission(), 'granted');
  const path = await plaintextCache.createFile('contract.m4a');
  const levelsDb: number[] = [];
  await new Promise<void>((resolve, reject) => {
    audioRecorder
      .startRecording(path, {
        onProgress(durationMs, levelDb) {
          levelsDb.push(levelDb);
          if (durationMs >= RECORDING_DURATION_MS) {
            resolve();
          }
        },
        onInterruption: () =>
          reject(new Error(`recording was interrupted: path=${path}`)),
      })
      .catch(reject);
  }).finally(() => audioRecorder.stopRecording());
  return { path, levelsDb };
}

/** Plays a new recording to its end, and resolves to the reported positions. */
async function playRecording(
  context: ContractContext,
  options: Pick<PlaybackOptions, 'positionMs' | 'speed'>,
  onStart?: () => Promise<void>,
): Promise<number[]> {
  const { audioPlayer, plaintextCache } = context;
  const { path } = await recordFile(context);
  const positionsMs: number[] = [];
  await new Promise<void>((resolve, reject) => {
    audioPlayer
      .startPlayback(path, {
        ...options,
        onProgress: positionMs => positionsMs.push(positionMs),
        onEnd: resolve,
      })
      .then(onStart)
      .catch(reject);
  }).finally(() => audioPlayer.stopPlayback());
  await plaintextCache.deleteFile(path);
  return positionsMs;
}

export const audioRecorderContract: Contract = [
  {
    title: 'records an MP4 file and reports levels',
    isInteractive: true,
    async run(context) {
      const { path, levelsDb } = await recordFile(context);
      const boxName = await context.plaintextCache.readBytes(path, 4, 4);
      await context.plaintextCache.deleteFile(path);
      assertEqual(String.fromCharCode(...boxName), 'ftyp');
      assertTrue(Math.max(...levelsDb) <= 0, 'levelDb is at most 0');
    },
  },
];

export const audioPlayerContract: Contract = [
  {
    title: 'plays a recording from positionMs to its end',
    isInteractive: true,
    async run(context) {
      const positionsMs = await playRecording(context, {
        positionMs: 700,
        speed: 1.5,
      });
      // A seek ends at the boundary of an audio frame.
      assertTrue((positionsMs[0] ?? 0) > 600, 'playback starts at positionMs');
    },
  },
  {
    title: 'changes the position and the speed during playback',
    isInteractive: true,
    async run(context) {
      const positionsMs = await playRecording(
        context,
        { positionMs: 0, speed: 1 },
        async () => {
          await context.audioPlayer.setPosition(700);
          await context.audioPlayer.setSpeed(2);
        },
      );
      const countEvents = (startMs: number, endMs: number) =>
        positionsMs.filter(
          positionMs => positionMs > startMs && positionMs < endMs,
        ).length;
      assertEqual(countEvents(300, 600), 0, 'event count in the skipped range');
      // At ten events a second, this range has 6 events at speed 1 and 3 at speed 2.
      const eventCount = countEvents(750, 1350);
      assertTrue(
        eventCount > 0 && eventCount < 5,
        `positionsMs=${positionsMs} advance at speed=2`,
      );
    },
  },
  {
    title: 'rejects a file that is not audio',
    async run({ audioPlayer, plaintextCache }) {
      const path = await plaintextCache.createFile('corrupted.m4a');
      await plaintextCache.appendBytes(path, new Uint8Array(100));
      const options = { positionMs: 0, speed: 1, onProgress() {}, onEnd() {} };
      await assertFailure(
        () => audioPlayer.startPlayback(path, options),
        'startPlayback',
      );
      await audioPlayer.stopPlayback();
      await plaintextCache.deleteFile(path);
    },
  },
];
