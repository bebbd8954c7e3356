import type { AudioPlayer } from '../../../src/platform';
import { PROGRESS_INTERVAL_MS, type StartCapture } from '../../standIns/audio';
import type { MemoryPlaintextCache } from '../../standIns/plaintextCache';

/** Chromium has no AAC encoder on Linux. */
const MEDIA_TYPE = 'audio/mp4;codecs=opus';

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.min(0, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

export const startMicrophoneCapture: StartCapture = async onProgress => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, {
    mimeType: MEDIA_TYPE,
    audioBitsPerSecond: 32_000,
  });
  const recordedBlob = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();
  const startTimeMs = performance.now();
  const timer = setInterval(
    () => onProgress(performance.now() - startTimeMs, measureLevelDb(analyser)),
    PROGRESS_INTERVAL_MS,
  );

  return async () => {
    clearInterval(timer);
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    await context.close();
    return new Uint8Array(await (await recordedBlob).arrayBuffer());
  };
};

export function createBrowserAudioPlayer(
  cache: MemoryPlaintextCache,
): AudioPlayer {
  const audio = new Audio();

  async function setPosition(positionMs: number) {
    audio.currentTime = positionMs / 1000;
  }

  async function setSpeed(speed: number) {
    audio.playbackRate = speed;
  }

  return {
    setPosition,
    setSpeed,
    async startPlayback(path, { positionMs, speed, onProgress, onEnd }) {
      audio.src = URL.createObjectURL(
        new Blob([cache.readFile(path).slice()], { type: 'audio/mp4' }),
      );
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      audio.onended = onEnd;
      // In the document, a test can observe the element.
      document.body.append(audio);
      await setPosition(positionMs);
      await setSpeed(speed);
      await audio.play();
    },
    async stopPlayback() {
      audio.ontimeupdate = audio.onended = null;
      URL.revokeObjectURL(audio.src);
      audio.removeAttribute('src');
      audio.load();
      audio.remove();
    },
  };
}
