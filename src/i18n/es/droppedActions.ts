export const droppedActions = {
  titles: {
    edit: 'Su corrección no se aplicó',
    delete: 'El mensaje no se eliminó para sus colegas',
    cancel_send: 'Su mensaje ya se había enviado',
    reaction: 'Su reacción no se aplicó',
    acknowledge: 'Su acuse de recibo no se contó',
    mark_urgent: 'Su mensaje se envió, pero no como urgente',
    withdraw_urgency: 'La urgencia no se retiró',
    pin: 'El mensaje no se fijó',
    unpin: 'El mensaje no se desfijó',
    reopen_case: 'El caso no se reabrió',
    set_expiry: 'La eliminación automática no se cambió',
    restrict_urgency: 'La restricción de mensajes urgentes no se cambió',
  },
  reasons: {
    message_corrected: 'El mensaje se había corregido. Lea el texto nuevo.',
    message_deleted: 'El mensaje se había eliminado.',
    urgency_withdrawn: 'El mensaje ya no era urgente.',
    not_delivered: 'No se entregó a todo el mundo. Repítalo si aún procede.',
    not_allowed: 'En este grupo solo pueden hacerlo los admins.',
    not_member: 'Usted ya no estaba en este chat.',
    conversation_closed: 'El grupo se había cerrado.',
    already_sent:
      'Salió antes de que lo eliminara, así que puede haberse leído. La eliminación se envía a todo el mundo.',
  },
  showMessage: 'Ver mensaje',
};
