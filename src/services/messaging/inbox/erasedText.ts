import type { MessageAction } from '@wardline/protocol';
import type { MessageEntry } from '../model/types';
import type { PayloadRegistry } from '../payloads/payloadRegistry';

/**
 * The result of `action` on a message that only this device has deleted. Its earlier revisions have no text.
 * Null when the action has no effect.
 */
export function applyActionToErasedText(
  payloads: PayloadRegistry,
  { erasedText, ...tombstone }: MessageEntry,
  action: MessageAction,
  reduceMessage: (message: MessageEntry) => MessageEntry,
): MessageEntry | null {
  if (!erasedText) {
    return null;
  }
  const { sentAt } = tombstone;
  const { revisionCount, order, expiryDays } = erasedText;
  const edit = { editedAt: sentAt, order, earlierRevisions: [] };
  const caseId = payloads.getThreadId(tombstone.content);
  const details = action.kind === 'edit' ? action.details : undefined;
  if (caseId && action.kind === 'edit' && !details) {
    return null;
  }
  const placeholder: MessageEntry = {
    ...tombstone,
    content:
      caseId && details
        ? { kind: 'case', caseId, details, photos: [] }
        : { kind: 'text', text: '' },
    ...(details && !caseId && { excerptOf: { caseId: tombstone.messageId } }),
    ...(action.kind === 'edit' &&
      action.forwardedFrom && { forwardedFrom: action.forwardedFrom }),
    edit,
    ...(expiryDays > 0 && { expiryDays }),
  };
  const result = reduceMessage(placeholder);
  if (result === placeholder) {
    return null;
  }
  const earlierRevisions = Array.from({ length: revisionCount }, () => ({
    text: null,
    sentAt,
  }));
  return result.edit
    ? { ...result, edit: { ...result.edit, earlierRevisions } }
    : result;
}
