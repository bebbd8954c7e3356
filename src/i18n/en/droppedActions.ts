export const droppedActions = {
  titles: {
    edit: 'Your correction wasn’t made',
    delete: 'The message wasn’t deleted for your colleagues',
    cancel_send: 'Your message had already been sent',
    reaction: 'Your reaction wasn’t applied',
    acknowledge: 'Your acknowledgement wasn’t counted',
    mark_urgent: 'Your message was sent, but not as urgent',
    withdraw_urgency: 'The urgency wasn’t withdrawn',
    pin: 'The message wasn’t pinned',
    unpin: 'The message wasn’t unpinned',
    reopen_case: 'The case wasn’t reopened',
    set_expiry: 'Automatic deletion wasn’t changed',
    restrict_urgency: 'The limit on urgent messages wasn’t changed',
  },
  reasons: {
    message_corrected: 'The message had been corrected. Read the new text.',
    message_deleted: 'The message had been deleted.',
    urgency_withdrawn: 'The message was no longer urgent.',
    not_delivered:
      'Not delivered to everyone. Do it again if it still applies.',
    not_allowed: 'Only an admin can do that in this group.',
    not_member: 'You were no longer in this chat.',
    conversation_closed: 'The group had been closed.',
    already_sent:
      'It went before you deleted it, so it may have been read. The deletion goes to everyone.',
  },
  showMessage: 'Show message',
} as const;
