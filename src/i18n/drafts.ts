export const draftText = {
  listLabel: 'Drafts',
  labels: {
    reply: 'Draft reply:',
    case: 'Draft case:',
    poll: 'Draft poll:',
    conclusion: 'Draft conclusion:',
    correction: 'Draft correction:',
  },
  photosOnly: 'Photos',
  restored: 'You started this earlier, and it hasn’t been sent.',
  discard: 'Discard draft',
};
