import { MAX_TEXT_LENGTH } from '@wardline/protocol';
import type { SendRestriction } from '../services/messaging/conversations/sendRestriction';
import { formatCount, isolateName } from './common';

const formatUnreadCount = (count: number) =>
  formatCount(count, 'unread message');

export const conversationText = {
  encrypted: 'End-to-end encrypted',
  encryptionNote:
    'Messages are end-to-end encrypted. Only the people in this chat can read them.',
  notesSubtitle: 'Only on this phone',
  notesEncryptionNote: 'Notes are stored encrypted and never leave this phone.',
  openDetailsHint: 'Opens details',
  formatUnreadCount,
  formatMemberCount: (count: number) => formatCount(count, 'member'),
  formatScrollToLatest: (unreadCount: number) =>
    unreadCount > 0
      ? `Scroll to latest, ${formatUnreadCount(unreadCount)}`
      : 'Scroll to latest',
};

export const unreadBarText = {
  label: 'Not read yet',
  skip: 'Skip',
  formatCorrectionCount: (count: number) => formatCount(count, 'correction'),
  formatMentionCount: (count: number) => formatCount(count, 'mention'),
  formatCountAbove: (count: number) => `${count} unread above`,
};

export const messageText = {
  unsupportedAction:
    'Update Wardline to see a change or response to this message',
  menu: 'Message actions',
  reply: 'Reply',
  copy: 'Copy',
  copied: 'Copied',
  originalUnavailable: 'Original message unavailable',
  editedSince: 'Edited since',
  showOriginalHint: 'Shows the original message',
  saveFailed:
    'This couldn’t be saved. Free up storage on this phone and try again.',
  formatQuoteLabel: (author: string, snippet: string) =>
    `Quote from ${author}: ${snippet}`,
  formatMessageLabel: (sender: string, text: string, time: string) =>
    `${sender}: ${text}, ${time}`,
};

export const composerText = {
  field: 'Message',
  send: 'Send',
  cancelReply: 'Cancel reply',
  replyingToSelf: 'Replying to yourself',
  draftNotSaved:
    'This draft couldn’t be saved. Free up storage on this phone before you leave the chat.',
  sendFailed: 'Not sent. Free up storage on this phone and try again.',
  formatReplyingTo: (name: string) => `Replying to ${name}`,
  formatTooLong: (excessCount: number) =>
    `Too long by ${formatCount(excessCount, 'character')}. A message holds up to ${MAX_TEXT_LENGTH.toLocaleString('en')}.`,
  formatRecipientUnavailable: (name: string) =>
    `${isolateName(name)} can’t receive messages at the moment. What you send will wait on this phone.`,
  peerDeleted: 'This person has left Wardline',
  readOnlyReasons: {
    not_member: 'You’re no longer in this chat',
    conversation_closed: 'This group is closed',
    peer_blocked: 'You blocked this person. Tap their name to unblock.',
    session_replaced:
      'Your account is now on another phone. This one is read-only.',
    invalid_chain:
      'Sending is off: a change to this chat couldn’t be verified. Update Wardline or ask your administrator.',
    conflicting_chain:
      'Sending is off: this phone and the server disagree about who is in this chat. Ask your administrator.',
    unsupported_event:
      'Update Wardline to send and receive new messages in this chat.',
    untrusted_inviter:
      'Sending is off: you were added by someone who isn’t a confirmed colleague.',
  } satisfies Record<Exclude<SendRestriction, 'recipient_unconfirmed'>, string>,
};
