export const expiry = {
  explanation:
    'New messages are deleted from each phone this long after they’re read, skipped or marked as read there. Unread messages wait up to 90 days first. Open cases are kept until they’re resolved.',
  subtitle: 'For new messages, once read',
  adminsOnly: 'Only an admin can change this',
  shortDays: '{{expiryDays}}d',
  mark_one: 'Deleted {{count}} day after it’s read',
  mark_other: 'Deleted {{count}} days after it’s read',
  option_zero: 'Off',
  option_one: '{{count}} day',
  option_other: '{{count}} days',
} as const;
