import type { Session } from '../../../bootstrap/createSession';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { listPhotoRefs } from '../attachments/attachmentRef';
import {
  getLatestRevisionTimes,
  getPhotos,
  isUrgent,
} from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import { getMessageKey } from '../timeline/timelineStore';
import type { SendOptions } from './composer';

type ResendServices = Pick<Session, 'store' | 'composer' | 'media' | 'cases'>;

function openResentFlags({ store }: ResendServices) {
  return store.openTable('isMessageResent', false);
}

/** The content of a copy, without its photos. Null when there is nothing to send. */
function getCopyContent(
  { cases }: ResendServices,
  { conversationId, caseId, messageId, content, isPollClosed }: MessageEntry,
) {
  switch (content.kind) {
    case 'text':
      return { kind: 'text' as const, text: content.text };
    case 'conclusion': {
      // A copy must not undo a reopening or replace a later conclusion.
      const record = caseId ? cases.getCase({ conversationId, caseId }) : null;
      return content.isStale || record?.conclusionMessageId === messageId
        ? content
        : { kind: 'text' as const, text: content.text };
    }
    case 'poll':
      // Votes belong to a message id, so the copy starts without any.
      return isPollClosed ? null : content;
    case 'photo':
      return content.photos.some(Boolean)
        ? { kind: content.kind, text: content.text }
        : null;
    case 'case': {
      // A shared card keeps the original's thread.
      const { kind, details, isSecondOpinion } = content;
      const record = cases.getCase({ conversationId, caseId: content.caseId });
      return record
        ? {
            kind,
            details,
            isSecondOpinion,
            sharedCase: {
              caseId: record.caseId,
              authorId: record.authorId,
              isResolved: record.isResolved,
            },
          }
        : null;
    }
    case 'deleted':
    case 'undecryptable':
    case 'unsupported':
      return null;
  }
}

export function canResendMessage(
  services: ResendServices,
  message: MessageEntry,
): boolean {
  return (
    getCopyContent(services, message) !== null &&
    !openResentFlags(services).get(getMessageKey(message))
  );
}

/** Sends a copy of a message that can no longer be delivered. The original stays as the record of the first attempt. */
export async function resendMessage(
  services: ResendServices,
  message: MessageEntry,
): Promise<void> {
  const { composer, media } = services;
  const { messageId, quote, mentionedUserIds } = message;
  const content = assertDefined(
    getCopyContent(services, message),
    `resendable content of messageId=${messageId}`,
  );
  const { sentAt, writtenAt = sentAt } = getLatestRevisionTimes(message);
  const options: SendOptions = {
    quote:
      quote && quote.revision !== null
        ? { messageId: quote.messageId, revision: quote.revision }
        : null,
    isUrgent: isUrgent(message),
    mentionedUserIds,
    onQueue: markResent,
    writtenAt,
  };

  function markResent(): void {
    if (!canResendMessage(services, message)) {
      throw new Error(`message cannot be sent again: messageId=${messageId}`);
    }
    openResentFlags(services).set(getMessageKey(message), true);
  }

  if (content.kind === 'photo' || content.kind === 'case') {
    const photos = await Promise.all(
      listPhotoRefs(message, getPhotos(message.content)).map(media.readPhoto),
    );
    await media.sendContentWithPhotos(message, content, photos, options);
  } else {
    composer.sendContent(message, content, options);
  }
}
