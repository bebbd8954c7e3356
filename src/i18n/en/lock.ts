export const lock = {
  title: 'Enter your PIN',
  hint: 'Wardline is locked.',
  forgotPin: 'Forgot PIN?',
  forgotPinTitle: 'Forgot your PIN?',
  forgotPinBody:
    'Nobody can reset your PIN, so the only way back in is to erase Wardline on this phone and register again. The messages and photos on this phone can’t be restored, and any still waiting to send won’t be sent. Your colleagues keep their copies and will be asked to confirm it’s you.',
  forgotPinReadOnlyBody:
    'Nobody can reset your PIN, so all you can do is erase Wardline on this phone. The messages and photos here can’t be restored. Wardline on your other phone isn’t affected.',
  eraseAndRestart: 'Erase and start again',
  backToPin: 'Try my PIN again',
  understandErasure: 'I understand that my messages and photos will be erased',
  biometricPromptTitle: 'Unlock Wardline',
  biometricPromptCancel: 'Use PIN',
  biometricsFailed: 'That didn’t unlock Wardline. Enter your PIN.',
  biometricUnlockLabels: {
    face: 'Unlock with your face',
    fingerprint: 'Unlock with your fingerprint',
  },
  remainingAttempts_one:
    '{{count}} attempt left before Wardline erases its data on this phone.',
  remainingAttempts_other:
    '{{count}} attempts left before Wardline erases its data on this phone.',
  wrongPin_one:
    'Wrong PIN. {{count}} attempt left before Wardline erases its data on this phone.',
  wrongPin_other:
    'Wrong PIN. {{count}} attempts left before Wardline erases its data on this phone.',
  biometricSetup: {
    offerTitle: 'Unlock without typing your PIN?',
    hint: 'Anyone whose face or fingerprint is saved on this phone will be able to open Wardline.',
    enabled: 'You can now unlock without typing your PIN',
  },
} as const;
