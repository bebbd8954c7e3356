import { isolateName } from './common';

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
  compare: 'Compare safety code',
  showOwn: 'Show my safety code',
  ownPhone: 'Your phone',
  formatPhoneLabel: (name: string) => `${isolateName(name)}’s phone`,
  ownInstructions:
    'Read these digits to a colleague who is checking your new phone, in person or on a call where they know your voice.',
  formatNewPhoneInstructions: (name: string) =>
    `Ask ${name} to open Contacts on the new phone and tap “Show my safety code”. Compare in person or on a call where you know their voice.`,
  formatInstructions: (name: string) =>
    `Compare these digits with the ones ${name} sees for you, in person or on a call where you know their voice.`,
  explanation:
    'If they match, your messages reach their phone and nobody is in between. If they don’t, send no patient details and tell your administrator.',
};
