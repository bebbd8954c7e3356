export const groups = {
  newGroup: 'Nuevo grupo',
  chooseMembersStep: 'Paso 1 de 2: elegir miembros',
  nameStep: 'Paso 2 de 2: dar nombre al grupo',
  name: 'Nombre del grupo',
  namePlaceholder: 'Por ejemplo, Planta 7',
  nameHint: 'Solo los miembros ven el nombre. Está cifrado como sus mensajes.',
  nameErrors: {
    empty: 'Escriba un nombre para el grupo.',
    too_long: 'Use {{limit}} caracteres como máximo.',
  },
  create: 'Crear grupo',
  discardConfirmation: {
    title: '¿Descartar este grupo?',
    body: 'No se guardarán el nombre ni las personas elegidas.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
  next: 'Siguiente',
  nextWithSelection: 'Siguiente ({{selectedCount}})',
  rename: 'Cambiar el nombre de {{title}}',
  discardNameConfirmation: {
    title: '¿Descartar el nombre nuevo?',
    body: 'El grupo conserva su nombre actual.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
  capacityExplanation: 'Un grupo admite hasta {{limit}} miembros.',
  close: 'Cerrar grupo',
  closed: 'Cerrado',
  closeConfirmation: {
    title: '¿Cerrar este grupo?',
    body: 'No se podrán enviar mensajes ni añadir a nadie. Todo el mundo conserva el historial. No se puede deshacer.',
    confirmLabel: 'Cerrar grupo',
  },
  closeSuccess: 'Grupo cerrado',
  leave: 'Salir del grupo',
  leaveTitle: '¿Salir de este grupo?',
  leaveBody:
    'No recibirá mensajes nuevos. El historial se queda en este teléfono.',
  leaveBodyWithSuccessor:
    'No recibirá mensajes nuevos. El historial se queda en este teléfono. Como no hay más admins, {{name}} pasará a serlo.',
  leaveSuccess: 'Ha salido del grupo',
  sharedGroups: 'Grupos en común',
  approval: {
    advice:
      'Esta persona espera volver a {{groups}}. Un número puede robarse o reasignarse, así que compruebe que es ella por otra vía, como en persona o por centralita.',
    waiting_one: '{{people}} espera volver con un teléfono nuevo.',
    waiting_many: '{{people}} esperan volver con un teléfono nuevo.',
    waiting_other: '{{people}} esperan volver con un teléfono nuevo.',
    review: 'Revisar',
  },
};
