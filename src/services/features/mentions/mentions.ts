import { foldSearchText, type Profile, removeTitles } from '@wardline/protocol';
import { compareByName, foldName } from '../../account/contacts/contactSearch';
import type { MessageEntry } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

type NamedPerson = Pick<Profile, 'userId' | 'fullName'>;

/** UTF-16 offsets. `start` is the index of the `@`, and `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export interface Mention extends TextRange {
  /** More than one when members share a name. */
  readonly userIds: readonly string[];
}

const MAX_QUERY_LENGTH = 40;
/** Letters of scripts that separate words with spaces, and digits. */
const WORD_CHARACTER = /[\p{Lu}\p{Ll}\p{N}]/u;
const HYPHENATED_SUFFIX = /^[-\u2010\u2011]\p{L}/u;
const FOLLOWING_WORD = /^ \p{L}[\p{L}\p{M}'’-]*/u;

/** Whether a stored profile has `fullName`. */
type NamePredicate = (fullName: string) => boolean;

/** Omits the `@` of an email address. */
function listMarkerIndexes(text: string): number[] {
  return [...text.matchAll(/[@＠]/g)]
    .map(match => match.index)
    .filter(index => !WORD_CHARACTER.test(text.charAt(index - 1)));
}

/** Each member's full name, and each first name that only one of them has. */
function listMentionNames(people: readonly NamedPerson[]) {
  const createName = (userId: string, name: string) => ({
    userId,
    length: name.length,
    foldedName: foldSearchText(name),
  });
  const firstNames = people.map(({ userId, fullName }) =>
    createName(userId, removeTitles(fullName).replace(/\s.*/, '')),
  );
  const nameCounts = new Map<string, number>();
  for (const { foldedName } of firstNames) {
    nameCounts.set(foldedName, (nameCounts.get(foldedName) ?? 0) + 1);
  }
  return [
    ...people.map(({ userId, fullName }) => createName(userId, fullName)),
    ...firstNames.filter(name => nameCounts.get(name.foldedName) === 1),
  ];
}

/**
 * Each "@Full Name" or "@First" in `text`, ignoring case and accents. The longest matching name applies. There is no
 * mention where the text continues as another user's name: "@First Last-Other", or "@First Other" if `isKnownName`.
 */
export function findMentions(
  text: string,
  people: readonly NamedPerson[],
  isKnownName?: NamePredicate,
): Mention[] {
  const markerIndexes = listMarkerIndexes(text);
  if (markerIndexes.length === 0) {
    return [];
  }
  const names = listMentionNames(people);
  return markerIndexes.flatMap(start => {
    const rest = text.slice(start + 1);
    const initial = foldSearchText(rest.charAt(0));
    const hasKnownSurname = (length: number) => {
      const word = FOLLOWING_WORD.exec(rest.slice(length))?.[0];
      return word && isKnownName?.(rest.slice(0, length) + word);
    };
    const matches = names.filter(
      ({ length, foldedName }) =>
        foldedName.startsWith(initial) &&
        foldSearchText(rest.slice(0, length)) === foldedName &&
        !WORD_CHARACTER.test(rest.charAt(length)) &&
        !hasKnownSurname(length),
    );
    const nameLength = Math.max(0, ...matches.map(match => match.length));
    const userIds = matches
      .filter(match => match.length === nameLength)
      .map(match => match.userId);
    return nameLength > 0 && !HYPHENATED_SUFFIX.test(rest.slice(nameLength))
      ? { start, end: start + 1 + nameLength, userIds: [...new Set(userIds)] }
      : [];
  });
}

/** Among members who share a name, those in `selectedUserIds` are mentioned; without a selection, all of them. */
export function resolveMentionedUserIds(
  text: string,
  people: readonly NamedPerson[],
  selectedUserIds: readonly string[],
  isKnownName: NamePredicate,
): string[] {
  const mentions = findMentions(text, people, isKnownName);
  const mentionedIds = mentions.flatMap(({ userIds }) => {
    const selectedIds = userIds.filter(userId =>
      selectedUserIds.includes(userId),
    );
    return selectedIds.length > 0 ? selectedIds : userIds;
  });
  return [...new Set(mentionedIds)];
}

/**
 * The unfinished mention that ends where `previousText` was edited into `text`. The caret is derived from the
 * edit, because platforms report selection and text changes in different orders.
 */
export function findMentionQuery(
  previousText: string,
  text: string,
): TextRange | null {
  const commonLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (
    prefixLength < commonLength &&
    previousText[prefixLength] === text[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  const end = text.length - suffixLength;
  const start = listMarkerIndexes(text.slice(0, end)).at(-1);
  return start !== undefined &&
    end - start <= MAX_QUERY_LENGTH &&
    !/^\s|[\n,]/.test(text.slice(start + 1, end))
    ? { start, end }
    : null;
}

export function insertMention(
  text: string,
  { start, end }: TextRange,
  fullName: string,
): string {
  return `${text.slice(0, start)}@${fullName} ${text.slice(end).replace(/^ /, '')}`;
}

type MentionsDependencies = Pick<
  MessagingServices,
  'conversations' | 'profiles' | 'userId'
>;

/** The other active members of a group. Empty for any other conversation. */
export function listMentionableProfiles(
  { conversations, profiles, userId }: MentionsDependencies,
  conversationId: string,
): Profile[] {
  const isGroup =
    conversations.getConversation(conversationId).kind === 'group';
  const members =
    (isGroup && conversations.chains.get(conversationId)?.members) || [];
  return members.flatMap(
    member =>
      (member.userId !== userId && profiles.getProfile(member.userId)) || [],
  );
}

/** The members of `conversationId` that `text` mentions. */
export function resolveMemberMentions(
  services: MentionsDependencies,
  conversationId: string,
  text: string,
  selectedUserIds: readonly string[] = [],
): string[] {
  return resolveMentionedUserIds(
    text,
    listMentionableProfiles(services, conversationId),
    selectedUserIds,
    fullName => services.profiles.listProfilesByName(fullName).length > 0,
  );
}

/** The members that a correction of `message` to `text` mentions. Among namesakes, the earlier selection applies. */
export function resolveCorrectionMentions(
  services: MentionsDependencies,
  { conversationId, mentionedUserIds }: MessageEntry,
  text: string,
): string[] {
  return resolveMemberMentions(
    services,
    conversationId,
    text,
    mentionedUserIds,
  );
}

/** The members with a name, or a word of it, that starts with `query`, in name order. */
export function suggestMentions(
  people: readonly Profile[],
  query: string,
): Profile[] {
  const foldWords = (text: string) =>
    ` ${foldName(text).replace(/\p{Pd}/gu, ' ')}`;
  const foldedQuery = foldWords(query);
  return people
    .filter(person => foldWords(person.fullName).includes(foldedQuery))
    .sort((left, right) =>
      compareByName({ profile: left }, { profile: right }),
    );
}
