import {
  type ExpiryDays,
  MAX_PINNED_MESSAGE_COUNT,
  type ReactionEmoji,
} from '@wardline/protocol';
import { formatCount } from './common';

export const correctionText = {
  correct: 'Correct',
  title: 'Correct message',
  field: 'Corrected text',
  hint: 'The chat is told about the correction, and earlier versions stay visible.',
  send: 'Send correction',
  empty: 'Enter the corrected text, or delete the message instead.',
  discardTitle: 'Discard this correction?',
  discardBody: 'The message stays as it is.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  edited: 'Edited',
  formatPreview: (preview: string) => `Correction: ${preview}`,
  historyHint: 'Shows earlier versions',
  historyTitle: 'Versions of this message',
  currentVersion: 'Current',
  earlierVersion: 'Earlier',
  originalVersion: 'Original',
  noCaption: 'No caption',
  deletedVersion: 'Deleted from this phone',
  showMessageHint: 'Shows the message',
  formatVersionLabel: (version: string, time: string) => `${version} · ${time}`,
};

export const deletionText = {
  delete: 'Delete',
  title: 'Delete this message?',
  forMe: 'Delete for me',
  forMeSubtitle: 'Removes it from this phone only',
  forEveryone: 'Delete for everyone',
  forEveryoneSubtitle: 'It may already have been read',
  irreversible: 'Its text and photos can’t be restored.',
};

const reactionNames: Readonly<Record<ReactionEmoji, string>> = {
  '👍': 'Thumbs up',
  '✅': 'Done',
  '❤️': 'Heart',
  '🙏': 'Thanks',
  '😮': 'Surprised',
  '❓': 'Question',
};

export const reactionText = {
  react: 'React',
  title: 'Reactions',
  remove: 'Remove',
  listHint: 'Shows who reacted',
  names: reactionNames,
  formatShowMore: (count: number) => `Show more (${count})`,
};

export const pinText = {
  pin: 'Pin',
  unpin: 'Unpin',
  limitReached: `A chat holds ${MAX_PINNED_MESSAGE_COUNT} pinned messages. Unpin one first.`,
  formatTitle: (position: number, count: number) =>
    count > 1 ? `Pinned ${position} of ${count}` : 'Pinned',
  formatSharedBy: (name: string) => `Shared by ${name}`,
};

export const expiryText = {
  explanation:
    'New messages are deleted from each phone this long after they’re read, skipped or marked as read there. Unread messages wait up to 90 days first. Open cases are kept until they’re resolved.',
  subtitle: 'For new messages, once read',
  adminsOnly: 'Only an admin can change this',
  formatShortPeriod: (expiryDays: ExpiryDays) => `${expiryDays}d`,
  formatMark: (expiryDays: ExpiryDays) =>
    `Deleted ${formatCount(expiryDays, 'day')} after it’s read`,
};

export const linkText = {
  openFailed: 'This phone can’t open that link.',
  formatOpenAction: (link: string) => `Open ${link}`,
};
