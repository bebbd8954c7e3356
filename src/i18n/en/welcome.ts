export const welcome = {
  tagline:
    'Discuss patients and difficult cases with colleagues, wherever they are.',
  encryptionFeature: 'End-to-end encrypted chats and groups',
  vaultFeature: 'Clinical photos kept out of your gallery',
  lockFeature: 'Locked with a PIN that only you know',
  start: 'Get started',
  wipeTitle: 'Wardline’s data was erased from this phone',
  wipeExplanations: {
    pin_attempts:
      'The wrong PIN was entered {{limit}} times. Register again with your number to reconnect with your colleagues.',
    forgot_pin: 'Register again with your number and choose a new PIN.',
    revoked:
      'This phone’s access was withdrawn, or the account was deleted. Contact {{administrator}} if you didn’t expect this.',
    signed_out: 'You’ve signed out. Register again whenever you’re ready.',
    replaced: 'Your account is on your other phone. Keep using Wardline there.',
    transferred: 'The move is complete. Everything is on your new phone.',
    account_deleted:
      'Your account and the data linked to it were deleted from the server too.',
    registration_expired:
      'Setup wasn’t finished in time. Start again with a new code.',
    registration_replaced:
      'Your number was registered on another phone before setup finished here.',
  },
  restartConfirmation: {
    title: 'Start again?',
    body: 'What you’ve entered will be removed from this phone, and you’ll need a new code.',
    confirmLabel: 'Start again',
    cancelLabel: 'Continue setup',
  },
} as const;
