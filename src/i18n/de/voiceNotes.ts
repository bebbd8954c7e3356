export const voiceNotes = {
  preview: 'Sprachnachricht ({{duration}})',
  summaryLine:
    '[Sprachnachricht, {{duration}}. Die Aufnahme ist nicht enthalten.]',
  draftLabel: 'Entwurf Sprachnachricht:',
  record: 'Sprachnachricht aufnehmen',
  stop: 'Aufnahme beenden',
  starting: 'Startet…',
  recording: 'Aufnahme',
  send: 'Sprachnachricht senden',
  discard: 'Aufnahme löschen',
  discardConfirmation: {
    title: 'Diese Aufnahme löschen?',
    body: 'Sie wurde nicht gesendet und lässt sich nicht zurückholen.',
    confirmLabel: 'Löschen',
  },
  play: 'Sprachnachricht abspielen',
  playDraft: 'Ihre Aufnahme anhören',
  pause: 'Sprachnachricht anhalten',
  position: 'Position in der Sprachnachricht',
  positionText: '{{position}} / {{duration}}',
  positionLabel: '{{position}} von {{duration}}',
  speed: '{{speed, number}}×',
  speedLabel: 'Wiedergabetempo, {{speed, number}}×',
  notPlayed: 'Nicht angehört',
  uploading: 'Senden: {{percent}} %',
  downloading: 'Laden: {{percent}} %',
  download: 'Sprachnachricht laden',
  notDownloaded: 'Nicht geladen',
  unavailable: 'Nicht mehr verfügbar',
  unplayable:
    'Diese Sprachnachricht ist beschädigt und lässt sich nicht abspielen.',
  recordingFailed:
    'Die Aufnahme ist fehlgeschlagen. Beenden Sie laufende Anrufe, prüfen Sie, ob Speicherplatz frei ist, und versuchen Sie es erneut.',
  notSaved:
    'Diese Aufnahme konnte nicht gespeichert werden. Geben Sie Speicher frei und senden Sie sie, bevor Sie Wardline schließen.',
  outcomes: {
    interrupted: 'Aufnahme beendet. Sie bleibt als Entwurf erhalten.',
    limitReached: 'Die Aufnahme endete am Limit von 10 Minuten.',
    tooShort:
      'Das war zu kurz. Tippen oder halten Sie das Mikrofon und sprechen Sie dann.',
  },
  microphoneDenied: {
    title: 'Kein Zugriff auf das Mikrofon',
    body: 'Erlauben Sie das Mikrofon in den Einstellungen, um Sprachnachrichten aufzunehmen. Wardline nutzt es nur während der Aufnahme. Nachrichten können Sie auch ohne senden.',
  },
};
