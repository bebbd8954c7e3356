import type { MessagingServices } from '../../messaging/services/messagingServices';

/** Includes the user's queued changes. */
export function getGroupSettings(
  {
    conversationSettings,
    outbox,
  }: Pick<MessagingServices, 'conversationSettings' | 'outbox'>,
  conversationId: string,
) {
  const settings = conversationSettings.getSettings(conversationId);
  const { description } =
    outbox.listPayloads(conversationId, 'set_description').at(-1) ?? settings;
  const { isAnnouncementOnly } =
    outbox.listPayloads(conversationId, 'restrict_posting').at(-1) ?? settings;
  return { description, isAnnouncementOnly };
}
