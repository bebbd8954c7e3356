export const gaps = {
  outOfDate: 'Möglicherweise veraltet',
  consequence:
    'Frühere Nachrichten wurden möglicherweise korrigiert oder gelöscht.',
  statusOutOfDate: 'Status möglicherweise veraltet',
  detailsOutOfDate: 'Angaben möglicherweise veraltet',
  unconfirmedStatus: '{{status}} (unbestätigt)',
  sharedRevision: 'Neuerer Text, geteilt von {{name, isolate}}',
  settingsOutOfDate:
    'Die Einstellungen dieses Chats sind auf diesem Telefon möglicherweise veraltet, bis ein anderes Telefon sie bestätigt.',
  review: {
    prompt:
      'Kein anderes Telefon hat die Einstellungen und angehefteten Nachrichten dieses Chats bestätigt.',
    action: 'Prüfen',
    title: 'Einstellungen und Angeheftetes prüfen',
    body: 'Diesem Telefon fehlen möglicherweise Änderungen. Das Veröffentlichen ersetzt bei allen die Einstellungen und angehefteten Nachrichten durch diese. Stimmt etwas nicht, ändern Sie es zuerst.',
    settings: 'Einstellungen',
    pinnedMessages: 'Angeheftete Nachrichten',
    noPinnedMessages: 'Keine',
    on: 'An',
    off: 'Aus',
    unconfirmedTexts:
      'Die Nachricht einer anderen Person bleibt auf diesem Telefon markiert, weil sie korrigiert worden sein kann. Fragen Sie nach.',
    publish: 'Für alle veröffentlichen',
  },
  summary: {
    status: 'Status, möglicherweise veraltet: {{status}}',
    mark: 'möglicherweise veraltet',
    sharedRevision: 'Neuerer Text, geteilt von {{name, isolate}}: {{text}}',
    sharedBy: 'Kopie geteilt von {{name, isolate}}',
    gap: 'Lücke von {{start}} bis {{end}}: {{reason}}.',
    gapWithoutStart: 'Lücke vor {{end}}: {{reason}}.',
    reasons: {
      membership_gap: 'Dieses Telefon war nicht im Chat',
      messages_missed:
        'Nachrichten liefen ab, bevor sie dieses Telefon erreichten',
      log_restored: 'Der Server wurde aus einer Sicherung wiederhergestellt',
      key_missing: 'Diesem Telefon fehlte der Schlüssel für einige Nachrichten',
      branch_adopted:
        'Bei der Wiederherstellung des Servers gingen Änderungen an diesem Chat verloren',
      entries_lost:
        'Dieses Telefon ging aus, bevor es Nachrichten gespeichert hatte',
    },
  },
};
