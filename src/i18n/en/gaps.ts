export const gaps = {
  outOfDate: 'Possibly out of date',
  consequence: 'Earlier messages may have been corrected or deleted.',
  statusOutOfDate: 'Status possibly out of date',
  detailsOutOfDate: 'Details possibly out of date',
  unconfirmedStatus: '{{status}} (unconfirmed)',
  sharedRevision: 'On the phone of {{name, isolate}} it now reads:\n{{text}}',
  settingsOutOfDate:
    'This chat’s settings are possibly out of date on this phone, until a colleague’s phone confirms them.',
  review: {
    prompt: 'No other phone has confirmed this chat’s settings and pins.',
    action: 'Review',
    title: 'Review settings and pins',
    body: 'This phone may have missed changes. Publishing replaces everyone’s settings and pins with these. If anything is wrong, change it first.',
    settings: 'Settings',
    pinnedMessages: 'Pinned messages',
    noPinnedMessages: 'None',
    on: 'On',
    off: 'Off',
    unconfirmedTexts:
      'A colleague’s message stays marked on this phone, because they may have corrected it. Check with them.',
    publish: 'Publish to everyone',
  },
  summary: {
    status: 'Status, possibly out of date: {{status}}',
    mark: 'possibly out of date',
    sharedRevision: 'On the phone of {{name, isolate}} it read: {{text}}',
    sharedBy: 'Copy shared by {{name, isolate}}',
    gap: 'Gap from {{start}} to {{end}}: {{reason}}.',
    gapWithoutStart: 'Gap before {{end}}: {{reason}}.',
    reasons: {
      membership_gap: 'this phone was not in the chat',
      messages_missed: 'messages expired before reaching this phone',
      log_restored: 'the server was restored from a backup',
      key_missing: 'this phone had no key for some messages',
      entries_lost: 'this phone lost power before it had saved messages',
    },
  },
} as const;
