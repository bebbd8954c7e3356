export const secondOpinion = {
  chooseChat: '¿A quién preguntar?',
  submit: 'Enviar para segunda opinión',
  explanation:
    'Solo se envía lo que ve aquí. Revise el texto y toque cada foto para tapar lo que identifique al paciente.',
  keepReference: 'Mantener la referencia de paciente',
  includeFiles: 'Incluir las fotos y los documentos del hilo',
  includeFilesHint: 'Se envían tal cual y pueden identificar al paciente.',
  fileNotes: {
    notStored: 'No está en este teléfono',
    noConsent: 'No consta consentimiento',
    hasReference: 'Contiene la referencia de paciente',
  },
  missingFile:
    'Una foto o un documento marcado no está en este teléfono. Desmárquelo para enviar el resto.',
  sourceCorrected:
    'La ficha original se corrigió después de que usted empezara. Revísela antes de enviar.',
  linkedCases: 'Casos vinculados',
  originalLink: 'Caso original: {{chatTitle, isolate}}',
  referralLink: 'Segunda opinión: {{chatTitle, isolate}}',
  post: 'Publicar en el caso original',
  postTitle: '¿Publicar en el caso original?',
  postDestination: '{{caseLabel}}, en {{chatTitle, isolate}}',
  postHint:
    'Si quien lo escribió lo corrige o lo elimina, la copia también cambia.',
  posted: 'Copiado al caso original',
  referenceWarning: 'Aún contiene la referencia de paciente, o parte de ella.',
  referenceConfirmation: {
    title: '¿Enviar con la referencia de paciente?',
    body: 'El texto aún contiene la referencia de paciente, o parte de ella. Las personas del otro chat la verán.',
    confirmLabel: 'Enviar igualmente',
    cancelLabel: 'Seguir editando',
  },
  unavailableTitle: 'Este caso ya no está disponible',
  unavailableBody: 'La ficha se eliminó. Vuelva y publique un caso nuevo.',
  outOfDate:
    'Estos datos pueden estar desactualizados: quizá a este teléfono le falte una corrección. Revíselos antes de enviar.',
  missingPhotos_one: '{{count}} foto no está en este teléfono y no se enviará.',
  missingPhotos_many:
    '{{count}} de fotos no están en este teléfono y no se enviarán.',
  missingPhotos_other:
    '{{count}} fotos no están en este teléfono y no se enviarán.',
};
