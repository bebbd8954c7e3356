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
} as const;
