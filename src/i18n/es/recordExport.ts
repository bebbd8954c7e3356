export const recordExport = {
  title: 'Exportar a la historia',
  select: 'Elegir para exportar',
  selectedCount_one: '{{count}} seleccionado',
  selectedCount_many: '{{count}} seleccionados',
  selectedCount_other: '{{count}} seleccionados',
  selectionHint: 'Toque los mensajes que quiera exportar',
  exportSelection: 'Exportar',
  cancelSelection: 'Cancelar selección',
  wholeCase:
    'El caso y todas sus respuestas pasan a un PDF, con nombres, horas y correcciones.',
  selection_one:
    '{{count}} mensaje seleccionado pasa a un PDF, con nombre, hora y correcciones.',
  selection_many:
    '{{count}} de mensajes seleccionados pasan a un PDF, con nombres, horas y correcciones.',
  selection_other:
    '{{count}} mensajes seleccionados pasan a un PDF, con nombres, horas y correcciones.',
  attachmentsOmitted:
    'Los documentos y las notas de voz se enumeran, pero no se incluyen.',
  referenceHint:
    'Un número de cama o de historia. Aparece en todas las páginas.',
  referenceRequired:
    'Escriba la referencia de paciente para que ninguna página se archive mal.',
  severalCases:
    'Ha seleccionado más de un caso. Compruebe que son del mismo paciente.',
  includePhotos_one: 'Incluir {{count}} foto',
  includePhotos_many: 'Incluir {{count}} de fotos',
  includePhotos_other: 'Incluir {{count}} fotos',
  noConsent_one:
    'No consta el consentimiento del paciente para {{count}} foto.',
  noConsent_many:
    'No consta el consentimiento del paciente para {{count}} de fotos.',
  noConsent_other:
    'No consta el consentimiento del paciente para {{count}} fotos.',
  outdated:
    'Este teléfono no está sincronizado, así que pueden faltar respuestas o correcciones posteriores. El PDF lo indica.',
  unencrypted:
    'El PDF no está cifrado, y eliminar los mensajes no lo elimina. Envíelo solo a la historia clínica.',
  announced: 'Todo el chat verá que lo ha exportado.',
  notAllowedTitle: 'La exportación está desactivada',
  notAllowedBody: 'Su centro no permite exportar desde Wardline.',
  emptyTitle: 'Nada que exportar',
  emptyBody:
    'Estos mensajes ya no están en este teléfono. Vuelva y seleccione otros.',
  pinTitle: 'Introduzca su PIN para exportar',
  creating: 'Creando el PDF',
  incompleteTitle: 'El PDF no puede mostrarlo todo',
  escapes:
    'Algunos caracteres, como emojis, árabe, hebreo o chino, aparecen como códigos del tipo [U+4E2D]. Revise el PDF antes de archivarlo.',
  missingPhotos_one:
    '{{count}} foto no está en este teléfono. El PDF indica dónde falta.',
  missingPhotos_many:
    '{{count}} de fotos no están en este teléfono. El PDF indica dónde faltan.',
  missingPhotos_other:
    '{{count}} fotos no están en este teléfono. El PDF indica dónde faltan.',
  shareAnyway: 'Exportar igualmente',
  tooLarge:
    'Estas fotos son demasiado grandes para un solo PDF. Exclúyalas o seleccione menos mensajes.',
  outcomes: {
    shared: 'PDF exportado. Compruebe que ha llegado a la historia clínica.',
    unannounced: 'PDF exportado, pero no se ha podido avisar al chat.',
    cancelled: 'No se ha exportado nada.',
  },
  notices: {
    case: {
      byYou: 'Usted exportó este caso como PDF',
      byOther: '{{actor, isolate}} exportó este caso como PDF',
    },
    caseWithPhotos: {
      byYou: 'Usted exportó este caso como PDF, con fotos',
      byOther: '{{actor, isolate}} exportó este caso como PDF, con fotos',
    },
    messages: {
      byYou_one: 'Usted exportó {{count}} mensaje como PDF',
      byYou_many: 'Usted exportó {{count}} de mensajes como PDF',
      byYou_other: 'Usted exportó {{count}} mensajes como PDF',
      byOther_one: '{{actor, isolate}} exportó {{count}} mensaje como PDF',
      byOther_many: '{{actor, isolate}} exportó {{count}} de mensajes como PDF',
      byOther_other: '{{actor, isolate}} exportó {{count}} mensajes como PDF',
    },
    messagesWithPhotos: {
      byYou_one: 'Usted exportó {{count}} mensaje como PDF, con fotos',
      byYou_many: 'Usted exportó {{count}} de mensajes como PDF, con fotos',
      byYou_other: 'Usted exportó {{count}} mensajes como PDF, con fotos',
      byOther_one:
        '{{actor, isolate}} exportó {{count}} mensaje como PDF, con fotos',
      byOther_many:
        '{{actor, isolate}} exportó {{count}} de mensajes como PDF, con fotos',
      byOther_other:
        '{{actor, isolate}} exportó {{count}} mensajes como PDF, con fotos',
    },
  },
  droppedAnnouncement: 'No se avisó al chat de su exportación',
  pdf: {
    reference: 'Referencia de paciente: {{reference}}',
    enteredReference:
      'Referencia de paciente (escrita al exportar): {{reference}}',
    pageNumber: 'Página {{pageNumber}} de {{pageCount}}',
    escapeNote:
      '[U+…] es el número Unicode de un carácter que aquí no puede mostrarse. Lea el original en Wardline.',
    missingPhoto: 'No incluida: la foto no está en este teléfono',
  },
};
