export const errors = {
  codes: {
    invalid_request:
      'No se ha aceptado algún dato. Revíselo y vuelva a intentarlo.',
    unsupported_version: 'Actualice Wardline para continuar.',
    invalid_control_event:
      'No se ha podido verificar el cambio, así que no se ha hecho. Vuelva a intentarlo.',
    invalid_signature:
      'No se ha podido verificar el cambio, así que no se ha hecho. Vuelva a intentarlo.',
    own_invite: 'Es su propio código de invitación. Envíeselo a otra persona.',
    unauthenticated:
      'El servidor no ha reconocido este teléfono. Vuelva a intentarlo y, si se repite, avise a {{administrator}}.',
    invalid_code:
      'El código es incorrecto o ha caducado. Revíselo y vuelva a intentarlo.',
    session_replaced: 'Su número está ahora registrado en otro teléfono.',
    session_revoked: 'Este teléfono ya no tiene acceso a su cuenta.',
    account_suspended:
      'Su cuenta está suspendida. Contacte con {{administrator}}.',
    registration_blocked:
      'Este número no puede registrarse aquí. Contacte con {{administrator}}.',
    registration_incomplete: 'Termine primero de configurar su cuenta.',
    not_connected: 'Primero debe tener a esta persona como contacto.',
    not_member: 'Ya no es miembro de este chat.',
    not_admin: 'Solo pueden hacerlo los admins del grupo.',
    verification_required:
      'Esta comunidad es para personal verificado. Pida a {{administrator}} que verifique su perfil.',
    not_found: 'Ya no está disponible.',
    request_timeout:
      'Su conexión es demasiado lenta ahora mismo. Vuelva a intentarlo.',
    already_member: 'Esa persona ya está en el grupo.',
    conversation_closed: 'Este grupo está cerrado.',
    conversation_exists:
      'Esta persona debe confirmar primero el teléfono nuevo de usted.',
    group_full: 'El grupo está lleno',
    last_admin: 'Un grupo necesita un admin. Nombre primero a otra persona.',
    identity_mismatch:
      'Un contacto tiene un teléfono nuevo. Confirme en «Contactos» que es esa persona y vuelva a intentarlo.',
    invalid_state:
      'Ha cambiado desde que lo abrió. Revíselo y vuelva a intentarlo.',
    recipient_unavailable:
      'Una persona elegida no tiene sesión iniciada en Wardline. Localícela por otra vía.',
    recipient_unconfirmed:
      'Esta persona tiene un teléfono nuevo. Confirme que es ella antes de continuar.',
    stale_chain:
      'Alguien ha cambiado este chat al mismo tiempo. Vuelva a intentarlo.',
    stale_epoch:
      'Alguien ha cambiado este chat al mismo tiempo. Vuelva a intentarlo.',
    invite_invalid: 'La invitación ya no es válida',
    group_code_unknown:
      'El código no corresponde a ningún grupo. Revise cada carácter o pegue el enlace.',
    group_code_expired:
      'El código ha caducado. Pida otro a un admin del grupo.',
    group_code_revoked:
      'El código se ha revocado. Pida otro a un admin del grupo.',
    group_code_used_up:
      'El código ha alcanzado su límite de personas. Pida otro a un admin del grupo.',
    payload_too_large: 'Es demasiado grande para enviarlo.',
    quota_exceeded:
      'Ha alcanzado su límite de fotos en espera en el servidor. Inténtelo cuando sus colegas las hayan recibido.',
    unsupported_media_type: 'Ese tipo de archivo no se puede enviar.',
    voice_unavailable: 'Las llamadas no están disponibles. Pida otro SMS.',
    code_locked:
      'Demasiados códigos incorrectos. Inténtelo dentro de 15 minutos.',
    rate_limited: 'Inténtelo más tarde',
    internal_error: 'El servidor ha tenido un problema. Vuelva a intentarlo.',
    unavailable:
      'El servidor no está disponible ahora. Inténtelo en un momento.',
  },
  limits: {
    deletionHold:
      'Este número se ha vuelto a registrar hace poco, así que la cuenta puede ser de otra persona. Podrá eliminarse cuando un contacto confirme este teléfono, o a los 30 días. Cierre sesión para borrar los datos de este teléfono o consulte a {{administrator}}.',
    codeRequestsPerDay:
      'Wardline ya ha enviado todos los códigos permitidos hoy. Inténtelo mañana o contacte con {{administrator}}.',
    groupCodeCreationsPerDay:
      'Ha alcanzado el límite de hoy de códigos de grupo. Comparta uno que ya tenga o inténtelo mañana.',
    groupCodeGuessesPerHour:
      'Demasiados códigos incorrectos. Inténtelo dentro de una hora.',
    joinRequestsPerDay:
      'Ha alcanzado el límite de hoy de solicitudes para unirse. Inténtelo mañana.',
    transferQuotaBytes:
      'Este teléfono contiene más de lo que cabe en un traspaso. Elimine fotos o documentos en «Almacenamiento» y vuelva a intentarlo.',
    transfersPerDay: 'Ha iniciado demasiados traspasos hoy. Inténtelo mañana.',
    smsCountries:
      'No se pueden enviar códigos a este país. Use otro número o contacte con {{administrator}}.',
    groupCreationsPerDay:
      'Ha alcanzado el límite de hoy de grupos nuevos. Inténtelo mañana o pida a otra persona que lo cree.',
    libraryDisabled:
      'Los nuevos casos docentes están desactivados para todos. Si tiene dudas, contacte con {{administrator}}.',
    libraryQuotaBytes:
      'Esta biblioteca docente está llena. Un admin puede retirar casos antiguos para hacer sitio.',
    maxLibraryEntryCount:
      'Esta biblioteca docente no admite más casos. Un admin puede retirar los antiguos para hacer sitio.',
    maxProposalCount:
      'Demasiados casos suyos esperan a un admin. Retire uno o pida a un admin que los revise.',
    libraryEntriesPerDay:
      'Ha alcanzado el límite de hoy de casos docentes. Inténtelo mañana.',
    reportsPerDay:
      'Ha alcanzado el límite de hoy de denuncias. Inténtelo mañana o contacte con {{administrator}}.',
    unlistedSubjects:
      'Esta entrada fue retirada por {{administrator}}. Desactive su publicación para guardar o pídale que vuelva a permitirla.',
    maxCreatedGroupCount:
      'Ha alcanzado su límite de grupos. Cierre o abandone uno que haya creado y vuelva a intentarlo.',
    controlEventsPerDay:
      'Ha alcanzado el límite de hoy de chats nuevos y cambios de grupo. Aún puede enviar mensajes, quitar miembros y salir de grupos.',
  },
  network: {
    unreachable:
      'No se puede conectar con el servidor. Compruebe su conexión y vuelva a intentarlo.',
    timeout:
      'El servidor ha tardado demasiado en responder. Vuelva a intentarlo.',
  },
  unexpected:
    'Se ha producido un error en este teléfono. Compruebe que queda espacio libre y vuelva a intentarlo.',
};
