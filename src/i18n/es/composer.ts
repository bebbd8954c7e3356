export const composer = {
  field: 'Mensaje',
  send: 'Enviar',
  cancelReply: 'Cancelar respuesta',
  replyingToSelf: 'Respondiendo a su propio mensaje',
  draftNotSaved:
    'No se ha podido guardar este borrador. Libere espacio en este teléfono antes de salir del chat.',
  sendFailed:
    'No enviado. Libere espacio en este teléfono y vuelva a intentarlo.',
  replyingTo: 'Respondiendo a {{name}}',
  tooLong_one:
    'Sobra {{count}} carácter. Un mensaje admite hasta {{limit, number}}.',
  tooLong_many:
    'Sobran {{count}} de caracteres. Un mensaje admite hasta {{limit, number}}.',
  tooLong_other:
    'Sobran {{count}} caracteres. Un mensaje admite hasta {{limit, number}}.',
  recipientUnavailable:
    '{{name, isolate}} no puede recibir mensajes en este momento. Lo que envíe esperará en este teléfono.',
  removalPending:
    'La restauración del servidor devolvió a {{people}} a este grupo. Lo que envíe esperará en este teléfono hasta que un admin les quite del grupo.',
  conversationEnded: 'Este chat ha terminado',
  peerDeleted: 'Esta persona ha dejado Wardline',
  readOnlyReasons: {
    not_member: 'Ya no está en este chat',
    conversation_closed: 'Este grupo está cerrado',
    announcements_only: 'Aquí solo pueden publicar los admins',
    peer_blocked:
      'Ha bloqueado a esta persona. Toque su nombre para desbloquearla.',
    session_replaced:
      'Su cuenta está ahora en otro teléfono. Este es de solo lectura.',
    invalid_chain:
      'Envío desactivado: no se ha podido verificar un cambio en este chat. Inicie un chat nuevo o consulte a {{administrator}}.',
    conflicting_chain:
      'Envío desactivado: este teléfono y el servidor no coinciden en quién está en este chat. Inicie un chat nuevo o consulte a {{administrator}}.',
    unsupported_event:
      'Actualice Wardline para enviar y recibir mensajes nuevos en este chat.',
    untrusted_inviter:
      'Envío desactivado: le añadió alguien que no es un contacto confirmado.',
  },
  mentions: {
    suggestions: 'Personas para mencionar',
  },
};
