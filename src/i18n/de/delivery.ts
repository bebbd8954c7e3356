export const delivery = {
  states: {
    queued: 'Wartet',
    sent: 'Gesendet',
    delivered: 'Zugestellt',
    read: 'Gelesen',
    failed: 'Fehlgeschlagen',
    not_delivered: 'Nicht zugestellt',
  },
  failurePrompts: {
    no_response: 'Nicht gesendet. Zum Wiederholen tippen',
    not_member: 'Nicht gesendet: Sie sind nicht mehr in diesem Chat',
    session_replaced:
      'Nicht gesendet: Ihre Nummer ist auf einem anderen Telefon',
    conversation_closed: 'Nicht gesendet: Chat geschlossen',
    payload_too_large: 'Nicht gesendet: zu groß',
    quota_exceeded: 'Nicht gesendet: Dateispeicher voll',
    photo_missing: 'Nicht gesendet: Eine Datei fehlt',
    message_quota_exceeded: 'Nicht gesendet: Nachrichtenspeicher voll',
    case_not_sent: 'Nicht gesendet: Der Fall wurde gelöscht',
    announcements_only: 'Nicht gesendet: Nur Admins können schreiben',
  },
  failureReasons: {
    announcements_only:
      'Diese Gruppe ist nur für Ankündigungen. Senden Sie Ihre Nachricht in einem anderen Chat.',
    no_response:
      'Der Server hat diese Nachricht nach drei Versuchen nicht bestätigt. Wenn es nicht warten kann, rufen Sie die Person an.',
    not_member:
      'Sie waren nicht mehr in diesem Chat, als die Nachricht hinausging.',
    session_replaced:
      'Ihre Nummer wurde auf einem anderen Telefon registriert, bevor diese Nachricht hinausging. Senden Sie sie von dort.',
    conversation_closed:
      'Die Gruppe wurde geschlossen, bevor die Nachricht hinausging.',
    payload_too_large: 'Diese Nachricht ist zum Senden zu groß.',
    quota_exceeded:
      'Ihr Dateispeicher auf dem Server ist voll. Er wird frei, sobald die anderen Ihre Fotos und Dokumente erhalten.',
    photo_missing:
      'Ein Foto oder eine Datei dieser Nachricht ist nicht mehr auf diesem Telefon. Löschen Sie die Nachricht und hängen Sie die Datei neu an.',
    message_quota_exceeded:
      'Ihr Nachrichtenspeicher auf dem Server ist voll. Er wird drei Tage nach der Zustellung Ihrer Nachrichten frei. Wenn es nicht warten kann, rufen Sie die Person an.',
    case_not_sent:
      'Der Fall wurde gelöscht, bevor diese Antwort gesendet war. Niemand wüsste, um welche behandelte Person es geht. Senden Sie den Fall neu und antworten Sie dort.',
  },
  failedTitles: {
    message: 'Nachricht nicht gesendet',
    edit: 'Korrektur nicht gesendet',
    delete: 'Löschung nicht gesendet',
  },
  failedChangePrefixes: {
    edit: 'Korrektur nicht gesendet:',
    delete: 'Löschung nicht gesendet:',
  },
  waitsForCase: 'Wartet, bis der Fall gesendet ist',
  waitsForFailedCase:
    'Wartet auf den Fall, der nicht gesendet werden konnte. Senden Sie den Fall im Chat erneut.',
  waitsForQuote: 'Wartet, bis die zitierte Nachricht gesendet ist',
  notDeliveredTitle: 'Nachricht nicht zugestellt',
  notDeliveredReason:
    'Diese Nachricht kann nicht mehr ankommen, etwa wegen eines Telefonwechsels. Senden Sie sie als neue Nachricht erneut.',
  sendAgain: 'Erneut senden',
  deleteMessage: 'Nachricht löschen',
  discardChange: 'Änderung verwerfen',
  resendPrompt: '{{description}}. Zum erneuten Senden tippen',
  readBy: 'Gelesen: {{readCount}} von {{recipientCount}}',
  deliveredTo: 'Zugestellt an {{deliveredCount}} von {{recipientCount}}',
  notDeliveredTo:
    'Nicht zugestellt an {{notDeliveredCount}} von {{recipientCount}}',
  unsentChanges: {
    edit: {
      direct: '{{name, isolate}} hat noch den früheren Text',
      group: 'Die Gruppe hat noch den früheren Text',
    },
    delete: {
      direct: '{{name, isolate}} hat diese Nachricht noch',
      group: 'Die Gruppe hat diese Nachricht noch',
    },
  },
};
