export const contacts = {
  title: 'Contactos',
  search: 'Buscar por nombre o número',
  requests: 'Solicitudes',
  colleagues: 'Colegas',
  sentRequests: 'Solicitudes enviadas',
  emptyTitle: 'Aún no hay colegas',
  emptyBody: 'Invite a alguien con quien trabaje o busque en el directorio.',
  noMatchTitle: 'Nadie coincide',
  noMatchBody:
    'Puede chatear con sus contactos. Encuentre a más personas en «Contactos».',
  openContacts: 'Ir a Contactos',
  verified: 'Verificado',
  selfDeclared: 'Autodeclarado',
  requestSent: 'Solicitud enviada',
  message: 'Escribir',
  call: 'Llamar',
  callFailed: 'Este teléfono no ha podido iniciar la llamada.',
  blockedPeople: 'Personas bloqueadas',
  blockedExplanation:
    'No ve los mensajes ni las solicitudes de estas personas. No se les avisa.',
  noBlockedTitle: 'No ha bloqueado a nadie',
  noBlockedBody: 'Para bloquear a alguien, abra su perfil desde «Contactos».',
  concealedBlocks_one:
    '{{count}} persona sigue bloqueada desde su teléfono anterior. Su nombre aparecerá cuando un contacto confirme este teléfono.',
  concealedBlocks_many:
    '{{count}} de personas siguen bloqueadas desde su teléfono anterior. Sus nombres aparecerán cuando un contacto confirme este teléfono.',
  concealedBlocks_other:
    '{{count}} personas siguen bloqueadas desde su teléfono anterior. Sus nombres aparecerán cuando un contacto confirme este teléfono.',
  messageLabel: 'Escribir a {{name}}',
  actions: {
    connect: {
      label: 'Conectar',
      namedLabel: 'Conectar con {{name}}',
      success: 'Solicitud enviada a {{name}}',
    },
    accept: {
      label: 'Aceptar',
      namedLabel: 'Aceptar a {{name}}',
      success: 'Ya está en contacto con {{name}}',
    },
    decline: {
      label: 'Rechazar',
      namedLabel: 'Rechazar a {{name}}',
      success: 'Solicitud rechazada',
    },
    withdraw: {
      label: 'Retirar',
      namedLabel: 'Retirar la solicitud a {{name}}',
      success: 'Solicitud retirada',
    },
    block: {
      label: 'Bloquear',
      namedLabel: 'Bloquear a {{name}}',
      success: 'Ha bloqueado a {{name, isolate}}',
      confirmation: {
        title: '¿Bloquear a {{name}}?',
        body: 'No verá sus solicitudes ni sus mensajes, ni siquiera los urgentes o los de grupos en común. No se avisa a esa persona.',
        confirmLabel: 'Bloquear',
      },
    },
    unblock: {
      label: 'Desbloquear',
      namedLabel: 'Desbloquear a {{name}}',
      success: 'Ha desbloqueado a {{name, isolate}}',
    },
    confirm: {
      label: 'Confirmar',
      namedLabel: 'Confirmar el teléfono nuevo de {{name}}',
      success: 'Teléfono nuevo de {{name, isolate}} confirmado',
      confirmation: {
        title: '¿Confirmar el teléfono nuevo de {{name}}?',
        body: 'Quien tenga ese teléfono recibirá los mensajes de usted, pendientes y futuros, y volverá a los grupos que usted gestiona. Confirme solo si ha comprobado que es esa persona.',
        confirmLabel: 'Confirmar',
      },
    },
    reject: {
      label: 'Rechazar',
      namedLabel: 'Rechazar el teléfono nuevo de {{name}}',
      success: 'Teléfono nuevo rechazado',
      confirmation: {
        title: '¿Rechazar el teléfono nuevo de {{name}}?',
        body: 'Esta persona saldrá de sus contactos y de los grupos que usted gestiona, y ese teléfono no recibirá ninguno de sus mensajes directos. Su historial se queda aquí. Para volver a conectar, envíele una invitación.',
        confirmLabel: 'Rechazar',
      },
    },
  },
};
