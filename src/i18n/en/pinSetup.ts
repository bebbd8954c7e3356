export const pinSetup = {
  chooseTitle: 'Choose a PIN',
  chooseHint:
    'These 6 digits open Wardline. Nobody can reset them, and {{limit}} wrong tries erase your messages.',
  confirmTitle: 'Confirm your PIN',
  confirmHint: 'Enter the same 6 digits again.',
  mismatch: 'The PINs didn’t match. Choose your PIN again.',
  chooseAgain: 'Choose a different PIN',
  creatingKeys: 'Creating your encryption keys',
  failureTitle: 'Setup didn’t finish',
  change: {
    currentPinTitle: 'Enter your current PIN',
    newPinTitle: 'Choose a new PIN',
    saving: 'Saving your PIN',
    saved: 'PIN changed',
    failureTitle: 'Your PIN wasn’t changed',
  },
} as const;
