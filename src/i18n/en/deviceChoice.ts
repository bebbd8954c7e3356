export const deviceChoice = {
  title: 'This number is on another phone',
  description:
    'Wardline works on one phone at a time. If you have the old one, move your messages, cases, jobs and Vault here. Colleagues won’t need to do anything.',
  transferAction: 'Move from my old phone',
  replacementAction: 'Start without it',
  skipConfirmation: {
    title: 'Start with nothing?',
    body: 'Do this if the other phone is lost or broken, or the number is new to you. You get no history, and each colleague has to confirm this phone. The other one becomes read-only once you’ve chosen a PIN.',
    confirmLabel: 'Start with nothing',
    cancelLabel: 'Go back',
  },
} as const;
