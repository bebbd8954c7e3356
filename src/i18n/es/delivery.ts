export const delivery = {
  states: {
    queued: 'En cola',
    sent: 'Enviado',
    delivered: 'Entregado',
    read: 'Leído',
    failed: 'Fallido',
    not_delivered: 'No entregado',
  },
  failurePrompts: {
    no_response: 'No enviado. Toque para reintentar',
    not_member: 'No enviado: ya no está en este chat',
    session_replaced: 'No enviado: su número está en otro teléfono',
    conversation_closed: 'No enviado: este chat está cerrado',
    payload_too_large: 'No enviado: demasiado grande',
    quota_exceeded: 'No enviado: espacio de archivos lleno',
    photo_missing: 'No enviado: falta un archivo',
    message_quota_exceeded: 'No enviado: espacio de mensajes lleno',
    case_not_sent: 'No enviado: el caso se eliminó',
    announcements_only: 'No enviado: solo pueden publicar los admins',
  },
  failureReasons: {
    announcements_only:
      'Este grupo es solo para comunicados. Envíe su mensaje en otro chat.',
    no_response:
      'El servidor no ha confirmado este mensaje tras tres intentos. Si no puede esperar, llame a su colega.',
    not_member: 'Usted ya no estaba en este chat cuando salió el mensaje.',
    session_replaced:
      'Su número se registró en otro teléfono antes de que saliera este mensaje. Envíelo desde ese teléfono.',
    conversation_closed: 'El grupo se cerró antes de que saliera el mensaje.',
    payload_too_large: 'Este mensaje es demasiado grande para enviarlo.',
    quota_exceeded:
      'Su espacio de archivos en el servidor está lleno. Se libera a medida que sus colegas reciben sus fotos y documentos.',
    photo_missing:
      'Una foto o un archivo de este mensaje ya no está en este teléfono. Elimine el mensaje y vuelva a adjuntar el archivo.',
    message_quota_exceeded:
      'Su espacio de mensajes en el servidor está lleno. Se libera tres días después de que sus colegas reciban sus mensajes. Si no puede esperar, llame a su colega.',
    case_not_sent:
      'El caso se eliminó antes de enviarse esta respuesta, así que nadie sabría de qué paciente se trata. Publique el caso de nuevo y responda allí.',
  },
  failedTitles: {
    message: 'Mensaje no enviado',
    edit: 'Corrección no enviada',
    delete: 'Eliminación no enviada',
  },
  failedChangePrefixes: {
    edit: 'Corrección no enviada:',
    delete: 'Eliminación no enviada:',
  },
  waitsForCase: 'Espera a que se envíe el caso',
  waitsForFailedCase:
    'Espera al caso, que no se pudo enviar. Reintente el envío del caso en el chat.',
  waitsForQuote: 'Espera a que se envíe el mensaje citado',
  notDeliveredTitle: 'Mensaje no entregado',
  notDeliveredReason:
    'Este mensaje ya no puede llegar, por ejemplo por un cambio de teléfono. Envíelo otra vez como mensaje nuevo.',
  sendAgain: 'Enviar de nuevo',
  deleteMessage: 'Eliminar mensaje',
  discardChange: 'Descartar cambio',
  resendPrompt: '{{description}}. Toque para enviar de nuevo',
  readBy: 'Leído por {{readCount}} de {{recipientCount}}',
  deliveredTo: 'Entregado a {{deliveredCount}} de {{recipientCount}}',
  notDeliveredTo: 'No entregado a {{notDeliveredCount}} de {{recipientCount}}',
  unsentChanges: {
    edit: {
      direct: '{{name, isolate}} aún tiene el texto anterior',
      group: 'El grupo aún tiene el texto anterior',
    },
    delete: {
      direct: '{{name, isolate}} aún tiene este mensaje',
      group: 'El grupo aún tiene este mensaje',
    },
  },
};
