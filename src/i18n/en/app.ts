export const app = {
  chatsTab: 'Chats',
  contactsTab: 'Contacts',
  vaultTab: 'Vault',
  settingsTab: 'Settings',
  crashTitle: 'Something went wrong',
  crashBody:
    'Wardline couldn’t show this screen. Your messages and photos are safe, and anything waiting to send will still be sent.',
  crashAction: 'Reopen Wardline',
  migrationTitle: 'Updating Wardline',
  migrationBody:
    'Getting your messages ready: {{percentage}}% done. If you close Wardline, it continues next time.',
  startFailedTitle: 'Wardline couldn’t start',
  startFailedBody:
    'This phone’s secure storage didn’t respond. Check that the phone has free storage, or restart it, then try again.',
  startFailedErase: 'It still won’t start',
  startFailedEraseTitle: 'Erase and start again?',
  startFailedEraseBody:
    'If restarting the phone didn’t help, erase Wardline on this phone and register again. The messages and photos on this phone can’t be restored.',
  localNetworkRationale: {
    title: 'Allow your hospital’s network',
    message:
      'If your hospital runs its own Wardline server, messages can’t arrive on its Wi-Fi until you allow access to nearby devices.',
    buttonPositive: 'Continue',
  },
  replacedTitle: 'This phone is read-only',
  replacedBanner: 'Your number is now on another phone.',
  neverSent_one: '{{count}} message here will never be sent.',
  neverSent_other: '{{count}} messages here will never be sent.',
  replacedBody:
    'Your number was registered on another phone, so this one can no longer send or receive. You can still read what’s here until you erase it, which can’t be undone. If that wasn’t you, tell {{administrator}} and your colleagues now.',
  eraseData: 'Erase Wardline on this phone',
  keepReading: 'Keep reading',
} as const;
