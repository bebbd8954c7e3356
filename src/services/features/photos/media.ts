import {
  decodeBase64,
  encodeBase64,
  type PhotoAttachment,
} from '@wardline/protocol';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { AttachmentRef } from '../../messaging/attachments/attachmentRef';
import { NOTES_CONVERSATION_ID } from '../../messaging/conversations/conversationStore';
import type { TimelineRef } from '../../messaging/model/types';
import type { ContentWithoutAttachments } from '../../messaging/payloads/payloadDefinition';
import type { OutgoingFile } from '../../messaging/sending/attachmentSender';
import type { SendOptions } from '../../messaging/sending/composer';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { isJpegWithinEdge, stripJpegMetadata } from './jpegSegments';
import { createPhotoLoader } from './photoLoader';
import { createPhotoRenderer, type EncodedPhoto } from './photoRenderer';
import { createVaultIndex } from './vaultIndex';

const MAX_RECEIVED_PREVIEW_EDGE = 128;

/** Returns null when a sender's `preview` is not a tiny JPEG. */
export function decodePreview(preview: string): Uint8Array | null {
  const jpeg = decodeBase64(preview);
  return isJpegWithinEdge(jpeg, MAX_RECEIVED_PREVIEW_EDGE) ? jpeg : null;
}

type MediaDependencies = Pick<
  MessagingServices,
  | 'appStore'
  | 'attachmentFiles'
  | 'attachments'
  | 'contacts'
  | 'messageDeletion'
  | 'outbox'
  | 'payloads'
  | 'platform'
  | 'scheduler'
  | 'sendWithAttachments'
  | 'store'
  | 'timelineReader'
  | 'timelines'
>;

/** Photos and the vault, on top of the attachment pipeline. */
export function createMedia(services: MediaDependencies) {
  const { platform, scheduler, contacts, timelines } = services;
  const { attachments, attachmentFiles, sendWithAttachments, messageDeletion } =
    services;
  const renderer = createPhotoRenderer(services);
  const { projection, listSenderPhotos, ...vault } = createVaultIndex(services);
  const getPhoto = (ref: AttachmentRef) =>
    attachments.getAttachment(ref) as PhotoAttachment | null;

  contacts.onBlockChange(({ userId, isBlocked }) => {
    if (!isBlocked) {
      listSenderPhotos(userId)
        .filter(ref => attachments.getDownloadStatus(ref) === 'failed')
        .forEach(attachments.retryDownload);
    }
  });

  scheduler.runAtStart(() => platform.photoPicker.deleteTemporaryFiles());

  return {
    ...createPhotoLoader(services, attachmentFiles),
    projection,
    vault,
    getPhoto,
    renderDraft: renderer.renderDraft,

    /** Works offline and resolves to the message id. When it rejects, nothing is queued and no file remains. */
    async sendContentWithPhotos(
      timeline: TimelineRef,
      content: ContentWithoutAttachments,
      photos: readonly EncodedPhoto[],
      options?: Omit<SendOptions, 'messageId'>,
    ): Promise<string> {
      const files: OutgoingFile[] = [];
      for (const { jpeg, width, height, hasConsent } of photos) {
        const thumbnail = await renderer.renderThumbnail(jpeg);
        const preview = encodeBase64(await renderer.renderPreview(thumbnail));
        files.push({
          plaintext: jpeg,
          thumbnail,
          metadata: {
            width,
            height,
            preview,
            ...(hasConsent && { hasConsent }),
          },
        });
      }
      return sendWithAttachments(timeline, content, files, options);
    },

    /** A vault photo, ready to be edited or sent again. Rejects when it is not on this device. */
    async readPhoto(ref: AttachmentRef): Promise<EncodedPhoto> {
      const description = `attachmentIndex=${ref.attachmentIndex} of messageId=${ref.messageId}`;
      const jpeg = assertDefined(
        await attachmentFiles.readPlaintext(ref, 'full'),
        description,
      );
      const { width, height, hasConsent } = assertDefined(
        getPhoto(ref),
        description,
      );
      return { jpeg: stripJpegMetadata(jpeg), width, height, hasConsent };
    },

    /** Deletes from this device only. A note that has nothing left is deleted whole. */
    deletePhoto(ref: AttachmentRef): void {
      const message = timelines.findMessage(ref.conversationId, ref.messageId);
      const isLastOfNote =
        ref.conversationId === NOTES_CONVERSATION_ID &&
        message?.content.kind === 'photo' &&
        !message.content.text &&
        message.content.photos.every(
          (photo, index) => !photo || index === ref.attachmentIndex,
        );
      (isLastOfNote
        ? messageDeletion.deleteForMe
        : attachments.deleteAttachment)(ref);
    },
  };
}
