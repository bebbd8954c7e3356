import type { MessageRef, TimelineRef } from './types';

export function getMainTimeline(conversationId: string): TimelineRef {
  return { conversationId, caseId: null };
}

export function getTimelineId({ conversationId, caseId }: TimelineRef): string {
  return caseId ? `${conversationId}/${caseId}` : conversationId;
}

export function parseTimelineId(timelineId: string): TimelineRef {
  const [conversationId = '', caseId = null] = timelineId.split('/');
  return { conversationId, caseId };
}

export function getMessageKey({
  conversationId,
  messageId,
}: MessageRef): string {
  return `${conversationId}/${messageId}`;
}

export function parseMessageKey(messageKey: string): MessageRef {
  const [conversationId = '', messageId = ''] = messageKey.split('/');
  return { conversationId, messageId };
}
