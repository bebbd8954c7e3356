export const drafts = {
  listLabel: 'Drafts',
  labels: {
    reply: 'Draft reply:',
    case: 'Draft case:',
    conclusion: 'Draft conclusion:',
    secondOpinion: 'Draft second opinion:',
    teachingCase: 'Draft teaching case:',
    correction: 'Draft correction:',
    taskNote: 'Draft job note:',
    declineReason: 'Draft handover answer:',
  },
  photosOnly: 'Photos',
  restored: 'You started this earlier, and it hasn’t been sent.',
  discard: 'Discard draft',
  discardConfirmation: {
    title: 'Discard this draft?',
    body: 'It hasn’t been sent, and you can’t get it back.',
    confirmLabel: 'Discard',
  },
} as const;
