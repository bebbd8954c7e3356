export const deviceChoice = {
  title: 'This number is on another phone',
  description:
    'Wardline works on one phone at a time. Nothing has changed on the other one yet.',
  transferTitle: 'If you have your old phone',
  transferText:
    'Move everything to this one: messages, cases, jobs and the Vault. Colleagues don’t need to do anything.',
  transferAction: 'Move from my old phone',
  replacementTitle: 'If it’s lost or broken, or the number is new to you',
  replacementText:
    'This phone starts empty, and each colleague has to confirm it. The other phone becomes read-only when you’ve chosen a PIN.',
  replacementAction: 'Start without it',
} as const;
