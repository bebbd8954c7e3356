export const pinnedMessages = {
  pin: 'Pin',
  unpin: 'Unpin',
  limitReached: 'A chat holds {{limit}} pinned messages. Unpin one first.',
  title: 'Pinned',
  titleWithPosition: 'Pinned {{position}} of {{total}}',
  sharedBy: 'Shared by {{name}}',
  unavailable: 'A message that isn’t on this phone',
  unpinConfirmation: {
    title: 'Unpin for everyone?',
    body: 'This message isn’t on this phone, but your colleagues may still see it pinned.',
    confirmLabel: 'Unpin',
  },
} as const;
