export const composer = {
  field: 'Nachricht',
  send: 'Senden',
  cancelReply: 'Antwort abbrechen',
  replyingToSelf: 'Antwort auf Ihre Nachricht',
  draftNotSaved:
    'Dieser Entwurf konnte nicht gespeichert werden. Geben Sie auf diesem Telefon Speicher frei, bevor Sie den Chat verlassen.',
  sendFailed:
    'Nicht gesendet. Geben Sie auf diesem Telefon Speicher frei und versuchen Sie es erneut.',
  replyingTo: 'Antwort an {{name}}',
  tooLong_one:
    '{{count}} Zeichen zu lang. Eine Nachricht fasst höchstens {{limit, number}}.',
  tooLong_other:
    '{{count}} Zeichen zu lang. Eine Nachricht fasst höchstens {{limit, number}}.',
  recipientUnavailable:
    '{{name, isolate}} kann zurzeit keine Nachrichten empfangen. Was Sie senden, wartet auf diesem Telefon.',
  removalPending:
    'Die Wiederherstellung des Servers hat {{people}} in diese Gruppe zurückgebracht. Was Sie senden, wartet auf diesem Telefon, bis ein Admin die Genannten entfernt.',
  conversationEnded: 'Dieser Chat ist beendet',
  peerDeleted: 'Diese Person hat Wardline verlassen',
  readOnlyReasons: {
    not_member: 'Sie sind nicht mehr in diesem Chat',
    conversation_closed: 'Diese Gruppe ist geschlossen',
    announcements_only: 'Hier können nur Admins schreiben',
    peer_blocked:
      'Sie haben diese Person blockiert. Tippen Sie zum Freigeben auf den Namen.',
    session_replaced:
      'Ihr Konto ist jetzt auf einem anderen Telefon. Hier können Sie nur lesen.',
    invalid_chain:
      'Senden ist gesperrt: Eine Änderung an diesem Chat ließ sich nicht prüfen. Beginnen Sie einen neuen Chat, oder fragen Sie {{administrator}}.',
    conflicting_chain:
      'Senden ist gesperrt: Dieses Telefon und der Server führen für diesen Chat verschiedene Mitglieder. Beginnen Sie einen neuen Chat, oder fragen Sie {{administrator}}.',
    unsupported_event:
      'Aktualisieren Sie Wardline, um in diesem Chat neue Nachrichten zu senden und zu empfangen.',
    untrusted_inviter:
      'Senden ist gesperrt: Sie wurden von einer Person hinzugefügt, die kein bestätigter Kontakt ist.',
  },
  mentions: {
    suggestions: 'Personen zum Erwähnen',
  },
};
