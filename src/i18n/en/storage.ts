export const storage = {
  title: 'Storage',
  totalLabel: 'Used by files on this phone',
  kinds: { photo: 'Photos', document: 'Documents', voice: 'Voice notes' },
  footnote:
    'Sizes are approximate. To free space, choose a chat and delete its files. Voice notes are deleted in the chat itself.',
  byChat: 'By chat',
} as const;
