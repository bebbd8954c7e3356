export const photoReview = {
  caption: 'Descripción',
  send: 'Enviar',
  saveToVault: 'Guardar en bóveda',
  edit: 'Tapar o editar',
  reminder: 'Tape primero nombres, caras y números',
  consent_one: 'Hay consentimiento del paciente para esta foto',
  consent_many: 'Hay consentimiento del paciente para estas {{count}} de fotos',
  consent_other: 'Hay consentimiento del paciente para estas {{count}} fotos',
  partialConsent_one:
    'Solo consta el consentimiento para {{count}} de estas fotos.',
  partialConsent_many:
    'Solo consta el consentimiento para {{count}} de estas fotos.',
  partialConsent_other:
    'Solo consta el consentimiento para {{count}} de estas fotos.',
  addPhoto: 'Añadir otra foto',
  removePhoto: 'Quitar esta foto',
  selectedPhotos: 'Fotos seleccionadas',
  tooLong:
    'Esta imagen puede ser demasiado larga para leerse como una sola foto.',
  sourceCase: 'Esta foto procede de: {{caseLabel}}',
  tooLongToSplit:
    'Esta imagen puede ser demasiado larga para leerse. Recórtela o quite otras fotos para poder dividirla.',
  split_one: 'Dividir en {{count}} foto',
  split_many: 'Dividir en {{count}} de fotos',
  split_other: 'Dividir en {{count}} fotos',
  importFailedTitle: 'No se ha podido abrir',
  chooseAgain: 'Elegir otra',
  importFailed:
    'No se ha podido abrir la foto. Si aún se está descargando, espere y vuelva a intentarlo.',
  discardConfirmation: {
    title: '¿Descartar estas fotos?',
    body: 'No se han enviado ni guardado, y se perderán sus cambios.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
  recipient: 'Para {{chatTitle}}',
  caseRecipient: 'Para {{caseLabel}}, {{chatTitle}}',
  notImages_one:
    'Un archivo no es una foto que Wardline pueda abrir. Elija una foto, como un JPEG o PNG.',
  notImages_many:
    '{{count}} de archivos no son fotos que Wardline pueda abrir. Elija una foto, como un JPEG o PNG.',
  notImages_other:
    '{{count}} archivos no son fotos que Wardline pueda abrir. Elija una foto, como un JPEG o PNG.',
};
