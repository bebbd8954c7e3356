export const chatInfoText = {
  title: 'Chat info',
  profile: 'Profile',
  formerMember: 'You’re no longer a member',
};

export const muteText = {
  mute: 'Mute',
  unmute: 'Unmute',
  muted: 'Muted',
  sheetTitle: 'Mute this chat',
  explanation: 'Urgent messages and mentions of you still alert you.',
  durations: {
    hour: 'For 1 hour',
    shift: 'For 8 hours',
    day: 'For 24 hours',
    week: 'For 1 week',
    indefinite: 'Until I unmute it',
  },
  formatMutedUntil: (time: string) => `Muted until ${time}`,
};

export const safetyCodeText = {
  title: 'Safety code',
  checked: 'Code checked',
  checkedHint:
    'Turn on once every digit matches. It turns off if they change phone.',
  formatInstructions: (name: string) =>
    `Compare these digits with the ones ${name} sees for you, in person or on a call where you know their voice.`,
  explanation:
    'If they match, your messages reach their phone and nobody is in between. If they don’t, send no patient details and tell your IT team.',
};
