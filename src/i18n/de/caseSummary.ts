export const caseSummary = {
  chat: 'Chat: {{title}}',
  status: 'Status: {{status}}',
  statusAtLastSync: 'Status beim letzten Abgleich: {{status}}',
  unknownStatus: 'Unbekannt',
  lastSync: 'Letzter vollständiger Abgleich: {{time}}',
  syncCaveats: {
    unsynced:
      'Möglicherweise veraltet: Dieses Telefon ist nicht abgeglichen. Etwaige spätere Antworten, Korrekturen und Fazits fehlen.',
    not_member:
      'Möglicherweise veraltet: Dieses Telefon ist nicht mehr im Chat. Etwaige spätere Antworten, Korrekturen und Fazits fehlen.',
  },
  cardUnavailable:
    'Die Fallkarte ist nicht verfügbar. Frühere Antworten können fehlen.',
  postedEarlier:
    'Erstellt von {{author, isolate}}. Frühere Antworten können fehlen.',
  posted: 'Erstellt von {{author}}, {{time}}',
  sharedAgain: 'Erneut geteilt von {{author}}, {{time}}',
  originalCase: 'Zweitmeinung zu einem Fall in: {{source}}',
  referral:
    'Zweitmeinung angefragt bei {{chatTitle, isolate}}. Enthalten sind nur Antworten, die in diesen Fall gesendet wurden.',
  field: '{{label}}: {{value}}',
  selection: 'Ausgewählte Nachrichten',
  caseSelection: 'Ausgewählte Nachrichten aus dem Fall: {{title}}',
  selectionCaveat:
    'Dies ist eine Auswahl. Frühere und spätere Nachrichten sind nicht enthalten.',
  omission_one: '{{count}} Nachricht hier ausgelassen (nicht ausgewählt)',
  omission_other: '{{count}} Nachrichten hier ausgelassen (nicht ausgewählt)',
  repliesOmitted: '[Die Antworten zu diesem Fall sind nicht enthalten]',
  hiddenMessages_one:
    'Unvollständig: {{count}} Nachricht ausgelassen (abgelaufen, von diesem Telefon gelöscht oder von einer blockierten Person).',
  hiddenMessages_other:
    'Unvollständig: {{count}} Nachrichten ausgelassen (abgelaufen, von diesem Telefon gelöscht oder von einer blockierten Person).',
  logGap:
    'Möglicherweise unvollständig: Diesem Telefon fehlen Nachrichten aus diesem Chat.',
  marks: {
    conclusion: 'Fazit',
    staleConclusion: 'konkurrierendes Fazit, nicht übernommen',
    forwarded: 'weitergeleitet, verfasst von {{author}}, {{time}}',
    forwardedWithSource:
      'weitergeleitet, verfasst von {{author}}, {{time}} in {{source, isolate}}',
    urgent: 'dringend',
    urgencyWithdrawn: 'Dringlichkeit aufgehoben',
    corrected: 'korrigiert {{time}}',
    correctedByMember: 'korrigiert von {{name, isolate}} {{time}}',
    unsent: 'nicht gesendet',
  },
  quote: 'Antwort auf {{author, isolate}}: „{{snippet}}“',
  correctedQuote:
    'Antwort auf {{author, isolate}}: „{{snippet}}“ (inzwischen korrigiert)',
  unavailableQuote: 'Antwort auf eine nicht verfügbare Nachricht',
  photos_one: 'Fotos: {{count}}, nicht enthalten',
  photos_other: 'Fotos: {{count}}, nicht enthalten',
  consent_one: 'Patienteneinwilligung für {{count}} Foto vermerkt',
  consent_other: 'Patienteneinwilligung für {{count}} Fotos vermerkt',
  noConsent_one: 'Keine Einwilligung für {{count}} Foto vermerkt',
  noConsent_other: 'Keine Einwilligung für {{count}} Fotos vermerkt',
  photoCaption:
    'Foto {{position}} von {{photoCount}}, von {{author}}, {{time}}',
  photoConsent: 'Patienteneinwilligung vermerkt',
  noPhotoConsent: 'Keine Einwilligung vermerkt',
  unsupportedAction:
    'Wurde möglicherweise auf eine Weise geändert, die diese Wardline-Version nicht anzeigen kann.',
  earlierRevision: '[Vor der Korrektur: {{text}}]',
  deletedRevision: '[Vor der Korrektur: von diesem Telefon gelöscht]',
  unsentCorrection: '[Korrektur nicht gesendet: {{text}}]',
  unsentDeletion: '[Löschung nicht gesendet]',
  notAcknowledged: 'Von niemandem quittiert',
  acknowledged: 'Quittiert {{time}} {{name, isolate}}',
  reaction: 'Reaktion {{reaction}}: {{people}}',
  earlierReaction: 'Reaktion {{reaction}} vor der Korrektur: {{people}}',
  earlierReactionToText:
    'Reaktion {{reaction}} vor der Korrektur, auf „{{text}}“: {{people}}',
  emojiNames: {
    '👍': 'Daumen hoch',
    '✅': 'erledigt',
    '❤️': 'Herz',
    '🙏': 'danke',
    '😮': 'überrascht',
    '❓': 'Frage',
  },
  reopening: '{{time}} {{actor, isolate}} hat den Fall wieder geöffnet',
  staleReopening:
    '{{time}} {{actor, isolate}} wollte den Fall wieder öffnen, ohne das neueste Fazit gesehen zu haben. Der Fall blieb abgeschlossen',
  footer: 'Aus Wardline kopiert von {{author}}, {{time}}',
  exportFooter: 'Aus Wardline exportiert von {{author}}, {{time}}',
};
