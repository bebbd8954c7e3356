export const search = {
  searchChats: 'Search chats and messages',
  searchChat: 'Search this chat',
  chats: 'Chats',
  searching: 'Searching…',
  failed:
    'The search stopped because a message couldn’t be read. Older results may be missing.',
  promptTitle: 'Search on this phone',
  promptBody:
    'Find messages, captions, cases and polls. What you search for isn’t sent or saved.',
  noMatchTitle: 'Nothing found',
  noMatchBody: 'Check the spelling, or try fewer words.',
  olderResult: 'Older result',
  newerResult: 'Newer result',
  showResults: 'Show all results',
  messageCount_one: '{{count}} message',
  messageCount_other: '{{count}} messages',
  partialMessageCount_one: '{{count}}+ messages',
  partialMessageCount_other: '{{count}}+ messages',
  position: '{{position}} of {{total}}',
  partialPosition: '{{position}} of {{total}}+',
} as const;
