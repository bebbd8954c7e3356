import type { Profile } from '@wardline/protocol';
import {
  getAccountCode,
  getNameDetail,
  type NameDetail,
} from '../../account/contacts/nameDetail';
import { getNameKey } from '../../account/contacts/namesakeIndex';
import type { Profiles } from '../../account/contacts/profiles';
import type { Conversation, ConversationStore } from './conversationStore';

export interface NameFormatter {
  /** `fullName` is undefined for a profile that has not loaded. */
  formatPersonName(fullName?: string, detail?: NameDetail): string;
  /** For a conversation without a peer. */
  formatConversationTitle(conversation: Conversation): string;
}

/** The only source of the displayed names of users and conversations. Namesakes get distinct names. */
export function createNames(
  nameFormatter: NameFormatter,
  {
    profiles,
    conversations,
  }: { profiles: Profiles; conversations: ConversationStore },
) {
  /** `unstoredProfiles` are displayed beside `profile`, as directory results are. */
  function getProfileName(
    profile: Profile,
    unstoredProfiles: readonly Profile[] = [],
  ): string {
    const { userId, fullName } = profile;
    const namesakes = new Map(
      [
        ...profiles.listProfilesByName(fullName),
        ...unstoredProfiles.filter(
          other => getNameKey(other.fullName) === getNameKey(fullName),
        ),
      ].map(other => [other.userId, other]),
    );
    namesakes.delete(userId);
    return nameFormatter.formatPersonName(
      fullName,
      getNameDetail(profile, [...namesakes.values()]),
    );
  }

  function getPersonName(userId: string): string {
    const profile = profiles.getProfile(userId);
    return profile
      ? getProfileName(profile)
      : nameFormatter.formatPersonName(undefined, {
          kind: 'accountCode',
          value: getAccountCode(userId),
        });
  }

  return {
    getProfileName,
    getPersonName,
    /** For a payload, which is read in another language: the account code replaces a detail that is translated. */
    getUntranslatedName(userId: string): string {
      const profile = profiles.getProfile(userId);
      if (!profile) {
        return `#${getAccountCode(userId)}`;
      }
      const namesakes = profiles
        .listProfilesByName(profile.fullName)
        .filter(other => other.userId !== userId);
      const detail = getNameDetail(profile, namesakes);
      return nameFormatter.formatPersonName(
        profile.fullName,
        detail?.kind === 'profession' || detail?.kind === 'formerAccount'
          ? {
              kind: 'accountCode',
              value: getAccountCode(
                userId,
                namesakes.map(other => other.userId),
              ),
            }
          : detail,
      );
    },
    /** The detail ends the name, so a label must not truncate such a name to one line. */
    hasNameDetail: (userId: string | null): boolean =>
      !!userId &&
      getPersonName(userId) !== profiles.getProfile(userId)?.fullName,

    getConversationTitle(conversationId: string): string {
      const conversation = conversations.getConversation(conversationId);
      return conversation.peerId
        ? getPersonName(conversation.peerId)
        : nameFormatter.formatConversationTitle(conversation);
    },
  };
}
