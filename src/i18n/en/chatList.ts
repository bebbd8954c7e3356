export const chatList = {
  filterLabel: 'Filter chats',
  filters: { all: 'All', unread: 'Unread', groups: 'Groups', cases: 'Cases' },
  searchCases: 'Search cases',
  actions: 'Chat actions',
  pin: 'Pin chat',
  unpin: 'Unpin chat',
  archive: 'Archive chat',
  unarchive: 'Move out of archive',
  markUnread: 'Mark as unread',
  markRead: 'Mark as read',
  pinned: 'Pinned',
  markedUnread: 'Marked as unread',
  archived: 'Archived',
  archiveExplanation:
    'A chat leaves the archive when a message arrives. A muted chat leaves only for an urgent message or a mention.',
  emptyArchiveTitle: 'No archived chats',
  emptyArchiveBody:
    'To archive a chat, press and hold it, or open its Chat info.',
  emptyStates: {
    all: {
      title: 'All your chats are archived',
      body: 'Open the archive, or start a new chat.',
    },
    unread: {
      title: 'Nothing unread',
      body: 'Chats with new messages appear here.',
    },
    groups: {
      title: 'No groups yet',
      body: 'Create one for your team with New group.',
    },
  },
  chatCount_one: '{{count}} chat',
  chatCount_other: '{{count}} chats',
  archiveUnreadCount_one: '{{count}} unread',
  archiveUnreadCount_other: '{{count}} unread',
  mentionCount_one: '{{count}} mention',
  mentionCount_other: '{{count}} mentions',
  deletion: {
    delete: 'Delete chat',
    confirmation: {
      title: 'Delete this chat?',
      body: 'Its messages, cases and photos are erased from this phone and can’t be restored. Anyone else in the chat keeps their copy.',
      confirmLabel: 'Delete chat',
    },
    success: 'Chat deleted',
    rejections: {
      unread: 'This chat has unread messages. Read them before you delete it.',
      unacknowledged: 'This chat has an urgent message. Acknowledge it first.',
      open_tasks: 'This chat has open jobs. Finish or cancel them first.',
      unsent: 'This chat has unsent messages. Send or delete them first.',
    },
  },
} as const;
