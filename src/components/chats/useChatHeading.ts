import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { describeProfile } from '../people/describeProfile';

function getSubtitle(
  { conversations, profiles }: ScreenSession,
  conversationId: string,
): string | null {
  const { kind, peerId } = conversations.getConversation(conversationId);
  if (kind === 'notes') {
    return t('conversation.notesSubtitle');
  }
  if (peerId) {
    const profile = profiles.getProfile(peerId);
    return profile ? describeProfile(profile) : null;
  }
  const chain = conversations.chains.get(conversationId);
  // A former member's chain is no longer updated.
  return chain && conversations.includesThisDevice(chain)
    ? t('conversation.memberCount', { count: chain.members.length })
    : null;
}

/** The title and subtitle of the conversation's header and intro. */
export function useChatHeading({ conversationId }: TimelineRef) {
  return useLiveQuery(
    session => ({
      title: session.names.getConversationTitle(conversationId),
      hasNameDetail: session.names.hasNameDetail(
        session.conversations.getConversation(conversationId).peerId,
      ),
      subtitle: getSubtitle(session, conversationId),
    }),
    [conversationId],
  );
}
