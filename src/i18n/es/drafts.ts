export const drafts = {
  listLabel: 'Borradores',
  labels: {
    reply: 'Borrador de respuesta:',
    case: 'Borrador de caso:',
    conclusion: 'Borrador de conclusión:',
    secondOpinion: 'Borrador de 2.ª opinión:',
    teachingCase: 'Borrador docente:',
    correction: 'Borrador de corrección:',
    taskNote: 'Borrador de nota:',
    declineReason: 'Borrador sobre el relevo:',
  },
  photosOnly: 'Fotos',
  restored: 'Empezó esto antes y no se ha enviado.',
  discard: 'Descartar borrador',
  discardConfirmation: {
    title: '¿Descartar este borrador?',
    body: 'No se ha enviado, y no podrá recuperarlo.',
    confirmLabel: 'Descartar',
  },
};
