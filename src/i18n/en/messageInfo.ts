export const messageInfo = {
  title: 'Message info',
  search: 'Search recipients',
  sentAt: 'Sent: {{time}}',
  editedAt: 'Corrected: {{time}}. Receipts are for the correction.',
  sections: {
    not_delivered: 'Not delivered ({{recipientCount}})',
    sent: 'Awaiting delivery ({{recipientCount}})',
    delivered: 'Delivered, not read ({{recipientCount}})',
    read: 'Read ({{recipientCount}})',
  },
  noRecipientsTitle: 'No recipients',
  noRecipientsBody: 'Nobody else was in this chat when you sent the message.',
  unavailableTitle: 'Message unavailable',
  unavailableBody: 'It has been deleted, so there are no receipts to show.',
} as const;
