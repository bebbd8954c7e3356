export const conversation = {
  encrypted: 'End-to-end encrypted',
  encryptionNote:
    'Messages are end-to-end encrypted. Only the people in this chat can read them.',
  notesSubtitle: 'Only on this phone',
  notesEncryptionNote: 'Notes are stored encrypted and never leave this phone.',
  openDetailsHint: 'Opens details',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  scrollToLatest: 'Scroll to latest',
  scrollToLatestUnread_one: 'Scroll to latest, {{count}} unread message',
  scrollToLatestUnread_other: 'Scroll to latest, {{count}} unread messages',
  unreadBar: {
    label: 'Not read yet',
    skip: 'Skip',
    corrections_one: '{{count}} correction',
    corrections_other: '{{count}} corrections',
    mentions_one: '{{count}} mention',
    mentions_other: '{{count}} mentions',
    countAbove_one: '{{count}} unread above',
    countAbove_other: '{{count}} unread above',
  },
} as const;
