export const chats = {
  heading: 'Wardline chats',
  setAvailability: 'Set your availability',
  ownAvailability: 'Your availability: {{text}}',
  newChat: 'New chat',
  startChat: 'Start a chat',
  emptyTitle: 'No chats yet',
  emptyBody:
    'Connect with a colleague to discuss patients in an end-to-end encrypted chat.',
  emptyBodyWithColleagues:
    'Write to a colleague. Every chat is end-to-end encrypted.',
  draft: 'Draft:',
  notSent: 'Not sent:',
  notDelivered: 'Not delivered:',
  earlierNotSent: 'An earlier message wasn’t sent',
  noMessages: 'No messages yet',
  updateRequired: 'Update Wardline to get new messages',
  chainFault: 'Couldn’t be verified',
  muted: 'Muted',
  searchColleagues: 'Search colleagues',
  previewWithSender: '{{sender, isolate}}: {{preview}}',
  rightToLeftPreviewWithSender: '{{sender}}: {{preview}}',
  unreadCount_one: '{{count}} unread message',
  unreadCount_other: '{{count}} unread messages',
  connectionStatus: {
    storage_full:
      'New messages can’t be saved, and some may be urgent. Free up storage on this phone to see them.',
    apply_failed:
      'New messages can’t be opened, and some may be urgent. Restart Wardline, and tell your IT team if this stays.',
    offline: 'You’re offline. Messages will send later.',
    connecting: 'Connecting…',
    unauthenticated:
      'The server doesn’t recognise this phone, so messages can’t be sent or received. Contact {{administrator}}.',
    account_suspended:
      'Your account is suspended, so messages can’t be sent or received. Contact {{administrator}}.',
    unsupported_version: 'Update Wardline to send and receive messages.',
  },
} as const;
