import { createAttachmentIndex } from '../../messaging/attachments/attachmentIndex';
import { defineAttachmentIndexTables } from '../../messaging/attachments/attachmentPages';
import {
  type AttachmentRef,
  getAttachmentKey,
} from '../../messaging/attachments/attachmentRef';
import type { TimelineRef } from '../../messaging/model/types';
import type { SendOptions } from '../../messaging/sending/composer';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { createVoiceDrafts, getVoiceDraftId } from './voiceDrafts';
import { VOICE_MEDIA_TYPE } from './voiceNoteDefinitions';
import { createVoicePlayer, type PlaybackOutcome } from './voicePlayer';
import { createVoiceRecorder } from './voiceRecorder';

export const voiceIndexTables = defineAttachmentIndexTables('voice');

type VoiceNotesDependencies = Pick<
  MessagingServices,
  | 'attachmentFiles'
  | 'changeTracker'
  | 'contacts'
  | 'formDrafts'
  | 'outbox'
  | 'payloads'
  | 'plaintextFiles'
  | 'platform'
  | 'receipts'
  | 'scheduler'
  | 'sendWithAttachments'
  | 'store'
  | 'timelineReader'
  | 'timelines'
>;

/** Recording and playback exclude each other. The player's `audioId` is an attachment key or a draft id. */
export function createVoiceNotes(services: VoiceNotesDependencies) {
  const { attachmentFiles, receipts } = services;
  const drafts = createVoiceDrafts(services);
  const recorder = createVoiceRecorder(services, drafts);
  const { startPlayback, resetPlayback, ...player } =
    createVoicePlayer(services);

  const playAudio: typeof startPlayback = (audioId, readAudio) => {
    const recordingEnd = recorder.stopRecording('interrupted');
    return startPlayback(audioId, () => recordingEnd.then(readAudio));
  };

  attachmentFiles.onDeletion(ref => resetPlayback(getAttachmentKey(ref)));

  return {
    index: createAttachmentIndex(services, VOICE_MEDIA_TYPE, voiceIndexTables),
    player,
    getDraft: drafts.getDraft,
    getRecordingProgress: recorder.getProgress,
    stopRecording: recorder.stopRecording,

    recordDraft(timeline: TimelineRef) {
      void player.pausePlayback();
      return recorder.recordDraft(timeline);
    },

    playDraft: (timeline: TimelineRef) =>
      playAudio(getVoiceDraftId(timeline), () => drafts.readAudio(timeline)),

    discardDraft(timeline: TimelineRef): Promise<void> {
      resetPlayback(getVoiceDraftId(timeline));
      return drafts.discardDraft(timeline);
    },

    sendDraft(timeline: TimelineRef, options?: SendOptions): Promise<void> {
      resetPlayback(getVoiceDraftId(timeline));
      return drafts.sendDraft(timeline, options);
    },

    /** The message counts as read once its audio has started. */
    async playMessage(ref: AttachmentRef): Promise<PlaybackOutcome> {
      const outcome = await playAudio(getAttachmentKey(ref), () =>
        attachmentFiles.readPlaintext(ref, 'full'),
      );
      if (outcome === 'started') {
        receipts.markOpened(ref);
      }
      return outcome;
    },
  };
}
