export const contacts = {
  title: 'Contacts',
  search: 'Search by name or phone',
  requests: 'Requests',
  colleagues: 'Colleagues',
  sentRequests: 'Sent requests',
  emptyTitle: 'No colleagues yet',
  emptyBody: 'Invite someone you work with, or find them in the directory.',
  noMatchTitle: 'No colleague matches',
  noMatchBody:
    'You can chat with people you’re connected to. Find others in Contacts.',
  openContacts: 'Go to Contacts',
  verified: 'Verified',
  selfDeclared: 'Self-declared',
  requestSent: 'Request sent',
  message: 'Message',
  call: 'Call',
  callFailed: 'This phone couldn’t start the call.',
  blockedPeople: 'Blocked people',
  blockedExplanation:
    'You don’t see messages or requests from these people. They aren’t told.',
  noBlockedTitle: 'Nobody is blocked',
  noBlockedBody: 'To block someone, open their profile from Contacts.',
  concealedBlocks_one:
    '{{count}} person is still blocked from your earlier phone. Their name appears once a colleague has confirmed this phone.',
  concealedBlocks_other:
    '{{count}} people are still blocked from your earlier phone. Their names appear once a colleague has confirmed this phone.',
  messageLabel: 'Message {{name}}',
  actions: {
    connect: {
      label: 'Connect',
      namedLabel: 'Connect with {{name}}',
      success: 'Request sent to {{name}}',
    },
    accept: {
      label: 'Accept',
      namedLabel: 'Accept {{name}}',
      success: 'You’re now connected with {{name}}',
    },
    decline: {
      label: 'Decline',
      namedLabel: 'Decline {{name}}',
      success: 'Request declined',
    },
    withdraw: {
      label: 'Withdraw',
      namedLabel: 'Withdraw request to {{name}}',
      success: 'Request withdrawn',
    },
    block: {
      label: 'Block',
      namedLabel: 'Block {{name}}',
      success: '{{name, isolate}} is blocked',
      confirmation: {
        title: 'Block {{name}}?',
        body: 'You won’t see their requests or messages, even urgent ones or those in groups you share. They aren’t told.',
        confirmLabel: 'Block',
      },
    },
    unblock: {
      label: 'Unblock',
      namedLabel: 'Unblock {{name}}',
      success: '{{name, isolate}} is unblocked',
    },
    confirm: {
      label: 'Confirm',
      namedLabel: 'Confirm {{name}}’s new phone',
      success: '{{name, isolate}}’s new phone is confirmed',
      confirmation: {
        title: 'Confirm {{name}}’s new phone?',
        body: 'Whoever holds that phone will get your waiting and future messages, and rejoin the groups you manage. Confirm only if you’ve checked that it’s them.',
        confirmLabel: 'Confirm',
      },
    },
    reject: {
      label: 'Reject',
      namedLabel: 'Reject {{name}}’s new phone',
      success: 'New phone rejected',
      confirmation: {
        title: 'Reject {{name}}’s new phone?',
        body: 'They’ll be removed from your colleagues and the groups you manage, and that phone gets none of your direct messages. Your chat history stays here. To reconnect later, send them an invite.',
        confirmLabel: 'Reject',
      },
    },
  },
} as const;
