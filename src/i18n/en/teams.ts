export const teams = {
  teamSwitch: 'This group is a team',
  teamHint: 'Members can choose to be messaged without a request.',
  choiceSwitch: 'Let team members message me',
  choiceHint: 'They connect with you at once, and see your phone number.',
  prompt: 'This group is a team. Its members can message you if you let them.',
  promptAction: 'Choose',
  choiceConfirmation: {
    title: 'Let team members message you?',
    body: 'They connect with you at once, and see your phone number. You can change this in Chat info.',
    confirmLabel: 'Let them message me',
    cancelLabel: 'Ask me each time',
  },
  unavailable: 'Connect to the internet to see this setting.',
  messageNote:
    'Messaging connects you at once. You’ll see each other’s phone number.',
} as const;
