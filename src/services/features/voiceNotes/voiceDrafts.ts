import pLimit from 'p-limit';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { DraftFile } from '../../messaging/drafts/draftFiles';
import { type DraftRef, getDraftId } from '../../messaging/drafts/draftIndex';
import type { TimelineRef } from '../../messaging/model/types';
import type { SendOptions } from '../../messaging/sending/composer';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { formatPlayTime } from './formatPlayTime';
import type { RecordingMetadata } from './voiceNoteDefinitions';

interface Recording {
  readonly audio: Uint8Array;
  readonly metadata: RecordingMetadata;
}

type StoredValues = {
  readonly files: readonly [DraftFile];
  readonly metadata: RecordingMetadata;
};

type VoiceDraftsDependencies = Pick<
  MessagingServices,
  'changeTracker' | 'formDrafts' | 'scheduler' | 'sendWithAttachments'
>;

function getDraftRef({ conversationId, caseId }: TimelineRef): DraftRef {
  return { conversationId, caseId, formName: 'voice' };
}

export const getVoiceDraftId = (timeline: TimelineRef) =>
  getDraftId(getDraftRef(timeline));

/** Each timeline's finished, unsent recording. Changes run one at a time, so a repeated send finds no draft. */
export function createVoiceDrafts({
  changeTracker,
  formDrafts,
  scheduler,
  sendWithAttachments,
}: VoiceDraftsDependencies) {
  const runExclusively = pLimit(1);
  /** By draft id: recordings that could not be written, as on a full disk. */
  const unsavedRecordings = changeTracker.createSignal<
    Readonly<Partial<Record<string, Recording>>>
  >({});

  const findUnsaved = (timeline: TimelineRef) =>
    unsavedRecordings.get()[getVoiceDraftId(timeline)];
  const findStored = (timeline: TimelineRef) =>
    formDrafts.getFormDraft(getDraftRef(timeline))?.values as
      StoredValues | undefined;

  function setUnsaved(timeline: TimelineRef, recording?: Recording): void {
    unsavedRecordings.set({
      ...unsavedRecordings.get(),
      [getVoiceDraftId(timeline)]: recording,
    });
  }

  function getDraft(timeline: TimelineRef) {
    const stored = findStored(timeline);
    const draft = stored ?? findUnsaved(timeline);
    return draft ? { metadata: draft.metadata, isSaved: !!stored } : null;
  }

  /** Resolves to null when there is no draft, or its file is missing or corrupted. */
  async function readAudio(timeline: TimelineRef): Promise<Uint8Array | null> {
    const stored = findStored(timeline);
    return stored
      ? formDrafts.readDraftFile(stored.files[0])
      : (findUnsaved(timeline)?.audio ?? null);
  }

  return {
    getDraft,
    readAudio,

    /** Never rejects: `recording` stays in memory when it cannot be written. */
    saveDraft: (timeline: TimelineRef, recording: Recording) =>
      runExclusively(async () => {
        try {
          await formDrafts.writeDraftFiles([recording.audio], files =>
            formDrafts.setFormDraft(getDraftRef(timeline), {
              previewText: formatPlayTime(recording.metadata.durationMs),
              values: { files, metadata: recording.metadata },
            }),
          );
        } catch (error) {
          scheduler.reportUnexpectedError(error);
          setUnsaved(timeline, recording);
        }
      }),

    discardDraft: (timeline: TimelineRef) =>
      runExclusively(() => {
        setUnsaved(timeline);
        formDrafts.setFormDraft(getDraftRef(timeline), null);
      }),

    /** Works offline. When it rejects, the draft is unchanged. */
    sendDraft: (timeline: TimelineRef, options: SendOptions = {}) =>
      runExclusively(async () => {
        const draft = getDraft(timeline);
        if (!draft) {
          return;
        }
        const plaintext = assertDefined(
          await readAudio(timeline),
          `audio of draftId=${getVoiceDraftId(timeline)}`,
        );
        await sendWithAttachments(
          timeline,
          { kind: 'voice' },
          [{ plaintext, metadata: draft.metadata }],
          {
            ...options,
            onQueue(messageId) {
              formDrafts.setFormDraft(getDraftRef(timeline), null);
              options.onQueue?.(messageId);
            },
          },
        );
        setUnsaved(timeline);
      }),
  };
}

export type VoiceDrafts = ReturnType<typeof createVoiceDrafts>;
