export const chats = {
  heading: 'Chats de Wardline',
  setAvailability: 'Indicar su disponibilidad',
  ownAvailability: 'Su disponibilidad: {{text}}',
  newChat: 'Nuevo chat',
  startChat: 'Iniciar un chat',
  emptyTitle: 'Aún no hay chats',
  emptyBody:
    'Conecte con sus colegas para hablar de pacientes en un chat cifrado de extremo a extremo.',
  emptyBodyWithColleagues:
    'Escriba a sus colegas. Todos los chats están cifrados de extremo a extremo.',
  draft: 'Borrador:',
  notSent: 'No enviado:',
  notDelivered: 'No entregado:',
  earlierNotSent: 'No se envió un mensaje anterior',
  noMessages: 'Aún no hay mensajes',
  updateRequired: 'Actualice Wardline para recibir mensajes',
  chainFault: 'No se ha podido verificar',
  muted: 'Silenciado',
  searchColleagues: 'Buscar colegas',
  previewWithSender: '{{sender, isolate}}: {{preview}}',
  rightToLeftPreviewWithSender: '{{sender}}: {{preview}}',
  unreadCount_one: '{{count}} mensaje sin leer',
  unreadCount_many: '{{count}} de mensajes sin leer',
  unreadCount_other: '{{count}} mensajes sin leer',
  connectionStatus: {
    storage_full:
      'No se pueden guardar los mensajes nuevos, y alguno puede ser urgente. Libere espacio en este teléfono para verlos.',
    apply_failed:
      'No se pueden abrir los mensajes nuevos, y alguno puede ser urgente. Reinicie Wardline y, si continúa, avise a Informática.',
    offline: 'Sin conexión. Los mensajes se enviarán más tarde.',
    connecting: 'Conectando…',
    unauthenticated:
      'El servidor no reconoce este teléfono, así que no se pueden enviar ni recibir mensajes. Contacte con {{administrator}}.',
    account_suspended:
      'Su cuenta está suspendida, así que no se pueden enviar ni recibir mensajes. Contacte con {{administrator}}.',
    unsupported_version: 'Actualice Wardline para enviar y recibir mensajes.',
  },
};
