export const joinRequests = {
  title: 'Solicitudes de acceso',
  waiting_one: '{{count}} persona quiere unirse',
  waiting_many: '{{count}} de personas quieren unirse',
  waiting_other: '{{count}} personas quieren unirse',
  emptyTitle: 'No hay nadie esperando',
  emptyBody: 'Quienes soliciten unirse a sus grupos aparecen aquí.',
  disclosure:
    'Las personas que apruebe leerán los mensajes nuevos y las tareas pendientes, con sus referencias de paciente.',
  section: 'Para {{groups}}',
  reviewSection: 'Comprobar primero: para {{groups}}',
  warnings: {
    other_admin:
      'Este teléfono no creó el código, así que no puede comprobar la solicitud. Apruebe solo a alguien a quien usted espere.',
    code_revoked: 'Enviada con un código que después se revocó.',
    repeated: 'Nueva solicitud tras un rechazo o una expulsión.',
    unconfirmed_key:
      'Este número está en un teléfono nuevo sin confirmar. Un número puede robarse o reasignarse, así que compruebe por otra vía que es esa persona.',
    invalid:
      'Esta solicitud no corresponde a su código, así que no puede aprobarse. Rechácela y avise a {{administrator}}.',
  },
  knownAs: 'Usted conocía este número como {{name, isolate}}',
  approve: 'Aprobar',
  approveNamed: 'Aprobar a {{name}}',
  approveTitle: '¿Aprobar a {{name}}?',
  decline: 'Rechazar',
  declineNamed: 'Rechazar a {{name}}',
  approveAll: 'Aprobar todas ({{requestCount}})',
  approveAllTitle_one: '¿Aprobar a {{count}} persona?',
  approveAllTitle_many: '¿Aprobar a {{count}} de personas?',
  approveAllTitle_other: '¿Aprobar a {{count}} personas?',
  approveAllBody:
    'Pasarán a ser sus contactos. En los grupos solicitados leerán los mensajes nuevos y las tareas pendientes, con sus referencias de paciente.',
  selfDeclared_one:
    '{{count}} perfil es autodeclarado. Cualquiera con el código pudo escribir ese nombre.',
  selfDeclared_many:
    '{{count}} de perfiles son autodeclarados. Cualquiera con el código pudo escribir esos nombres.',
  selfDeclared_other:
    '{{count}} perfiles son autodeclarados. Cualquiera con el código pudo escribir esos nombres.',
  excluded_one: 'Excluye {{count}} solicitud que se decide por separado',
  excluded_many: 'Excluye {{count}} de solicitudes que se deciden por separado',
  excluded_other: 'Excluye {{count}} solicitudes que se deciden por separado',
  approveSuccess_one: '{{count}} persona añadida',
  approveSuccess_many: '{{count}} de personas añadidas',
  approveSuccess_other: '{{count}} personas añadidas',
  notAdmitted_one:
    'No se ha podido añadir a {{count}} persona a todos los grupos.',
  notAdmitted_many:
    'No se ha podido añadir a {{count}} de personas a todos los grupos.',
  notAdmitted_other:
    'No se ha podido añadir a {{count}} personas a todos los grupos.',
  noCapacity_one:
    'No hay sitio en {{groups}}. Hay {{count}} persona esperando.',
  noCapacity_many:
    'No hay sitio en {{groups}}. Hay {{count}} de personas esperando.',
  noCapacity_other:
    'No hay sitio en {{groups}}. Hay {{count}} personas esperando.',
  declineAll: 'Rechazar todas',
  declineAllTitle_one: '¿Rechazar {{count}} solicitud?',
  declineAllTitle_many: '¿Rechazar {{count}} de solicitudes?',
  declineAllTitle_other: '¿Rechazar {{count}} solicitudes?',
  declineAllBody:
    'Se les avisa de que no se les ha añadido, y pueden volver a solicitarlo.',
  own: {
    pending_one: 'Esperando para unirse a {{count}} grupo',
    pending_many: 'Esperando para unirse a {{count}} de grupos',
    pending_other: 'Esperando para unirse a {{count}} grupos',
    declined_one: 'No se le añadió a {{count}} grupo',
    declined_many: 'No se le añadió a {{count}} de grupos',
    declined_other: 'No se le añadió a {{count}} grupos',
    codeFrom: 'Código de {{name, isolate}}',
    withdrawConfirmation: {
      title: 'Falta que un admin lo apruebe',
      body: 'Los grupos aparecerán en «Chats» cuando le añadan.',
      confirmLabel: 'Retirar solicitud',
      cancelLabel: 'Seguir esperando',
    },
    withdrawSuccess: 'Solicitud retirada',
    dismissConfirmation: {
      title: 'Un admin rechazó su solicitud',
      body: 'Si es un error, hable con esa persona y vuelva a introducir el código.',
      confirmLabel: 'Ocultar',
    },
    dismissSuccess: 'Se ha ocultado',
  },
  placement: {
    title: 'Rotación terminada',
    offer_one: 'Revisar salida de {{count}} persona',
    offer_many: 'Revisar salida de {{count}} de personas',
    offer_other: 'Revisar salida de {{count}} personas',
    explanation:
      'Quita a las personas seleccionadas de {{groups}}. Las que desmarque se quedan.',
    keepAll: 'No quitar a nadie',
    keepConfirmation: {
      title: '¿No quitar a nadie de estos grupos?',
      body: 'Seguirán leyendo los mensajes nuevos, y no se volverá a preguntar a ningún admin.',
      confirmLabel: 'No quitar a nadie',
    },
    keepSuccess: 'Todo el mundo se queda',
    emptyTitle: 'No queda nadie por quitar',
  },
};
