export const drafts = {
  listLabel: 'Entwürfe',
  labels: {
    reply: 'Antwortentwurf:',
    case: 'Fallentwurf:',
    conclusion: 'Fazitentwurf:',
    secondOpinion: 'Entwurf Zweitmeinung:',
    teachingCase: 'Lehrfallentwurf:',
    correction: 'Korrekturentwurf:',
    taskNote: 'Entwurf Aufgabennotiz:',
    declineReason: 'Entwurf Übergabeantwort:',
  },
  photosOnly: 'Fotos',
  restored: 'Sie haben dies früher begonnen, und es wurde nicht gesendet.',
  discard: 'Entwurf verwerfen',
  discardConfirmation: {
    title: 'Diesen Entwurf verwerfen?',
    body: 'Er wurde nicht gesendet und lässt sich nicht zurückholen.',
    confirmLabel: 'Verwerfen',
  },
};
