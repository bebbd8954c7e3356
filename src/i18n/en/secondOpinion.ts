export const secondOpinion = {
  chooseChat: 'Choose who to ask',
  submit: 'Send for second opinion',
  explanation:
    'The patient reference and the replies are left out. Check the text, and tap each photo to cover anything that identifies the patient.',
  referenceWarning: 'This still contains the patient reference, or part of it.',
  referenceConfirmation: {
    title: 'Send with the patient reference?',
    body: 'The text still contains the patient reference, or part of it. People in the other chat will see it.',
    confirmLabel: 'Send anyway',
    cancelLabel: 'Keep editing',
  },
  unavailableTitle: 'This case is no longer available',
  unavailableBody: 'Its card was deleted. Go back and post a new case.',
  missingPhotos_one: '{{count}} photo isn’t on this phone and won’t be sent.',
  missingPhotos_other:
    '{{count}} photos aren’t on this phone and won’t be sent.',
} as const;
