export const teachingLibrary = {
  title: 'Biblioteca docente',
  listLabel: 'Bibliotecas docentes',
  browse_one: 'Leer {{count}} caso docente',
  browse_many: 'Explorar {{count}} de casos docentes',
  browse_other: 'Explorar {{count}} casos docentes',
  caseCount_zero: 'Aún no hay casos',
  caseCount_one: '{{count}} caso',
  caseCount_many: '{{count}} de casos',
  caseCount_other: '{{count}} casos',
  reviewCount_one: '{{count}} por revisar',
  reviewCount_many: '{{count}} por revisar',
  reviewCount_other: '{{count}} por revisar',
  awaitingReview_one:
    'Hay {{count}} caso propuesto para la biblioteca docente.',
  awaitingReview_many:
    'Hay {{count}} de casos propuestos para la biblioteca docente.',
  awaitingReview_other:
    'Hay {{count}} casos propuestos para la biblioteca docente.',
  review: 'Revisar',
  search: 'Buscar casos docentes',
  emptyTitle: 'Aún no hay casos docentes',
  emptyBody:
    'Resuelva un caso suyo y elija «Añadir a la biblioteca» en su menú. Quien se una después también podrá leerlo.',
  noMatchTitle: 'Ningún caso docente coincide',
  noMatchBody: 'Pruebe con menos palabras u otro nombre de la enfermedad.',
  outOfDate:
    'A este teléfono le faltan cambios de este grupo, así que pueden faltar casos hasta que se conecte un admin.',
  caseTitle: 'Caso docente',
  byline: 'De {{name, isolate}} · {{date}}',
  formerMember: 'un antiguo miembro',
  consentNote:
    'Quien lo propuso confirmó el consentimiento del paciente para uso docente.',
  outdated: 'Puede ser erróneo: el original cambió',
  outdatedNote:
    'El caso original se corrigió, reabrió o eliminó después de hacerse esta copia. No se fíe de las dosis ni de la conclusión de la copia.',
  proposed: 'Esperando a un admin',
  needsReview: 'Requiere su revisión',
  reviewNote:
    'Compruebe que nada identifica al paciente. Cuando lo acepte, podrán leerlo todos los miembros actuales y futuros de este grupo.',
  pollVotes_one: '{{count}} voto',
  pollVotes_many: '{{count}} de votos',
  pollVotes_other: '{{count}} votos',
  unavailableTitle: 'Este caso docente ya no está disponible',
  unavailableBody:
    'Se retiró, ningún admin lo aceptó en 30 días o el servidor ya no lo tiene.',
  accept: 'Aceptar en la biblioteca',
  accepted: 'Añadido a la biblioteca docente',
  withdraw: 'Retirar de la biblioteca',
  decline: 'Rechazar',
  remove: 'Quitar de la lista',
  withdrawn: 'Caso docente retirado',
  withdrawConfirmation: {
    title: '¿Quitar este caso docente?',
    body: 'Se elimina para todo el mundo, con sus fotos. El caso original sigue en el chat.',
    confirmLabel: 'Quitar',
  },
  form: {
    explanation:
      'Todo el mundo en {{chatTitle, isolate}} puede leer esta copia, también quien se una después. Permanece hasta que usted o un admin la retire, aunque se eliminen los mensajes del chat.',
    outOfDate:
      'A este teléfono le falta parte del chat, así que los datos, la conclusión y los totales de las encuestas pueden haber cambiado.',
    sourceChanged:
      'El caso ha cambiado desde que empezó esta copia, y la copia no tiene el cambio.',
    compared: 'Lo he comprobado',
    compareFirst: 'El caso ha cambiado. Coteje primero esta copia con él.',
    conclusionRequired: 'Escriba qué enseña el caso.',
    includePoll: 'Incluir los totales de esta encuesta',
    tooManyPolls: 'Incluya {{limit}} encuestas como máximo.',
    consent: 'Hay consentimiento del paciente para este uso docente',
    consentRequired: 'Confirme primero el consentimiento del paciente.',
    submitAsAdmin: 'Añadir a la biblioteca',
    submit: 'Enviar a los admins',
    submitted: 'Enviado. Un admin decidirá si se añade.',
    unavailableTitle: 'Este caso no se puede añadir',
    unavailableBody: 'Se ha reabierto, o su ficha o su conclusión se eliminó.',
  },
  notices: {
    proposed: {
      byYou: 'Usted propuso un caso para la biblioteca docente',
      byOther: '{{actor, isolate}} propuso un caso para la biblioteca docente',
    },
    accepted: {
      byYou: 'Usted añadió un caso a la biblioteca docente',
      byOther: '{{actor, isolate}} añadió un caso a la biblioteca docente',
    },
    declined: {
      byYou: 'Usted rechazó un caso para la biblioteca docente',
      byOther:
        '{{actor, isolate}} rechazó el caso que usted propuso para la biblioteca docente',
    },
    outdated: {
      byYou:
        'Un caso ha cambiado, así que su copia docente puede ser errónea. Retire la copia y vuelva a añadirla',
      byOther:
        'Un caso ha cambiado, así que su copia docente puede ser errónea. Retire la copia y vuelva a añadirla',
    },
    withdrawn: {
      byYou: 'Usted retiró un caso de la biblioteca docente',
      byOther: '{{actor, isolate}} retiró un caso de la biblioteca docente',
    },
  },
  droppedAction: 'El caso no se añadió a la biblioteca docente',
};
