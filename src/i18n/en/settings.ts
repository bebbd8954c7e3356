export const settings = {
  editProfile: 'Edit profile',
  securitySection: 'Security',
  changePin: 'Change PIN',
  lockNow: 'Lock now',
  lockNowSubtitle_one:
    'Wardline also locks after {{count}} minute without use.',
  lockNowSubtitle_other:
    'Wardline also locks after 2 minutes in the background, or {{count}} minutes without use.',
  privacySection: 'Privacy',
  automaticDeletion: 'Automatic deletion',
  automaticDeletionSubtitle: 'Your default for new chats',
  automaticDeletionExplanation:
    'Messages are deleted from each phone this long after they’re read there. It applies to groups you create, and when you first write to a colleague in a chat that has no setting yet.',
  crashReports: 'Send crash reports',
  crashReportsSubtitle:
    'Technical details only. Never messages, photos, names or numbers.',
  serverPrivacy: 'What the server can see',
  notificationsSection: 'Notifications',
  previews: 'Notification previews',
  previewsSubtitle:
    'Show the sender and text in banners inside the app. Never while Wardline is locked.',
  displaySection: 'Display',
  appearance: 'Appearance',
  appearanceLabels: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  systemLanguage: 'Same as phone',
  accountSection: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Wardline?',
  signOutBody:
    'Every message and photo on this phone will be erased, including any still waiting to send. Your history can’t be restored.',
  signOutConfirm: 'Sign out and erase',
  wipeLinkedData: 'Wipe linked data',
  wipeLinkedDataSubtitle: 'Delete your account from the server too.',
  wipeLinkedDataTitle: 'Delete your account?',
  wipeLinkedDataBody:
    'Your profile, connections and group memberships will be deleted from the server, and every message and photo from this phone. Colleagues keep what they’ve received. What you’ve already sent still reaches them, and stays encrypted on the server for 90 days at most. This can’t be undone.',
  wipeLinkedDataConfirm: 'Delete account and data',
  wipeLinkedDataFailed: 'Deletion didn’t finish',
  unsentWarning_one: '{{count}} unsent message will be lost.',
  unsentWarning_other: '{{count}} unsent messages will be lost.',
  onlyAdminWarning:
    'You’re the only admin of {{titles, isolate}}. Make someone you trust an admin first, or the longest-standing member takes over.',
  footer:
    'Wardline {{version}}\nYour account: #{{accountCode}}\nThis phone: {{deviceCode}}',
} as const;
