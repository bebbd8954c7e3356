import type { AlertHint, DraftEnvelope } from '@wardline/protocol';

/** For an action that gives its recipients nothing to read. */
export const getSilentAlertHint = (): AlertHint => ({ level: 'silent' });

/** For an action that also ends the pages of its target. */
export const getCancellingAlertHint = ({
  targetMessageId,
}: {
  readonly targetMessageId: string;
}): AlertHint => ({ level: 'silent', cancelsMessageId: targetMessageId });

export const getEnvelopeAlertHint = ({
  isUrgent,
  mentionedUserIds = [],
}: DraftEnvelope): AlertHint => ({
  level: isUrgent ? 'urgent' : 'normal',
  ...(mentionedUserIds.length > 0 && { userIds: mentionedUserIds }),
});
