export const messageInfo = {
  title: 'Nachrichten-Info',
  search: 'Personen suchen',
  sentAt: 'Gesendet: {{time}}',
  editedAt: 'Korrigiert: {{time}}. Der Status gilt für die Korrektur.',
  sections: {
    not_delivered: 'Nicht zugestellt ({{recipientCount}})',
    sent: 'Zustellung ausstehend ({{recipientCount}})',
    delivered: 'Zugestellt, nicht gelesen ({{recipientCount}})',
    read: 'Gelesen ({{recipientCount}})',
  },
  noRecipientsTitle: 'An niemanden gesendet',
  noRecipientsBody: 'Beim Senden war niemand sonst in diesem Chat.',
  unavailableTitle: 'Nachricht nicht verfügbar',
  unavailableBody: 'Sie wurde gelöscht. Daher gibt es keinen Zustellstatus.',
};
