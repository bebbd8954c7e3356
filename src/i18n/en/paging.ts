export const paging = {
  forecast: {
    sms: '{{names}}: alerted in the app, and texted if unread.',
    sms_and_voice:
      '{{names}}: alerted in the app, then texted and called if unread.',
    off_duty: '{{names}}: off duty, so will not be texted or called.',
    unavailable: '{{names}}: will not be texted or called.',
    limited:
      '{{names}}: will not be texted or called, because of your organisation’s limit.',
    nobody:
      'Nobody will be texted or called. Mention up to {{maxCount}} people to reach their phones.',
    mentionedOnly: 'Nobody else will be texted or called.',
    loading: 'Checking how they will be alerted…',
    offline: 'You’re offline. Nobody is alerted until you reconnect.',
    failed: 'Couldn’t check how they will be alerted.',
  },
  progress: {
    sms: {
      pending: 'Texting',
      retrying: 'Text failed, trying again',
      sent: 'Texted {{time}}',
      failed: 'Text failed',
      limited: 'Not texted: limit reached',
    },
    voice: {
      pending: 'Calling',
      retrying: 'Call failed, trying again',
      sent: 'Called {{time}}',
      failed: 'Call failed',
      limited: 'Not called: limit reached',
    },
    off_duty: 'Off duty, not texted',
    unavailable: 'Not alerted by text or call',
    read: 'Read',
    readAt: 'Read {{time}}',
    acknowledgedAt: 'Acknowledged {{time}}',
  },
  sendToCover: 'Send to their cover',
  coverDraftWithoutFiles:
    'Only the text was copied. Add any photos or files again.',
  settings: {
    section: 'Texts and calls',
    smsSwitch: 'Text me',
    voiceSwitch: 'Text and call me',
    switchSubtitle:
      'About unread urgent messages, and messages that can’t reach you. Never while you’re off duty.',
    disabledSubtitle:
      'You may miss urgent messages while Wardline is closed. Senders see that you won’t be texted.',
    unavailable: 'Your organisation has turned texts and calls off',
    loading: 'Checking your setting',
    loadFailed: 'Couldn’t load this setting',
    loadFailedSubtitle: 'Check your connection, then tap to try again.',
    test: 'Send me a test alert',
    smsTestRequested:
      'A text is on its way. If it doesn’t come, tell your IT team.',
    voiceTestRequested:
      'A text and a call are on their way. If they don’t come, tell your IT team.',
  },
} as const;
