export const app = {
  chatsTab: 'Chats',
  contactsTab: 'Kontakte',
  vaultTab: 'Tresor',
  settingsTab: 'Einstellungen',
  crashTitle: 'Ein Fehler ist aufgetreten',
  crashBody:
    'Wardline konnte diese Ansicht nicht anzeigen. Ihre Nachrichten und Fotos sind sicher, und was noch wartet, wird weiterhin gesendet.',
  crashAction: 'Wardline neu öffnen',
  migrationTitle: 'Wardline wird aktualisiert',
  migrationBody:
    'Ihre Nachrichten werden vorbereitet: {{percentage}} % erledigt. Wenn Sie Wardline schließen, geht es beim nächsten Mal weiter.',
  startFailedTitle: 'Wardline konnte nicht starten',
  startFailedBody:
    'Der sichere Speicher dieses Telefons hat nicht geantwortet. Prüfen Sie, ob Speicherplatz frei ist, oder starten Sie das Telefon neu, und versuchen Sie es dann erneut.',
  startFailedErase: 'Es startet weiterhin nicht',
  startFailedEraseTitle: 'Löschen und neu beginnen?',
  startFailedEraseBody:
    'Wenn ein Neustart nicht geholfen hat, löschen Sie die Wardline-Daten auf diesem Telefon und registrieren Sie sich neu. Die Nachrichten und Fotos auf diesem Telefon lassen sich nicht wiederherstellen.',
  localNetworkRationale: {
    title: 'Kliniknetz erlauben',
    message:
      'Betreibt Ihre Klinik einen eigenen Wardline-Server, kommen in ihrem WLAN erst Nachrichten an, wenn Sie den Zugriff auf Geräte in der Nähe erlauben.',
    buttonPositive: 'Weiter',
  },
  replacedTitle: 'Auf diesem Telefon können Sie nur lesen',
  replacedBanner: 'Ihre Nummer ist jetzt auf einem anderen Telefon.',
  neverSent_one: '{{count}} Nachricht hier wird nie gesendet.',
  neverSent_other: '{{count}} Nachrichten hier werden nie gesendet.',
  replacedBody:
    'Ihre Nummer wurde auf einem anderen Telefon registriert. Das Telefon hier kann daher nichts mehr senden oder empfangen. Sie können alles weiter lesen, bis Sie es unwiderruflich löschen. Wenn Sie das nicht waren, informieren Sie sofort {{administrator}} und Ihre Kontakte.',
  eraseData: 'Wardline-Daten hier löschen',
  keepReading: 'Weiterlesen',
};
