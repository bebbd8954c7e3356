import type { Profession } from '@wardline/protocol';
import type {
  Conversation,
  ConversationStore,
} from '../conversations/conversationStore';
import type { SessionContext } from '../sessionContext';
import type { Profiles } from './profiles';

/** What distinguishes a person from their namesakes. */
export type NameDetail = Readonly<
  | { kind: 'profession'; value: Profession }
  | { kind: 'specialisation' | 'organisation' | 'accountCode'; value: string }
  | { kind: 'formerAccount' }
>;

export interface NameFormatter {
  /** `fullName` is undefined for a profile that has not loaded. */
  formatPersonName(fullName?: string, detail?: NameDetail): string;
  /** For a conversation without a peer. */
  formatChatTitle(conversation: Conversation): string;
}

/** The only source of the displayed names of people and conversations. */
export function createNames(
  { nameFormatter }: SessionContext,
  {
    profiles,
    conversations,
  }: { profiles: Profiles; conversations: ConversationStore },
) {
  function getPersonName(userId: string): string {
    return nameFormatter.formatPersonName(
      profiles.getProfile(userId)?.fullName,
    );
  }

  return {
    getPersonName,

    getChatTitle(conversationId: string): string {
      const conversation = conversations.getConversation(conversationId);
      return conversation.peerId
        ? getPersonName(conversation.peerId)
        : nameFormatter.formatChatTitle(conversation);
    },
  };
}
