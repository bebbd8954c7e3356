import { createSound } from 'react-native-nitro-sound';
import { VisionCamera } from 'react-native-vision-camera';
import type { AudioPlayer, AudioRecorder } from '../audio';
import type { Unsubscribe } from '../system';
import { screenWakeLock } from './screenWakeLock';

const PROGRESS_INTERVAL_SECONDS = 0.1;
/** The library's level for samples that are all zero. A live microphone has a noise floor above it. */
const NO_SIGNAL_LEVEL_DB = -160;
const NO_SIGNAL_TIMEOUT_MS = 3000;

/** With the library's default of AAC in MP4, ten minutes take 2.4 MB. */
const SPEECH_ENCODING = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};

/** One holder of the screen's wake lock, however often it is started or stopped. */
function createWakeLockSetter(): (isHeld: boolean) => void {
  let releaseLock: Unsubscribe | undefined;
  return isHeld => {
    releaseLock?.();
    releaseLock = isHeld ? screenWakeLock.keepAwake() : undefined;
  };
}

export function createAudioRecorder(): AudioRecorder {
  const setWakeLockHeld = createWakeLockSetter();
  const sound = createSound();
  let signalTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    // react-native-nitro-sound cannot request the permission on Android.
    requestPermission: async () =>
      (await VisionCamera.requestMicrophonePermission()) ? 'granted' : 'denied',

    async startRecording(path, { onProgress, onInterruption }) {
      // The library reports no interruption. During a call, iOS ends the progress events and Android delivers zeros.
      function restartSignalTimer(): void {
        clearTimeout(signalTimer);
        signalTimer = setTimeout(onInterruption, NO_SIGNAL_TIMEOUT_MS);
      }

      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addRecordBackListener(
        ({ currentPosition, currentMetering = NO_SIGNAL_LEVEL_DB }) => {
          if (currentMetering > NO_SIGNAL_LEVEL_DB) {
            restartSignalTimer();
          }
          onProgress(currentPosition, currentMetering);
        },
      );
      await sound.startRecorder(path, SPEECH_ENCODING, true);
      restartSignalTimer();
      setWakeLockHeld(true);
    },

    async stopRecording() {
      sound.removeRecordBackListener();
      clearTimeout(signalTimer);
      setWakeLockHeld(false);
      await sound.stopRecorder();
    },
  };
}

export function createAudioPlayer(): AudioPlayer {
  const setWakeLockHeld = createWakeLockSetter();
  const sound = createSound();

  return {
    async startPlayback(path, { positionMs, speed, onProgress, onEnd }) {
      // The library can seek only after it has started to play.
      let hasSeeked = false;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(({ currentPosition }) => {
        if (hasSeeked) {
          onProgress(currentPosition);
        }
      });
      sound.addPlaybackEndListener(onEnd);
      await sound.startPlayer(path);
      await sound.seekToPlayer(positionMs);
      hasSeeked = true;
      await sound.setPlaybackSpeed(speed);
      setWakeLockHeld(true);
    },

    async setPosition(positionMs) {
      await sound.seekToPlayer(positionMs);
    },

    async setSpeed(speed) {
      await sound.setPlaybackSpeed(speed);
    },

    async stopPlayback() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      setWakeLockHeld(false);
      await sound.stopPlayer();
    },
  };
}
