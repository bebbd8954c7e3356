import {
  MAX_PHOTO_EDGE,
  type PayloadDraft,
  type PhotoAttachment,
} from '@wardline/protocol';
import type { MessageContent } from '../../messaging/model/types';
import { getEnvelopeAlertHint } from '../../messaging/payloads/alertHints';
import type {
  DefinitionsOf,
  MediaType,
} from '../../messaging/payloads/payloadDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { isJpegWithinEdge } from './jpegSegments';
import { createPhotoRenderer, ImageDecodeError } from './photoRenderer';

/** A null photo was deleted from this device's vault. */
export type StoredPhotos = readonly (PhotoAttachment | null)[];

declare module '../../messaging/model/types' {
  interface ContentTypes {
    photo: {
      readonly kind: 'photo';
      readonly text: string;
      readonly photos: StoredPhotos;
    };
  }
  interface SummaryTypes {
    photo: ContentTypes['photo'];
  }
}

export type PhotoServices = Pick<MessagingServices, 'platform' | 'scheduler'>;

export const PHOTO_MEDIA_TYPE: MediaType<PhotoServices> = {
  readTrigger: 'display',
  async renderThumbnail(services, jpeg) {
    try {
      return isJpegWithinEdge(jpeg, MAX_PHOTO_EDGE)
        ? await createPhotoRenderer(services).renderThumbnail(jpeg)
        : null;
    } catch (error) {
      if (error instanceof ImageDecodeError) {
        return null;
      }
      throw error;
    }
  },
};

/** The photos of a payload or stored content of any kind. */
export function listPhotos(
  { payloads }: Pick<MessagingServices, 'payloads'>,
  content: MessageContent | PayloadDraft,
): StoredPhotos {
  return payloads.hasMediaType(content, PHOTO_MEDIA_TYPE)
    ? (payloads.listAttachments(content) as StoredPhotos)
    : [];
}

export const photoDefinitions: DefinitionsOf<'photo', PhotoServices> = {
  photo: {
    createContent: ({ kind, text, photos }) => ({ kind, text, photos }),
    getPrimaryText: content => content.text,
    getSearchText: content => content.text,
    summarizeContent: message => message.content,
    attachments: { field: 'photos', mediaType: PHOTO_MEDIA_TYPE },
    correctableField: 'text',
    retention: 'independent',
    restatedBy: 'text',
    getAlertHint: getEnvelopeAlertHint,
    getForwardContent: ({ kind, text }) => ({ kind, text }),
    getResendContent: (_services, { content: { kind, text, photos } }) =>
      photos.some(Boolean) ? { kind, text } : null,
  },
};
