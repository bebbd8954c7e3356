export const notifications = {
  newMessage: 'Mensaje nuevo',
  urgentMessage: 'Mensaje urgente',
  urgentMessageAndMore_one: 'Mensaje urgente y {{count}} más',
  urgentMessageAndMore_many: 'Mensaje urgente y {{count}} más',
  urgentMessageAndMore_other: 'Mensaje urgente y {{count}} más',
  newMessages_one: '{{count}} mensaje nuevo',
  newMessages_many: '{{count}} de mensajes nuevos',
  newMessages_other: '{{count}} mensajes nuevos',
  newMessagesInChats_one: '{{messageCount}} mensajes nuevos en {{count}} chat',
  newMessagesInChats_many:
    '{{messageCount}} mensajes nuevos en {{count}} de chats',
  newMessagesInChats_other:
    '{{messageCount}} mensajes nuevos en {{count}} chats',
  titleWithMore_one: '{{chatTitle, isolate}} (+{{count}} más)',
  titleWithMore_many: '{{chatTitle, isolate}} (+{{count}} más)',
  titleWithMore_other: '{{chatTitle, isolate}} (+{{count}} más)',
  corrected: 'Corregido',
  requests_one: 'Nueva solicitud de contacto',
  requests_many: '{{count}} de solicitudes de contacto',
  requests_other: '{{count}} solicitudes de contacto',
  requestsFrom_one: '{{people}} quiere conectar con usted',
  requestsFrom_many: '{{people}} quieren conectar con usted',
  requestsFrom_other: '{{people}} quieren conectar con usted',
  joinRequests: 'Alguien espera para unirse a su grupo',
  addedToGroup: 'Le han añadido a un grupo',
  addedToGroupBy: '{{name, isolate}} le añadió a {{chatTitle, isolate}}',
  reminder: 'Un mensaje urgente espera su acuse de recibo',
  silence: 'Silenciar',
  channels: {
    normal: 'Mensajes',
    urgent: 'Mensajes urgentes',
  },
  systemPreviews: 'Vista previa fuera de Wardline',
  systemPreviewsSubtitle:
    'Las notificaciones del teléfono muestran remitente, paciente y texto. Cualquiera que use su teléfono puede leerlas sin su PIN.',
  inAppSounds: 'Sonidos en la aplicación',
  inAppSoundsSubtitle: 'No afecta a los mensajes urgentes.',
  systemSettings: 'Sonidos y globos',
  systemSettingsSubtitle: 'Abre los ajustes del teléfono.',
  skipSetup: 'Ahora no',
  restrictions: {
    permission_missing: {
      title: 'Entérese cuando le necesiten',
      reason:
        'Wardline necesita las notificaciones para avisarle de mensajes nuevos y urgentes. No muestran nombres ni texto salvo que lo elija en Ajustes.',
      warning:
        'Las notificaciones están desactivadas, así que Wardline no puede avisarle ni de los mensajes urgentes.',
      actionLabel: 'Activar notificaciones',
    },
    sound_disabled: {
      title: 'Permita que suenen los avisos',
      reason:
        'Su teléfono silencia algunas notificaciones de Wardline, así que podría perderse un mensaje urgente.',
      warning:
        'Algunos avisos de Wardline no suenan, así que podría perderse un mensaje urgente.',
      actionLabel: 'Activar sonido',
    },
    battery_restricted: {
      title: 'Siga localizable con el teléfono guardado',
      reason:
        'Su teléfono pausa las aplicaciones para ahorrar batería. Deje que Wardline funcione en segundo plano para recibir mensajes con la pantalla apagada.',
      warning:
        'El ahorro de batería puede retrasar o impedir los avisos con Wardline cerrado.',
      actionLabel: 'Permitir segundo plano',
    },
  },
};
