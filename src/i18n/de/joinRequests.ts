export const joinRequests = {
  title: 'Beitrittsanfragen',
  waiting_one: '{{count}} Person möchte beitreten',
  waiting_other: '{{count}} Personen möchten beitreten',
  emptyTitle: 'Niemand wartet',
  emptyBody: 'Wer den Beitritt zu Ihren Gruppen anfragt, erscheint hier.',
  disclosure:
    'Wer aufgenommen wird, liest neue Nachrichten und alle offenen Aufgaben samt Patientenkennungen.',
  section: 'Für {{groups}}',
  reviewSection: 'Zuerst prüfen: für {{groups}}',
  warnings: {
    other_admin:
      'Dieses Telefon hat den Code nicht erstellt und kann die Anfrage nicht prüfen. Nehmen Sie nur Personen auf, die Sie erwarten.',
    code_revoked: 'Mit einem inzwischen widerrufenen Code gesendet.',
    repeated: 'Erneute Anfrage nach Ablehnung oder Entfernung.',
    unconfirmed_key:
      'Diese Nummer ist auf einem neuen, unbestätigten Telefon. Eine Nummer kann gestohlen oder neu vergeben werden. Prüfen Sie die Identität daher auf anderem Weg.',
    invalid:
      'Diese Anfrage passt nicht zu Ihrem Code und kann nicht angenommen werden. Lehnen Sie sie ab und informieren Sie {{administrator}}.',
  },
  knownAs: 'Sie kannten diese Nummer als {{name, isolate}}',
  approve: 'Aufnehmen',
  approveNamed: '{{name, isolate}} aufnehmen',
  approveTitle: '{{name, isolate}} aufnehmen?',
  decline: 'Ablehnen',
  declineNamed: '{{name, isolate}} ablehnen',
  approveAll: 'Alle aufnehmen ({{requestCount}})',
  approveAllTitle_one: '{{count}} Person aufnehmen?',
  approveAllTitle_other: '{{count}} Personen aufnehmen?',
  approveAllBody:
    'Diese Personen werden Ihre Kontakte. In den angefragten Gruppen lesen sie neue Nachrichten und alle offenen Aufgaben samt Patientenkennungen.',
  selfDeclared_one:
    '{{count}} Profil beruht auf eigenen Angaben. Alle, die den Code haben, könnten diesen Namen eingegeben haben.',
  selfDeclared_other:
    '{{count}} Profile beruhen auf eigenen Angaben. Alle, die den Code haben, könnten diese Namen eingegeben haben.',
  excluded_one: 'Ohne {{count}} Anfrage, über die einzeln zu entscheiden ist',
  excluded_other:
    'Ohne {{count}} Anfragen, über die einzeln zu entscheiden ist',
  approveSuccess_one: '{{count}} Person hinzugefügt',
  approveSuccess_other: '{{count}} Personen hinzugefügt',
  notAdmitted_one:
    '{{count}} Person konnte nicht allen Gruppen hinzugefügt werden.',
  notAdmitted_other:
    '{{count}} Personen konnten nicht allen Gruppen hinzugefügt werden.',
  noCapacity_one: 'In {{groups}} ist kein Platz. {{count}} Person wartet.',
  noCapacity_other: 'In {{groups}} ist kein Platz. {{count}} Personen warten.',
  declineAll: 'Alle ablehnen',
  declineAllTitle_one: '{{count}} Anfrage ablehnen?',
  declineAllTitle_other: '{{count}} Anfragen ablehnen?',
  declineAllBody:
    'Die Personen erfahren, dass sie nicht aufgenommen wurden, und können erneut anfragen.',
  own: {
    pending_one: 'Beitritt zu {{count}} Gruppe angefragt',
    pending_other: 'Beitritt zu {{count}} Gruppen angefragt',
    declined_one: 'Nicht in {{count}} Gruppe aufgenommen',
    declined_other: 'Nicht in {{count}} Gruppen aufgenommen',
    codeFrom: 'Code von {{name, isolate}}',
    withdrawConfirmation: {
      title: 'Ein Admin muss Sie noch aufnehmen',
      body: 'Nach der Aufnahme erscheinen die Gruppen unter „Chats“.',
      confirmLabel: 'Anfrage zurückziehen',
      cancelLabel: 'Weiter warten',
    },
    withdrawSuccess: 'Anfrage zurückgezogen',
    dismissConfirmation: {
      title: 'Ein Admin hat Ihre Anfrage abgelehnt',
      body: 'Ist das ein Irrtum, sprechen Sie mit den Admins und geben Sie den Code erneut ein.',
      confirmLabel: 'Ausblenden',
    },
    dismissSuccess: 'Ausgeblendet',
  },
  placement: {
    title: 'Einsatz beendet',
    offer_one: 'Entfernung von {{count}} Person prüfen',
    offer_other: 'Entfernung von {{count}} Personen prüfen',
    explanation:
      'Entfernt die ausgewählten Personen aus {{groups}}. Abgewählte Personen bleiben.',
    keepAll: 'Alle behalten',
    keepConfirmation: {
      title: 'Alle in diesen Gruppen behalten?',
      body: 'Die Personen lesen weiterhin neue Nachrichten, und kein Admin wird erneut dazu gefragt.',
      confirmLabel: 'Alle behalten',
    },
    keepSuccess: 'Alle bleiben',
    emptyTitle: 'Niemand mehr zu entfernen',
  },
};
