export const urgency = {
  urgent: 'Urgente',
  urgentCorrection: 'Corrección urgente',
  outsideCase: 'No es de este caso',
  withdrawn: 'Ya no es urgente',
  acknowledge: 'Acusar recibo',
  acknowledgedByYou: 'Urgente · Usted acusó recibo',
  acknowledgementQueued: 'Acuse de recibo aún no enviado',
  acknowledgedOffline:
    'No tiene conexión. Quien lo envió verá el acuse de recibo cuando usted vuelva a conectarse.',
  withdraw: 'Retirar la urgencia',
  listLabel: 'Mensajes urgentes',
  showRecipients: 'Ver quién',
  markUrgent: 'Marcar como urgente',
  unmarkUrgent: 'Enviar como mensaje normal',
  explanation:
    'Suena en chats silenciados y queda arriba hasta el acuse de recibo.',
  restricted: 'En este grupo solo los admins pueden enviar mensajes urgentes.',
  restrictedDraft:
    'Aquí solo los admins pueden enviar mensajes urgentes. Este irá como normal.',
  limitTitle: 'Solo los admins envían urgentes',
  limitSubtitle: 'Los mensajes urgentes suenan aunque el chat esté silenciado',
  withdrawConfirmation: {
    title: '¿Retirar la urgencia?',
    body: 'El mensaje sigue en el chat, pero no se pide a nadie que acuse recibo.',
    confirmLabel: 'Retirar la urgencia',
  },
  bannerCount_one: '{{count}} mensaje urgente le espera',
  bannerCount_many: '{{count}} de mensajes urgentes le esperan',
  bannerCount_other: '{{count}} mensajes urgentes le esperan',
  groupProgress_one: 'Urgente · {{count}} de {{recipientCount}} con acuse',
  groupProgress_many: 'Urgente · {{count}} de {{recipientCount}} con acuse',
  groupProgress_other: 'Urgente · {{count}} de {{recipientCount}} con acuse',
  acknowledged: 'Urgente · Con acuse de recibo',
  notAcknowledged: 'Urgente · Sin acuse de recibo',
  call: 'Llamar a {{name}}',
  alertSubject: 'Para {{recipients}}: {{preview}}',
  acknowledgements: {
    title: 'Acuses de recibo',
    search: 'Buscar destinatarios',
    unavailableTitle: 'Este mensaje ya no está disponible',
    unavailableBody: 'Se eliminó. Vuelva al chat.',
    sections: {
      not_alerted: 'Sin avisar ({{recipientCount}})',
      paged: 'Con SMS o llamada, mensaje no entregado ({{recipientCount}})',
      waiting: 'Entregado, sin acuse de recibo ({{recipientCount}})',
      acknowledged: 'Con acuse de recibo ({{recipientCount}})',
    },
  },
  senderAlerts: {
    not_sent: {
      title: 'Mensaje urgente no enviado',
      text: 'No llegó el aviso. Llame por teléfono.',
    },
    not_delivered: {
      title: 'Mensaje urgente no entregado',
      text: 'No llegó el aviso. Llame por teléfono.',
    },
    paged: {
      title: 'Mensaje urgente aún no entregado',
      text: 'Se ha enviado un SMS o hecho una llamada. Llame usted si no puede esperar.',
    },
    page_failed: {
      title: 'El SMS o la llamada ha fallado',
      text: 'Puede que no llegara el aviso. Llame por teléfono.',
    },
    downgraded: {
      title: 'Enviado como mensaje normal',
      text: 'En este grupo solo los admins pueden enviar mensajes urgentes. No se ha avisado a los destinatarios. Llame por teléfono.',
    },
    unacknowledged: {
      title: 'Sin acuse de recibo tras 5 minutos',
      text: 'Puede que no lo hayan visto. Llame por teléfono.',
    },
  },
};
