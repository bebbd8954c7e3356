import { MAX_VOICE_NOTE_DURATION_MS, SECOND_MS } from '@wardline/protocol';
import pLimit from 'p-limit';
import type { PlaintextFile } from '../../infrastructure/plaintextFiles/plaintextFiles';
import type { TimelineRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { getVoiceDraftId, type VoiceDrafts } from './voiceDrafts';
import {
  getWaveformLevel,
  resampleWaveform,
  WAVEFORM_LENGTH,
} from './waveform';

/** A shorter recording is an accidental press, and a native recorder may have captured nothing. */
const MIN_DURATION_MS = SECOND_MS;

/** Each of these leaves a draft. */
type DraftOutcome = 'stopped' | 'interrupted' | 'limitReached';
type StopReason = DraftOutcome | 'cancelled';
export type RecordingOutcome = StopReason | 'tooShort' | 'denied';

interface RecordingProgress {
  readonly draftId: string;
  /** 0 until the microphone has delivered audio. */
  readonly durationMs: number;
  /** The last `WAVEFORM_LENGTH` levels. */
  readonly recentLevels: readonly number[];
}

type VoiceRecorderDependencies = Pick<
  MessagingServices,
  'changeTracker' | 'plaintextFiles' | 'platform' | 'scheduler'
>;

/** Records one voice note at a time, into its timeline's draft. */
export function createVoiceRecorder(
  {
    changeTracker,
    plaintextFiles,
    platform: { audioRecorder, appLifecycle },
    scheduler,
  }: VoiceRecorderDependencies,
  drafts: VoiceDrafts,
) {
  const runExclusively = pLimit(1);
  const progress = changeTracker.createSignal<RecordingProgress | null>(null);
  /** Set until the recording has been saved. Only its first call has an effect. */
  let requestStop: ((reason: StopReason) => void) | null = null;

  /** Resolves once the draft has been saved and the plaintext file deleted. */
  function stopRecording(reason: StopReason): Promise<void> {
    requestStop?.(reason);
    return runExclusively(() => {});
  }

  async function captureAudio(
    timeline: TimelineRef,
    file: PlaintextFile,
    stopRequest: Promise<StopReason>,
  ): Promise<RecordingOutcome> {
    const levels: number[] = [];
    let durationMs = 0;
    let previousElapsedMs = 0;
    await audioRecorder.startRecording(file.path, {
      onProgress(elapsedMs, levelDb) {
        // On Android, `elapsedMs` follows the wall clock, which can be set back.
        const intervalMs = Math.max(
          0,
          Math.round(elapsedMs) - previousElapsedMs,
        );
        previousElapsedMs = Math.round(elapsedMs);
        durationMs = Math.min(
          durationMs + intervalMs,
          MAX_VOICE_NOTE_DURATION_MS,
        );
        levels.push(getWaveformLevel(levelDb));
        publishProgress(timeline, durationMs, levels);
        if (durationMs === MAX_VOICE_NOTE_DURATION_MS) {
          requestStop?.('limitReached');
        }
      },
      onInterruption: () => requestStop?.('interrupted'),
    });

    const reason = await stopRequest;
    if (reason === 'cancelled' || durationMs < MIN_DURATION_MS) {
      await Promise.allSettled([audioRecorder.stopRecording()]);
      return reason === 'cancelled' ? reason : 'tooShort';
    }
    await audioRecorder.stopRecording();
    await drafts.saveDraft(timeline, {
      audio: await file.readBytes(0, await file.getByteCount()),
      metadata: { durationMs, waveform: resampleWaveform(levels) },
    });
    return reason;
  }

  function publishProgress(
    timeline: TimelineRef,
    durationMs: number,
    levels: readonly number[],
  ): void {
    progress.set({
      draftId: getVoiceDraftId(timeline),
      durationMs,
      recentLevels: Array.from(
        { length: WAVEFORM_LENGTH },
        (_, index) => levels.at(index - WAVEFORM_LENGTH) ?? 0,
      ),
    });
  }

  /** Resolves when the recording has ended. It never replaces a draft or another recording. */
  async function recordDraft(timeline: TimelineRef): Promise<RecordingOutcome> {
    if (requestStop || drafts.getDraft(timeline)) {
      return 'cancelled';
    }
    let isStopRequested = false;
    const stopRequest = new Promise<StopReason>(resolve => {
      requestStop = reason => {
        isStopRequested = true;
        resolve(reason);
      };
    });
    publishProgress(timeline, 0, []);
    return runExclusively(async () => {
      let file: PlaintextFile | undefined;
      let unsubscribe: (() => void) | undefined;
      try {
        if ((await audioRecorder.requestPermission()) === 'denied') {
          return 'denied';
        }
        file = await plaintextFiles.createFile({
          extension: 'm4a',
          onRevoke: () => stopRecording('interrupted'),
        });
        if (isStopRequested) {
          return 'tooShort';
        }
        // Subscribes only here, because the permission prompt deactivates the app too.
        unsubscribe = appLifecycle.addListener(state => {
          if (state !== 'active') {
            requestStop?.('interrupted');
          }
        });
        return await captureAudio(timeline, file, stopRequest);
      } finally {
        unsubscribe?.();
        await file?.closeFile();
        requestStop = null;
        progress.set(null);
      }
    });
  }

  scheduler.addCleanup(() => requestStop?.('cancelled'));

  return {
    recordDraft,
    stopRecording,

    /** Null unless `timeline` is being recorded for. */
    getProgress(timeline: TimelineRef): RecordingProgress | null {
      const current = progress.get();
      return current?.draftId === getVoiceDraftId(timeline) ? current : null;
    },
  };
}
