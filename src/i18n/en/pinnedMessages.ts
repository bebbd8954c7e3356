export const pinnedMessages = {
  pin: 'Pin',
  unpin: 'Unpin',
  limitReached: 'A chat holds {{limit}} pinned messages. Unpin one first.',
  title: 'Pinned',
  titleWithPosition: 'Pinned {{position}} of {{total}}',
  sharedBy: 'Shared by {{name}}',
} as const;
