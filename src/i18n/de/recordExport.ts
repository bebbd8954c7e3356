export const recordExport = {
  title: 'Export für die Akte',
  select: 'Für Export auswählen',
  selectedCount_one: '{{count}} ausgewählt',
  selectedCount_other: '{{count}} ausgewählt',
  selectionHint: 'Tippen Sie auf die Nachrichten für den Export',
  exportSelection: 'Exportieren',
  cancelSelection: 'Auswahl aufheben',
  wholeCase:
    'Der Fall und alle Antworten werden zu einem PDF, mit Namen, Zeiten und Korrekturen.',
  selection_one:
    '{{count}} ausgewählte Nachricht wird zu einem PDF, mit Name, Zeit und Korrekturen.',
  selection_other:
    '{{count}} ausgewählte Nachrichten werden zu einem PDF, mit Namen, Zeiten und Korrekturen.',
  attachmentsOmitted:
    'Dokumente und Sprachnachrichten werden aufgeführt, sind aber nicht enthalten.',
  referenceHint: 'Bett- oder Patientennummer. Sie steht auf jeder Seite.',
  referenceRequired:
    'Geben Sie die Patientenkennung ein, damit keine Seite falsch abgelegt wird.',
  severalCases:
    'Sie haben mehr als einen Fall ausgewählt. Prüfen Sie, ob es um dieselbe behandelte Person geht.',
  includePhotos_one: '{{count}} Foto einschließen',
  includePhotos_other: '{{count}} Fotos einschließen',
  noConsent_one: 'Für {{count}} Foto ist keine Patienteneinwilligung vermerkt.',
  noConsent_other:
    'Für {{count}} Fotos ist keine Patienteneinwilligung vermerkt.',
  outdated:
    'Dieses Telefon ist nicht abgeglichen. Spätere Antworten oder Korrekturen können fehlen. Das PDF weist darauf hin.',
  unencrypted:
    'Das PDF ist nicht verschlüsselt und bleibt bestehen, wenn Nachrichten gelöscht werden. Senden Sie es nur an die Patientenakte.',
  announced: 'Alle im Chat sehen, dass Sie exportiert haben.',
  notAllowedTitle: 'Der Export ist ausgeschaltet',
  notAllowedBody: 'Ihre Einrichtung erlaubt keine Exporte aus Wardline.',
  emptyTitle: 'Nichts zu exportieren',
  emptyBody:
    'Diese Nachrichten sind nicht mehr auf diesem Telefon. Gehen Sie zurück und wählen Sie andere.',
  pinTitle: 'PIN für den Export eingeben',
  creating: 'PDF wird erstellt',
  incompleteTitle: 'Das PDF kann nicht alles zeigen',
  escapes:
    'Manche Zeichen, etwa Emoji, Arabisch, Hebräisch oder Chinesisch, erscheinen als Codes wie [U+4E2D]. Prüfen Sie das PDF vor dem Ablegen.',
  missingPhotos_one:
    '{{count}} Foto ist nicht auf diesem Telefon. Das PDF nennt die Stelle.',
  missingPhotos_other:
    '{{count}} Fotos sind nicht auf diesem Telefon. Das PDF nennt die Stellen.',
  shareAnyway: 'Trotzdem exportieren',
  tooLarge:
    'Diese Fotos sind für ein PDF zu groß. Lassen Sie sie weg, oder wählen Sie weniger Nachrichten.',
  outcomes: {
    shared:
      'PDF exportiert. Prüfen Sie, ob es in der Patientenakte angekommen ist.',
    unannounced:
      'PDF exportiert, aber der Chat konnte nicht informiert werden.',
    cancelled: 'Es wurde nichts exportiert.',
  },
  notices: {
    case: {
      byYou: 'Sie haben diesen Fall als PDF exportiert',
      byOther: '{{actor, isolate}} hat diesen Fall als PDF exportiert',
    },
    caseWithPhotos: {
      byYou: 'Sie haben diesen Fall als PDF exportiert, mit Fotos',
      byOther:
        '{{actor, isolate}} hat diesen Fall als PDF exportiert, mit Fotos',
    },
    messages: {
      byYou_one: 'Sie haben {{count}} Nachricht als PDF exportiert',
      byYou_other: 'Sie haben {{count}} Nachrichten als PDF exportiert',
      byOther_one:
        '{{actor, isolate}} hat {{count}} Nachricht als PDF exportiert',
      byOther_other:
        '{{actor, isolate}} hat {{count}} Nachrichten als PDF exportiert',
    },
    messagesWithPhotos: {
      byYou_one: 'Sie haben {{count}} Nachricht als PDF exportiert, mit Fotos',
      byYou_other:
        'Sie haben {{count}} Nachrichten als PDF exportiert, mit Fotos',
      byOther_one:
        '{{actor, isolate}} hat {{count}} Nachricht als PDF exportiert, mit Fotos',
      byOther_other:
        '{{actor, isolate}} hat {{count}} Nachrichten als PDF exportiert, mit Fotos',
    },
  },
  droppedAnnouncement: 'Der Chat wurde über Ihren Export nicht informiert',
  pdf: {
    reference: 'Patientenkennung: {{reference}}',
    enteredReference:
      'Patientenkennung (beim Export eingegeben): {{reference}}',
    pageNumber: 'Seite {{pageNumber}} von {{pageCount}}',
    escapeNote:
      '[U+…] ist die Unicode-Nummer eines hier nicht darstellbaren Zeichens. Lesen Sie das Original in Wardline.',
    missingPhoto: 'Nicht enthalten: Das Foto ist nicht auf diesem Telefon',
  },
};
