export const drafts = {
  listLabel: 'Brouillons',
  labels: {
    reply: 'Brouillon de réponse :',
    case: 'Brouillon de cas :',
    conclusion: 'Brouillon de conclusion :',
    secondOpinion: 'Brouillon de second avis :',
    teachingCase: 'Brouillon pédagogique :',
    correction: 'Brouillon de correction :',
    taskNote: 'Brouillon de note :',
    declineReason: 'Brouillon de refus de relève :',
  },
  photosOnly: 'Photos',
  restored: 'Vous aviez commencé ce brouillon, qui n’a pas été envoyé.',
  discard: 'Abandonner le brouillon',
  discardConfirmation: {
    title: 'Abandonner ce brouillon ?',
    body: 'Il n’a pas été envoyé, et vous ne pourrez pas le récupérer.',
    confirmLabel: 'Abandonner',
  },
};
