export const photoViewer = {
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  consent: 'Patient consent recorded',
  showInChat: 'Show in chat',
  sendToChat: 'Send to a chat',
  delete: 'Delete',
  errors: {
    failed: {
      title: 'This photo didn’t load',
      body: 'It didn’t arrive complete, so none of it is shown. Check your connection and try again.',
    },
    unavailable: {
      title: 'This photo is no longer available',
      body: 'If you still need it, ask for it to be sent again.',
    },
  },
  deleteConfirmation: {
    title: 'Delete this photo?',
    body: 'It’s removed from the vault and the chat on this phone, and can’t be restored. Anyone else who has it keeps their copy.',
    confirmLabel: 'Delete photo',
  },
  deleteUnsentConfirmation: {
    title: 'Delete this unsent message?',
    body: 'Its caption and all its photos are removed and won’t be sent.',
    confirmLabel: 'Delete message',
  },
  searchChats: 'Search chats',
  noChatsTitle: 'No chats found',
  noChatsBody: 'Check the name, or start the chat from Chats first.',
} as const;
