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
      const { audioPlayer, plaintextCache } = context;
      const { path } = await recordFile(context);
      const positionsMs: number[] = [];
      await new Promise<void>((resolve, reject) => {
        audioPlayer
          .startPlayback(path, {
            positionMs: 700,
            speed: 1.5,
            onProgress: positionMs => positionsMs.push(positionMs),
            onEnd: resolve,
          })
          .catch(reject);
      }).finally(() => audioPlayer.stopPlayback());
      await plaintextCache.deleteFile(path);
      // A seek ends at the boundary of an audio frame.
      assertTrue((positionsMs[0] ?? 0) > 600, 'playback starts at positionMs');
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
