export const notices = {
  group_created: {
    byYou: 'Usted creó el grupo',
    byOther: '{{actor, isolate}} creó el grupo',
  },
  group_closed: {
    byYou: 'Usted cerró el grupo',
    byOther: '{{actor, isolate}} cerró el grupo',
  },
  group_renamed: {
    byYou: 'Usted cambió el nombre del grupo',
    byOther: '{{actor, isolate}} cambió el nombre del grupo',
  },
  groupRenamedTo: {
    byYou: 'Usted cambió el nombre del grupo a «{{title}}»',
    byOther: '{{actor, isolate}} cambió el nombre del grupo a «{{title}}»',
  },
  member_left: {
    byYou: 'Usted salió del chat',
    byOther: '{{actor, isolate}} salió del chat',
  },
  members_added: {
    byYou: 'Usted añadió a {{people}}',
    byOther: '{{actor, isolate}} añadió a {{people}}',
    toYou: '{{actor, isolate}} le añadió a usted',
  },
  members_removed: {
    byYou: 'Usted quitó a {{people}}',
    byOther: '{{actor, isolate}} quitó a {{people}}',
    toYou: '{{actor, isolate}} le quitó a usted del grupo',
  },
  member_approved: {
    byYou: 'Usted confirmó a {{people}} en un teléfono nuevo',
    byOther: '{{actor, isolate}} confirmó a {{people}} en un teléfono nuevo',
    toYou: '{{actor, isolate}} le confirmó a usted en un teléfono nuevo',
  },
  member_promoted: {
    byYou: 'Usted nombró admin a {{people}}',
    byOther: '{{actor, isolate}} nombró admin a {{people}}',
    toYou: '{{actor, isolate}} le nombró admin a usted',
  },
  member_demoted: {
    byYou: 'Usted quitó el rol de admin a {{people}}',
    byOther: '{{actor, isolate}} quitó el rol de admin a {{people}}',
    toYou: '{{actor, isolate}} le quitó a usted el rol de admin',
  },
  admin_resigned: {
    byYou: 'Usted dejó de ser admin',
    byOther: '{{actor, isolate}} dejó de ser admin',
  },
  admin_succeeded: {
    toYou: 'El rol de admin pasó a usted',
    toOther: 'El rol de admin pasó a {{people}}',
  },
  key_mismatch: {
    toYou:
      'El código de seguridad de usted difiere del de este teléfono. Compruébelo por otra vía',
    toOther:
      'El código de seguridad de {{people}} difiere del guardado en este teléfono. Compruébelo por otra vía',
  },
  youAmongPeople: 'usted',
  awaitingReadmission:
    '{{actor, isolate}} tiene un teléfono nuevo que un admin aún debe confirmar aquí',
  member_suspended: {
    reregistered: {
      byYou: 'Usted se registró en un teléfono nuevo',
      byOther: '{{actor, isolate}} se registró en un teléfono nuevo',
    },
    signed_out: {
      byYou: 'Usted cerró sesión y no recibirá mensajes nuevos',
      byOther: '{{actor, isolate}} cerró sesión y no recibirá mensajes nuevos',
    },
    revoked: {
      byYou: 'Usted ya no puede usar Wardline',
      byOther: '{{actor, isolate}} ya no puede usar Wardline',
    },
    deleted: {
      byYou: 'Usted dejó Wardline',
      byOther: '{{actor, isolate}} dejó Wardline',
    },
    removal_lost: {
      byYou:
        'Usted salió o le quitaron del grupo antes de restaurarse el servidor. Un admin puede volver a añadirle',
      byOther:
        '{{actor, isolate}} salió o le quitaron del grupo antes de restaurarse el servidor. Un admin puede volver a añadirle',
    },
  },
  messages_missed_one:
    '{{count}} mensaje caducó antes de llegar a este teléfono',
  messages_missed_many:
    '{{count}} de mensajes caducaron antes de llegar a este teléfono',
  messages_missed_other:
    '{{count}} mensajes caducaron antes de llegar a este teléfono',
  log_restored:
    'El servidor se restauró desde una copia de seguridad. Puede que algunos mensajes recientes no hayan llegado',
  membership_gap:
    'Este teléfono no recibió nada de lo enviado mientras usted no era miembro',
  key_missing: 'Este teléfono no tenía la clave de algunos mensajes y cambios',
  thread_gap: 'Aquí pueden faltar respuestas o cambios',
  branch_adopted:
    'El servidor perdió cambios de miembros, admins o nombre. Revise la información del chat',
  admission_lost:
    'Su pertenencia a este grupo se perdió al restaurar el servidor. Pida a un admin que vuelva a añadirle',
  conversation_replaced:
    'Este chat ha terminado. Elija a esta persona en «Contactos» para seguir en uno nuevo',
  entries_lost:
    'Este teléfono se apagó antes de guardar algunos mensajes recientes. Pida a sus colegas que los envíen de nuevo',
  unsupported_setting:
    '{{actor, isolate}} cambió un ajuste de este chat. Actualice Wardline para aplicarlo en este teléfono',
  message_corrected: {
    byYou: 'Usted corrigió un mensaje',
    byOther: '{{actor, isolate}} corrigió un mensaje',
  },
  message_pinned: {
    byYou: 'Usted fijó un mensaje',
    byOther: '{{actor, isolate}} fijó un mensaje',
  },
  oldestPinReplaced: {
    byYou: 'Usted fijó un mensaje. El más antiguo se desfijó para hacer sitio',
    byOther:
      '{{actor, isolate}} fijó un mensaje. El más antiguo se desfijó para hacer sitio',
  },
  case_reopened: {
    byYou: 'Usted reabrió el caso',
    byOther: '{{actor, isolate}} reabrió el caso',
  },
  stale_reopening: {
    byYou:
      'Su reapertura no se aplicó, porque el caso puede tener una conclusión más reciente. Revísela y reabra el caso si aún hace falta',
    byOther:
      '{{actor, isolate}} intentó reabrir el caso sin haber visto su última conclusión. Sigue resuelto',
  },
  own_stale_conclusion:
    'Su conclusión no se aplicó, porque el caso pudo resolverse o reabrirse antes de que llegara. Revise el caso con sus colegas',
  earlier_case: 'Respuestas a un caso publicado antes de que usted se uniera',
  expiry_changed: {
    byYou_zero:
      'Usted desactivó la eliminación automática. Los mensajes nuevos se conservan',
    byYou_one:
      'Usted configuró la eliminación automática. Los mensajes nuevos se eliminan {{count}} día después de leerse',
    byYou_many:
      'Usted configuró la eliminación automática. Los mensajes nuevos se eliminan {{count}} de días después de leerse',
    byYou_other:
      'Usted configuró la eliminación automática. Los mensajes nuevos se eliminan {{count}} días después de leerse',
    byOther_zero:
      '{{actor, isolate}} desactivó la eliminación automática. Los mensajes nuevos se conservan',
    byOther_one:
      '{{actor, isolate}} configuró la eliminación automática. Los mensajes nuevos se eliminan {{count}} día después de leerse',
    byOther_many:
      '{{actor, isolate}} configuró la eliminación automática. Los mensajes nuevos se eliminan {{count}} de días después de leerse',
    byOther_other:
      '{{actor, isolate}} configuró la eliminación automática. Los mensajes nuevos se eliminan {{count}} días después de leerse',
  },
  state_shared: {
    byYou_zero:
      'Usted compartió los ajustes del chat. Los mensajes nuevos se conservan',
    byYou_one:
      'Usted compartió los ajustes del chat. Los mensajes nuevos se eliminan {{count}} día después de leerse',
    byYou_many:
      'Usted compartió los ajustes del chat. Los mensajes nuevos se eliminan {{count}} de días después de leerse',
    byYou_other:
      'Usted compartió los ajustes del chat. Los mensajes nuevos se eliminan {{count}} días después de leerse',
    byOther_zero:
      '{{actor, isolate}} compartió los ajustes del chat. Los mensajes nuevos se conservan',
    byOther_one:
      '{{actor, isolate}} compartió los ajustes del chat. Los mensajes nuevos se eliminan {{count}} día después de leerse',
    byOther_many:
      '{{actor, isolate}} compartió los ajustes del chat. Los mensajes nuevos se eliminan {{count}} de días después de leerse',
    byOther_other:
      '{{actor, isolate}} compartió los ajustes del chat. Los mensajes nuevos se eliminan {{count}} días después de leerse',
  },
  urgencyRestricted: {
    byYou: 'Usted reservó a los admins el envío de mensajes urgentes',
    byOther:
      '{{actor, isolate}} reservó a los admins el envío de mensajes urgentes',
  },
  urgencyAllowed: {
    byYou: 'Usted permitió a todo el mundo enviar mensajes urgentes',
    byOther:
      '{{actor, isolate}} permitió a todo el mundo enviar mensajes urgentes',
  },
};
