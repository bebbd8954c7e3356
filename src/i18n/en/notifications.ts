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
  requests_one: 'New connection request',
  requests_other: '{{count}} connection requests',
  requestsFrom_one: '{{people}} wants to connect',
  requestsFrom_other: '{{people}} want to connect',
  joinRequests: 'Someone is waiting to join your group',
  addedToGroup: 'You were added to a group',
  addedToGroupBy: '{{name, isolate}} added you to {{chatTitle, isolate}}',
  reminder: 'An urgent message is waiting for you to acknowledge it',
  silence: 'Silence',
  channels: { normal: 'Messages', urgent: 'Urgent messages' },
  systemPreviews: 'Previews outside Wardline',
  systemPreviewsSubtitle:
    'Your phone’s notifications show the sender, patient and text. Anyone using your phone can read them without your PIN.',
  inAppSounds: 'In-app sounds',
  inAppSoundsSubtitle: 'Doesn’t affect urgent messages.',
  systemSettings: 'Sounds and badges',
  systemSettingsSubtitle: 'Opens your phone’s settings.',
  skipSetup: 'Not now',
  restrictions: {
    permission_missing: {
      title: 'Hear when you’re needed',
      reason:
        'Wardline needs notifications to tell you about new and urgent messages. They show no name or text unless you choose that in Settings.',
      warning:
        'Notifications are off, so Wardline can’t alert you, even to urgent messages.',
      actionLabel: 'Turn on notifications',
    },
    sound_disabled: {
      title: 'Let alerts make a sound',
      reason:
        'Your phone keeps some of Wardline’s notifications silent, so you could miss an urgent message.',
      warning:
        'Some of Wardline’s alerts are silent, so you could miss an urgent message.',
      actionLabel: 'Turn on sound',
    },
    battery_restricted: {
      title: 'Stay reachable in your pocket',
      reason:
        'Your phone pauses apps to save battery. Let Wardline run in the background, so messages reach you while the screen is off.',
      warning:
        'Battery saving can delay or stop alerts while Wardline is closed.',
      actionLabel: 'Allow background use',
    },
  },
} as const;
