import type { PhotoAttachment } from '@wardline/protocol';
import { getPhotos } from '../model/messageContent';
import type { MessageRef } from '../model/types';
import { getItemPhotos } from '../outbox/outbox';
import type { LocalStores } from '../stores/messageStores';

/** Identifies a photo by its position. No field of the attachment is used, because the sender chooses those. */
export interface PhotoRef extends MessageRef {
  readonly photoIndex: number;
}

/** Valid as a record id and as a file name. */
export function getPhotoKey(ref: PhotoRef): string {
  return `${ref.conversationId}_${ref.messageId}_${ref.photoIndex}`;
}

export function parsePhotoKey(photoKey: string): PhotoRef {
  const [conversationId = '', messageId = '', photoIndex] = photoKey.split('_');
  return { conversationId, messageId, photoIndex: Number(photoIndex) };
}

/** Omits the null elements of `photos`. */
export function listPhotoRefs(
  { conversationId, messageId }: MessageRef,
  photos: readonly (object | null)[],
): PhotoRef[] {
  return photos.flatMap((photo, photoIndex) =>
    photo ? { conversationId, messageId, photoIndex } : [],
  );
}

/** Searches the timeline and the outbox, hidden messages included. Null when the photo has been deleted. */
export function findAttachment(
  { timelines, outbox }: Pick<LocalStores, 'timelines' | 'outbox'>,
  ref: PhotoRef,
): PhotoAttachment | null {
  const message = timelines.findMessage(ref.conversationId, ref.messageId);
  const photos = message
    ? getPhotos(message.content)
    : getItemPhotos(outbox.getItem(ref));
  return photos[ref.photoIndex] ?? null;
}
