export const handovers = {
  handover: 'Relevo',
  handOver: 'Dar el relevo',
  preview: 'Relevo: {{items}}',
  caseCount_one: '{{count}} caso',
  caseCount_many: '{{count}} de casos',
  caseCount_other: '{{count}} casos',
  taskCount_one: '{{count}} tarea',
  taskCount_many: '{{count}} de tareas',
  taskCount_other: '{{count}} tareas',
  casesAndTasks: '{{cases}} y {{tasks}}',
  parties: 'De {{sender, isolate}} a {{recipient, isolate}}',
  statuses: {
    pending: 'En espera',
    accepted: 'Aceptado',
    declined: 'Rechazado',
    withdrawn: 'Retirado',
  },
  sentAt: 'Enviado: {{time}}',
  missingTitle: 'Este relevo ya no existe',
  explanations: {
    pending:
      'Siguen a cargo de {{sender, isolate}} hasta que se acepte el relevo.',
    accepted: '{{recipient, isolate}} aceptó: {{time}}.',
    declined:
      '{{recipient, isolate}} lo rechazó: {{time}}. Nada ha cambiado de manos.',
    withdrawn:
      '{{sender, isolate}} lo retiró: {{time}}. Nada ha cambiado de manos.',
  },
  review: 'Revisar',
  open: 'Abrir',
  accept: 'Aceptar',
  decline: 'Rechazar',
  declineTitle: '¿Rechazar este relevo?',
  declineReason: 'Motivo (opcional)',
  withdraw: 'Retirar el relevo',
  showTasks: 'Ir a sus tareas',
  ownCase: 'A cargo de usted',
  noRecommendation: 'Ninguna en la ficha.',
  cardUnavailable: 'La ficha no está en este teléfono.',
  partialCopy:
    'Copia de {{name, isolate}}. Faltan las fotos y respuestas antiguas que hubiera antes de que usted se uniera.',
  latestReply: 'Última respuesta: {{name, isolate}}, {{time}}',
  caseOwner: 'A cargo de {{name, isolate}}',
  tasksOnly: 'Solo tareas',
  otherTasks: 'Fuera de este relevo',
  missingItems_one:
    '{{count}} elemento se eliminó o no está en este teléfono, así que no pasará en el relevo.',
  missingItems_many:
    '{{count}} de elementos se eliminaron o no están en este teléfono, así que no pasarán en el relevo.',
  missingItems_other:
    '{{count}} elementos se eliminaron o no están en este teléfono, así que no pasarán en el relevo.',
  incoming: 'Relevo de {{name, isolate}}',
  outgoing: 'Esperando a que {{name, isolate}} acepte',
  unsentHandover: 'Su relevo aún no se ha enviado',
  unsentClosure: 'Su respuesta aún no se ha enviado',
  stillYours: 'Aún a cargo de usted: {{items}}',
  warnings: {
    failed: 'Su relevo a {{name, isolate}} no se envió',
    recipient_left: '{{name, isolate}} ya no puede aceptar su relevo',
    timed_out: '{{name, isolate}} aún no ha aceptado su relevo',
  },
  timeoutAlert: 'Su relevo aún no se ha aceptado',
  offDuty: {
    title: '¿Dar el relevo antes de irse?',
    body_one: 'Está fuera de turno con {{count}} tarea pendiente.',
    body_many: 'Está fuera de turno con {{count}} de tareas pendientes.',
    body_other: 'Está fuera de turno con {{count}} tareas pendientes.',
    cancelLabel: 'Ahora no',
  },
  notices: {
    case_taken: {
      byYou: 'Usted asumió el caso',
      byOther: '{{actor, isolate}} asumió el caso',
    },
    accepted: '{{actor, isolate}} aceptó su relevo',
    declined:
      '{{actor, isolate}} rechazó su relevo. Los casos y las tareas siguen a cargo de usted',
    withdrawn: '{{actor, isolate}} retiró el relevo que le había enviado',
    incomplete_one:
      '{{count}} caso o tarea pendiente no pasó con el relevo. Compruebe quién está a cargo',
    incomplete_many:
      '{{count}} de casos o tareas pendientes no pasaron con el relevo. Compruebe quién está a cargo',
    incomplete_other:
      '{{count}} casos o tareas pendientes no pasaron con el relevo. Compruebe quién está a cargo',
  },
  summary: {
    handover: 'Relevo a {{recipient, isolate}}: {{items}}',
    ownerChange: '{{time}} {{actor, isolate}} asumió el caso',
    partialCopy:
      'Incompleto: este caso se copió en un relevo, sin fotos ni respuestas antiguas.',
    pending: 'Aún no aceptado',
    closure: '{{time}} {{status}}',
    closureWithNote: '{{time}} {{status}}: {{note}}',
  },
  droppedActions: {
    handover_accepted: 'El relevo no se aceptó',
    handover_declined: 'El relevo no se rechazó',
    handover_withdrawn: 'El relevo no se retiró',
    take_case: 'Usted no asumió el caso',
  },
  dropReasons: {
    handover_accepted: 'Ya se había aceptado.',
    handover_declined: 'Se había rechazado.',
    handover_withdrawn: 'Se había retirado, así que nada ha cambiado de manos.',
    case_owner_changed: 'Otra persona lo asumió antes.',
  },
  form: {
    recipient: 'Dar el relevo a',
    note: 'Nota (opcional)',
    noteHint_one: 'Todo el mundo en el chat puede leerla.',
    noteHint_many: 'Todo el mundo en estos {{count}} de chats puede leerla.',
    noteHint_other: 'Todo el mundo en estos {{count}} chats puede leerla.',
    showOthers: 'Añadir otros casos y tareas',
    notInChat:
      '{{name, isolate}} no está en este chat, así que estos no pasarán en el relevo.',
    remainingItems: 'No se incluye: {{items}} en chats sin {{name, isolate}}.',
    recipientRequired: 'Elija a quién dar el relevo.',
    itemsRequired:
      'Elija al menos un caso o una tarea de un chat en el que esté esa persona.',
    tooManyItems:
      'Un relevo admite hasta {{limit, number}} casos y {{limit, number}} tareas.',
    submit: 'Enviar {{items}}',
    emptySubmit: 'Enviar relevo',
    emptyTitle: 'Nada para el relevo',
    emptyBody: 'Sus chats no tienen casos abiertos ni tareas pendientes.',
  },
};
