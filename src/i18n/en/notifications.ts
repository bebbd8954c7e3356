export const notifications = {
  newMessage: 'New message',
  urgentMessage: 'Urgent message',
  urgentMessageAndMore_one: 'Urgent message and {{count}} more',
  urgentMessageAndMore_other: 'Urgent message and {{count}} more',
  newMessages_one: '{{count}} new message',
  newMessages_other: '{{count}} new messages',
  newMessagesInChats_one: '{{messageCount}} new messages in {{count}} chat',
  newMessagesInChats_other: '{{messageCount}} new messages in {{count}} chats',
  titleWithMore_one: '{{chatTitle, isolate}} (+{{count}} more)',
  titleWithMore_other: '{{chatTitle, isolate}} (+{{count}} more)',
  corrected: 'Corrected',
} as const;
