export const chats = {
  heading: 'Wardline-Chats',
  setAvailability: 'Verfügbarkeit festlegen',
  ownAvailability: 'Ihre Verfügbarkeit: {{text}}',
  newChat: 'Neuer Chat',
  startChat: 'Chat beginnen',
  emptyTitle: 'Noch keine Chats',
  emptyBody:
    'Vernetzen Sie sich mit anderen Fachkräften, um Behandlungen in einem Ende-zu-Ende-verschlüsselten Chat zu besprechen.',
  emptyBodyWithColleagues:
    'Schreiben Sie einem Kontakt. Jeder Chat ist Ende-zu-Ende-verschlüsselt.',
  draft: 'Entwurf:',
  notSent: 'Nicht gesendet:',
  notDelivered: 'Nicht zugestellt:',
  earlierNotSent: 'Nicht gesendet: frühere Nachricht',
  noMessages: 'Noch keine Nachrichten',
  updateRequired: 'Wardline aktualisieren, um Neues zu erhalten',
  chainFault: 'Prüfung fehlgeschlagen',
  muted: 'Stumm',
  searchColleagues: 'Kontakte suchen',
  previewWithSender: '{{sender, isolate}}: {{preview}}',
  rightToLeftPreviewWithSender: '{{sender}}: {{preview}}',
  unreadCount_one: '{{count}} ungelesene Nachricht',
  unreadCount_other: '{{count}} ungelesene Nachrichten',
  connectionStatus: {
    storage_full:
      'Neue Nachrichten können nicht gespeichert werden, darunter vielleicht dringende. Geben Sie auf diesem Telefon Speicher frei, um sie zu sehen.',
    apply_failed:
      'Neue Nachrichten können nicht geöffnet werden, darunter vielleicht dringende. Starten Sie Wardline neu, und informieren Sie Ihre IT, wenn das so bleibt.',
    offline: 'Sie sind offline. Nachrichten werden später gesendet.',
    connecting: 'Verbindungsaufbau…',
    unauthenticated:
      'Der Server erkennt dieses Telefon nicht. Nachrichten können weder gesendet noch empfangen werden. Wenden Sie sich an {{administrator}}.',
    account_suspended:
      'Ihr Konto ist gesperrt. Nachrichten können weder gesendet noch empfangen werden. Wenden Sie sich an {{administrator}}.',
    unsupported_version:
      'Aktualisieren Sie Wardline, um Nachrichten zu senden und zu empfangen.',
  },
};
