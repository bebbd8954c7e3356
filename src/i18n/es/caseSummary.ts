export const caseSummary = {
  chat: 'Chat: {{title}}',
  status: 'Estado: {{status}}',
  statusAtLastSync: 'Estado en la última sincronización: {{status}}',
  unknownStatus: 'Desconocido',
  lastSync: 'Última sincronización completa: {{time}}',
  syncCaveats: {
    unsynced:
      'Puede estar desactualizado: este teléfono no está sincronizado. Falta cualquier respuesta, corrección o conclusión posterior.',
    not_member:
      'Puede estar desactualizado: este teléfono ya no está en el chat. Falta cualquier respuesta, corrección o conclusión posterior.',
  },
  cardUnavailable:
    'La ficha no está disponible. Pueden faltar respuestas anteriores.',
  postedEarlier:
    'Publicado por {{author, isolate}}. Pueden faltar respuestas anteriores.',
  posted: 'Publicado por {{author}}, {{time}}',
  sharedAgain: 'Compartido de nuevo por {{author}}, {{time}}',
  originalCase: 'Segunda opinión sobre un caso de: {{source}}',
  referral:
    'Segunda opinión pedida a {{chatTitle, isolate}}. Solo se incluyen las respuestas publicadas en este caso.',
  field: '{{label}}: {{value}}',
  selection: 'Mensajes seleccionados',
  caseSelection: 'Mensajes seleccionados del caso: {{title}}',
  selectionCaveat:
    'Esto es una selección. No se incluyen los mensajes anteriores ni posteriores.',
  omission_one: '{{count}} mensaje omitido aquí (sin seleccionar)',
  omission_many: '{{count}} de mensajes omitidos aquí (sin seleccionar)',
  omission_other: '{{count}} mensajes omitidos aquí (sin seleccionar)',
  repliesOmitted: '[No se incluyen las respuestas a este caso]',
  hiddenMessages_one:
    'Incompleto: {{count}} mensaje omitido (caducado, eliminado de este teléfono o de una persona bloqueada).',
  hiddenMessages_many:
    'Incompleto: {{count}} de mensajes omitidos (caducados, eliminados de este teléfono o de una persona bloqueada).',
  hiddenMessages_other:
    'Incompleto: {{count}} mensajes omitidos (caducados, eliminados de este teléfono o de una persona bloqueada).',
  logGap:
    'Puede estar incompleto: a este teléfono no le llegaron algunos mensajes de este chat.',
  marks: {
    conclusion: 'conclusión',
    staleConclusion: 'conclusión en conflicto, no aplicada',
    forwarded: 'reenviado, escrito por {{author}}, {{time}}',
    forwardedWithSource:
      'reenviado, escrito por {{author}}, {{time}} en {{source, isolate}}',
    urgent: 'urgente',
    urgencyWithdrawn: 'urgencia retirada',
    corrected: 'corregido {{time}}',
    correctedByMember: 'corregido por {{name, isolate}} {{time}}',
    unsent: 'no enviado',
  },
  quote: 'En respuesta a {{author, isolate}}: «{{snippet}}»',
  correctedQuote:
    'En respuesta a {{author, isolate}}: «{{snippet}}» (corregido después)',
  unavailableQuote: 'En respuesta a un mensaje no disponible',
  photos_one: 'Fotos: {{count}}, no incluida',
  photos_many: 'Fotos: {{count}}, no incluidas',
  photos_other: 'Fotos: {{count}}, no incluidas',
  consent_one: 'Consta el consentimiento del paciente para {{count}} foto',
  consent_many: 'Consta el consentimiento del paciente para {{count}} de fotos',
  consent_other: 'Consta el consentimiento del paciente para {{count}} fotos',
  noConsent_one: 'No consta consentimiento para {{count}} foto',
  noConsent_many: 'No consta consentimiento para {{count}} de fotos',
  noConsent_other: 'No consta consentimiento para {{count}} fotos',
  photoCaption: 'Foto {{position}} de {{photoCount}}, de {{author}}, {{time}}',
  photoConsent: 'Consta el consentimiento del paciente',
  noPhotoConsent: 'No consta consentimiento',
  unsupportedAction:
    'Puede tener un cambio que esta versión de Wardline no puede mostrar.',
  earlierRevision: '[Antes de la corrección: {{text}}]',
  deletedRevision: '[Antes de la corrección: eliminado de este teléfono]',
  unsentCorrection: '[Corrección no enviada: {{text}}]',
  unsentDeletion: '[Eliminación no enviada]',
  notAcknowledged: 'Nadie ha acusado recibo',
  acknowledged: 'Acuse de recibo {{time}} {{name, isolate}}',
  reaction: 'Reacción {{reaction}}: {{people}}',
  earlierReaction: 'Reacción {{reaction}} antes de la corrección: {{people}}',
  earlierReactionToText:
    'Reacción {{reaction}} antes de la corrección, a «{{text}}»: {{people}}',
  emojiNames: {
    '👍': 'pulgar arriba',
    '✅': 'hecho',
    '❤️': 'corazón',
    '🙏': 'gracias',
    '😮': 'sorpresa',
    '❓': 'pregunta',
  },
  reopening: '{{time}} {{actor, isolate}} reabrió el caso',
  staleReopening:
    '{{time}} {{actor, isolate}} intentó reabrir el caso sin haber visto su última conclusión. Siguió resuelto',
  footer: 'Copiado de Wardline por {{author}}, {{time}}',
  exportFooter: 'Exportado de Wardline por {{author}}, {{time}}',
};
