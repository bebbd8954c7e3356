export const urgency = {
  urgent: 'Urgent',
  urgentCorrection: 'Urgent correction',
  outsideCase: 'Not from this case',
  withdrawn: 'No longer urgent',
  acknowledge: 'Acknowledge',
  acknowledgedByYou: 'Urgent · You acknowledged',
  acknowledgementQueued: 'Acknowledgement not sent yet',
  acknowledgedOffline:
    'You’re offline. The sender will see your acknowledgement once you reconnect.',
  withdraw: 'Withdraw urgency',
  listLabel: 'Urgent messages',
  showRecipients: 'See who',
  markUrgent: 'Mark as urgent',
  unmarkUrgent: 'Send as a normal message',
  explanation: 'Passes mute, and stays on top until acknowledged.',
  restricted: 'Only admins can send urgent messages in this group.',
  restrictedDraft:
    'Only admins can send urgent messages here. This will go as a normal one.',
  limitTitle: 'Limit urgent messages to admins',
  limitSubtitle: 'Urgent messages pass everyone’s mute',
  withdrawConfirmation: {
    title: 'Withdraw the urgency?',
    body: 'The message stays in the chat, but nobody is asked to acknowledge it.',
    confirmLabel: 'Withdraw urgency',
  },
  bannerCount_one: '{{count}} urgent message needs you',
  bannerCount_other: '{{count}} urgent messages need you',
  groupProgress_one: 'Urgent · {{count}} of {{recipientCount}} acknowledged',
  groupProgress_other: 'Urgent · {{count}} of {{recipientCount}} acknowledged',
  acknowledged: 'Urgent · Acknowledged',
  notAcknowledged: 'Urgent · Not acknowledged',
  call: 'Call {{name}}',
  alertSubject: 'To {{recipients}}: {{preview}}',
  acknowledgements: {
    title: 'Acknowledgements',
    search: 'Search recipients',
    unavailableTitle: 'This message is no longer available',
    unavailableBody: 'It was deleted. Go back to the chat.',
    sections: {
      not_alerted: 'Not alerted ({{recipientCount}})',
      paged: 'Texted or called, not delivered ({{recipientCount}})',
      waiting: 'Delivered, not acknowledged ({{recipientCount}})',
      acknowledged: 'Acknowledged ({{recipientCount}})',
    },
  },
  senderAlerts: {
    not_sent: {
      title: 'Urgent message not sent',
      text: 'They have not been alerted. Phone them.',
    },
    not_delivered: {
      title: 'Urgent message not delivered',
      text: 'They have not been alerted. Phone them.',
    },
    paged: {
      title: 'Urgent message not delivered yet',
      text: 'They have been texted or called. Phone them if it can’t wait.',
    },
    page_failed: {
      title: 'The text or call failed',
      text: 'They may not have been alerted. Phone them.',
    },
    downgraded: {
      title: 'Sent as a normal message',
      text: 'Only admins can send urgent messages in this group. They have not been alerted. Phone them.',
    },
    unacknowledged: {
      title: 'Not acknowledged after 5 minutes',
      text: 'They may not have seen it. Phone them.',
    },
  },
} as const;
