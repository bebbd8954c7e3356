export const delivery = {
  states: {
    queued: 'Queued',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Failed',
    not_delivered: 'Not delivered',
  },
  failurePrompts: {
    no_response: 'Not sent. Tap to retry',
    not_member: 'Not sent: you’re no longer in this chat',
    session_replaced: 'Not sent: your number is on another phone',
    conversation_closed: 'Not sent: this chat is closed',
    payload_too_large: 'Not sent: too large',
    quota_exceeded: 'Not sent: file storage is full',
    photo_missing: 'Not sent: a file is missing',
    message_quota_exceeded: 'Not sent: message storage is full',
    case_not_sent: 'Not sent: its case was deleted',
    announcements_only: 'Not sent: only admins can post',
  },
  failureReasons: {
    announcements_only:
      'This group is for announcements only. Send your message in another chat.',
    no_response:
      'The server didn’t confirm this message after three tries. If it can’t wait, phone your colleague.',
    not_member: 'You were no longer in this chat when the message went out.',
    session_replaced:
      'Your number was registered on another phone before this message went out. Send it from that phone.',
    conversation_closed: 'The group was closed before the message went out.',
    payload_too_large: 'This message is too large to send.',
    quota_exceeded:
      'Your file storage on the server is full. It frees up as colleagues receive your photos and documents.',
    photo_missing:
      'A photo or file in this message is no longer on this phone. Delete the message and add it again.',
    message_quota_exceeded:
      'Your message storage on the server is full. It frees up three days after colleagues receive your messages. If it can’t wait, phone your colleague.',
    case_not_sent:
      'The case was deleted before this reply was sent, so nobody would know which patient this is about. Post the case again and reply there.',
  },
  failedTitles: {
    message: 'Message not sent',
    edit: 'Correction not sent',
    delete: 'Deletion not sent',
  },
  failedChangePrefixes: {
    edit: 'Correction not sent:',
    delete: 'Deletion not sent:',
  },
  waitsForCase: 'Waits until the case is sent',
  waitsForFailedCase:
    'Waits for the case, which failed to send. Retry the case in the chat.',
  waitsForQuote: 'Waits until the quoted message is sent',
  notDeliveredTitle: 'Message not delivered',
  notDeliveredReason:
    'This message can no longer arrive, for example because of a change of phone. Send it again as a new message.',
  sendAgain: 'Send again',
  deleteMessage: 'Delete message',
  discardChange: 'Discard change',
  resendPrompt: '{{description}}. Tap to send again',
  readBy: 'Read by {{readCount}} of {{recipientCount}}',
  deliveredTo: 'Delivered to {{deliveredCount}} of {{recipientCount}}',
  notDeliveredTo:
    'Not delivered to {{notDeliveredCount}} of {{recipientCount}}',
  unsentChanges: {
    edit: {
      direct: '{{name, isolate}} still has the earlier text',
      group: 'The group still has the earlier text',
    },
    delete: {
      direct: '{{name, isolate}} still has this message',
      group: 'The group still has this message',
    },
  },
} as const;
