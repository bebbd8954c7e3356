export const messageInfo = {
  title: 'Datos del mensaje',
  search: 'Buscar destinatarios',
  sentAt: 'Enviado: {{time}}',
  editedAt: 'Corregido: {{time}}. Los estados se refieren a la corrección.',
  sections: {
    not_delivered: 'No entregado ({{recipientCount}})',
    sent: 'Pendiente de entrega ({{recipientCount}})',
    delivered: 'Entregado, sin leer ({{recipientCount}})',
    read: 'Leído ({{recipientCount}})',
  },
  noRecipientsTitle: 'Sin destinatarios',
  noRecipientsBody: 'No había nadie más en este chat cuando envió el mensaje.',
  unavailableTitle: 'Mensaje no disponible',
  unavailableBody: 'Se ha eliminado, así que no hay estados que mostrar.',
};
