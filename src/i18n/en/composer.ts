export const composer = {
  field: 'Message',
  send: 'Send',
  cancelReply: 'Cancel reply',
  replyingToSelf: 'Replying to yourself',
  draftNotSaved:
    'This draft couldn’t be saved. Free up storage on this phone before you leave the chat.',
  sendFailed: 'Not sent. Free up storage on this phone and try again.',
  replyingTo: 'Replying to {{name}}',
  tooLong_one:
    'Too long by {{count}} character. A message holds up to {{limit, number}}.',
  tooLong_other:
    'Too long by {{count}} characters. A message holds up to {{limit, number}}.',
  recipientUnavailable:
    '{{name, isolate}} can’t receive messages at the moment. What you send will wait on this phone.',
  removalPending:
    'Restoring the server put {{people}} back in this group. What you send will wait on this phone until an admin removes them.',
  conversationEnded: 'This chat has ended',
  peerDeleted: 'This person has left Wardline',
  readOnlyReasons: {
    not_member: 'You’re no longer in this chat',
    conversation_closed: 'This group is closed',
    announcements_only: 'Only admins can post here',
    peer_blocked: 'You blocked this person. Tap their name to unblock.',
    session_replaced:
      'Your account is now on another phone. This one is read-only.',
    invalid_chain:
      'Sending is off: a change to this chat couldn’t be verified. Start a new chat or ask {{administrator}}.',
    conflicting_chain:
      'Sending is off: this phone and the server disagree about who is in this chat. Start a new chat or ask {{administrator}}.',
    unsupported_event:
      'Update Wardline to send and receive new messages in this chat.',
    untrusted_inviter:
      'Sending is off: you were added by someone who isn’t a confirmed colleague.',
  },
  mentions: { suggestions: 'People to mention' },
} as const;
