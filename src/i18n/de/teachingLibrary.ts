export const teachingLibrary = {
  title: 'Lehrsammlung',
  listLabel: 'Lehrsammlungen',
  browse_one: '{{count}} Lehrfall lesen',
  browse_other: '{{count}} Lehrfälle ansehen',
  caseCount_zero: 'Noch keine Fälle',
  caseCount_one: '{{count}} Fall',
  caseCount_other: '{{count}} Fälle',
  reviewCount_one: '{{count}} zu prüfen',
  reviewCount_other: '{{count}} zu prüfen',
  awaitingReview_one: '{{count}} Fall ist für die Lehrsammlung vorgeschlagen.',
  awaitingReview_other:
    '{{count}} Fälle sind für die Lehrsammlung vorgeschlagen.',
  review: 'Prüfen',
  search: 'Lehrfälle suchen',
  emptyTitle: 'Noch keine Lehrfälle',
  emptyBody:
    'Schließen Sie einen eigenen Fall ab und wählen Sie in seinem Menü „In die Lehrsammlung“. Auch wer später beitritt, kann ihn lesen.',
  noMatchTitle: 'Kein passender Lehrfall',
  noMatchBody:
    'Versuchen Sie weniger Wörter oder einen anderen Namen der Erkrankung.',
  outOfDate:
    'Diesem Telefon fehlen Änderungen dieser Gruppe. Bis ein Admin online ist, können Fälle fehlen.',
  caseTitle: 'Lehrfall',
  byline: 'Von {{name, isolate}} · {{date}}',
  formerMember: 'einem früheren Mitglied',
  consentNote:
    'Die einreichende Person hat die Patienteneinwilligung zur Nutzung in der Lehre bestätigt.',
  outdated: 'Vielleicht falsch: Original geändert',
  outdatedNote:
    'Der ursprüngliche Fall wurde nach dem Kopieren korrigiert, wieder geöffnet oder gelöscht. Verlassen Sie sich nicht auf Dosierungen oder Fazit dieser Kopie.',
  proposed: 'Wartet auf einen Admin',
  needsReview: 'Von Ihnen zu prüfen',
  reviewNote:
    'Prüfen Sie, dass nichts die behandelte Person erkennbar macht. Nach der Aufnahme können alle jetzigen und künftigen Mitglieder dieser Gruppe den Fall lesen.',
  pollVotes_one: '{{count}} Stimme',
  pollVotes_other: '{{count}} Stimmen',
  unavailableTitle: 'Dieser Lehrfall ist nicht mehr verfügbar',
  unavailableBody:
    'Er wurde zurückgezogen, von keinem Admin binnen 30 Tagen aufgenommen oder ist nicht mehr auf dem Server.',
  accept: 'In Sammlung aufnehmen',
  accepted: 'In die Lehrsammlung aufgenommen',
  withdraw: 'Aus Sammlung nehmen',
  decline: 'Ablehnen',
  remove: 'Aus der Liste entfernen',
  withdrawn: 'Lehrfall entfernt',
  withdrawConfirmation: {
    title: 'Diesen Lehrfall entfernen?',
    body: 'Er wird mit seinen Fotos für alle gelöscht. Der ursprüngliche Fall bleibt im Chat.',
    confirmLabel: 'Entfernen',
  },
  form: {
    explanation:
      'Alle in {{chatTitle, isolate}} können diese Kopie lesen, auch wer später beitritt. Sie bleibt, bis Sie oder ein Admin sie zurückziehen, auch wenn die Nachrichten des Chats gelöscht werden.',
    outOfDate:
      'Diesem Telefon fehlt ein Teil des Chats. Angaben, Fazit und Umfrageergebnisse können sich geändert haben.',
    sourceChanged:
      'Der Fall hat sich seit Beginn dieser Kopie geändert, und die Kopie enthält die Änderung nicht.',
    compared: 'Ich habe es geprüft',
    compareFirst:
      'Der Fall hat sich geändert. Gleichen Sie diese Kopie zuerst damit ab.',
    conclusionRequired: 'Schreiben Sie, was der Fall lehrt.',
    includePoll: 'Ergebnis dieser Umfrage aufnehmen',
    tooManyPolls: 'Nehmen Sie höchstens {{limit}} Umfragen auf.',
    consent:
      'Die Patienteneinwilligung zu dieser Nutzung in der Lehre liegt vor',
    consentRequired: 'Bestätigen Sie zuerst die Patienteneinwilligung.',
    submitAsAdmin: 'In die Lehrsammlung',
    submit: 'An die Admins senden',
    submitted: 'Gesendet. Ein Admin entscheidet über die Aufnahme.',
    unavailableTitle: 'Dieser Fall lässt sich nicht aufnehmen',
    unavailableBody:
      'Er wurde wieder geöffnet, oder seine Fallkarte oder sein Fazit wurde gelöscht.',
  },
  notices: {
    proposed: {
      byYou: 'Sie haben einen Fall für die Lehrsammlung vorgeschlagen',
      byOther:
        '{{actor, isolate}} hat einen Fall für die Lehrsammlung vorgeschlagen',
    },
    accepted: {
      byYou: 'Sie haben einen Fall in die Lehrsammlung aufgenommen',
      byOther:
        '{{actor, isolate}} hat einen Fall in die Lehrsammlung aufgenommen',
    },
    declined: {
      byYou: 'Sie haben einen Fall für die Lehrsammlung abgelehnt',
      byOther:
        '{{actor, isolate}} hat Ihren Fall für die Lehrsammlung abgelehnt',
    },
    outdated: {
      byYou:
        'Ein Fall hat sich geändert, daher kann seine Lehrkopie falsch sein. Ziehen Sie die Kopie zurück und fügen Sie sie neu hinzu',
      byOther:
        'Ein Fall hat sich geändert, daher kann seine Lehrkopie falsch sein. Ziehen Sie die Kopie zurück und fügen Sie sie neu hinzu',
    },
    withdrawn: {
      byYou: 'Sie haben einen Fall aus der Lehrsammlung genommen',
      byOther:
        '{{actor, isolate}} hat einen Fall aus der Lehrsammlung genommen',
    },
  },
  droppedAction: 'Der Fall wurde nicht in die Lehrsammlung aufgenommen',
};
