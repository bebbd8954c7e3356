import type { ExpiryDays } from '@wardline/protocol';
import type { Preferences } from '../redux/features/preferencesSlice';
import { formatCount } from './common';

export const settingsText = {
  editProfile: 'Edit profile',
  securitySection: 'Security',
  changePin: 'Change PIN',
  lockNow: 'Lock now',
  lockNowSubtitle: 'Wardline also locks after 2 minutes in the background.',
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
    'Show the sender and text in alerts. Never while Wardline is locked.',
  alertLimitTitle: 'Alerts arrive only while Wardline is open',
  alertLimitBody:
    'Messages sent while it’s closed wait until you open it. For anything that can’t wait, phone your colleague.',
  displaySection: 'Display',
  appearance: 'Appearance',
  appearanceLabels: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  } satisfies Record<Preferences['appearance'], string>,
  accountSection: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Wardline?',
  signOutBody:
    'Every message and photo on this phone will be erased, including any still waiting to send. Your history can’t be restored, even if you register again.',
  signOutConfirm: 'Sign out and erase',
  wipeLinkedData: 'Wipe linked data',
  wipeLinkedDataSubtitle: 'Delete your account from the server too.',
  wipeLinkedDataTitle: 'Delete your account?',
  wipeLinkedDataBody:
    'Your profile, connections and group memberships will be deleted from the server, and every message and photo from this phone. Colleagues keep what they’ve received, but messages not yet delivered will never arrive. This can’t be undone.',
  wipeLinkedDataConfirm: 'Delete account and data',
  wipeLinkedDataFailed: 'Deletion didn’t finish',
  formatUnsentWarning: (messageCount: number) =>
    `${formatCount(messageCount, 'unsent message')} will be lost.`,
  formatExpiry: (expiryDays: ExpiryDays) =>
    expiryDays === 0 ? 'Off' : formatCount(expiryDays, 'day'),
  formatFooter: (version: string, deviceCode: string) =>
    `Wardline ${version} · Phone ID ${deviceCode}`,
};

export const editProfileText = {
  saved: 'Profile saved',
  verificationWarning:
    'Changing your name or profession removes your Verified badge until your administrator checks it again.',
  discardConfirmation: {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
};

export const changePinText = {
  currentPinTitle: 'Enter your current PIN',
  newPinTitle: 'Choose a new PIN',
  saving: 'Saving your PIN',
  saved: 'PIN changed',
  failureTitle: 'Your PIN wasn’t changed',
};

export const biometricSetupText = {
  hint: 'Anyone whose face or fingerprint is saved on this phone will be able to open Wardline.',
  enabled: 'You can now unlock without typing your PIN',
};

export const serverPrivacyText = {
  introduction:
    'Everything you send is encrypted on your phone, and only the phones in that chat hold the keys. The server still needs some details to deliver it.',
  sections: {
    hidden: {
      title: 'It can’t see',
      items: [
        'Your messages, cases, polls and reactions',
        'Your photos',
        'The names of your groups',
        'Your PIN, private keys, drafts and notes',
      ],
    },
    visible: {
      title: 'It can see',
      items: [
        'Your number, profile and availability',
        'Your colleagues, your groups’ members, and people you’ve blocked',
        'Who writes to whom, when, roughly how much, and which message a reply quotes',
        'When messages are delivered and read',
        'Your directory searches',
        'Your phone’s name and network address',
      ],
    },
    limits: {
      title: 'Good to know',
      items: [
        'Encrypted messages are deleted from the server 3 days after everyone has received them, and after 90 days at most.',
        'The server could delay or hold back a message. Check its delivery mark when it matters.',
        'To be sure who you’re talking to, compare safety codes in person or on a call.',
      ],
    },
  },
};
