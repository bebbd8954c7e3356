export const secondOpinion = {
  chooseChat: 'Wen möchten Sie fragen?',
  submit: 'Zur Zweitmeinung senden',
  explanation:
    'Nur was Sie hier sehen, wird gesendet. Prüfen Sie den Text, und tippen Sie auf jedes Foto, um alles abzudecken, was die behandelte Person erkennbar macht.',
  keepReference: 'Patientenkennung beibehalten',
  includeFiles: 'Fotos und Dokumente aus dem Verlauf mitsenden',
  includeFilesHint:
    'Diese werden unverändert gesendet und können die behandelte Person erkennbar machen.',
  fileNotes: {
    notStored: 'Nicht auf diesem Telefon',
    noConsent: 'Keine Einwilligung vermerkt',
    hasReference: 'Enthält die Patientenkennung',
  },
  missingFile:
    'Ein ausgewähltes Foto oder Dokument ist nicht auf diesem Telefon. Wählen Sie es ab, um den Rest zu senden.',
  sourceCorrected:
    'Die ursprüngliche Fallkarte wurde korrigiert, nachdem Sie begonnen hatten. Prüfen Sie sie vor dem Senden.',
  linkedCases: 'Verknüpfte Fälle',
  originalLink: 'Ursprünglicher Fall: {{chatTitle, isolate}}',
  referralLink: 'Zweitmeinung: {{chatTitle, isolate}}',
  post: 'In Ursprungsfall senden',
  postTitle: 'In den ursprünglichen Fall senden?',
  postDestination: '{{caseLabel}}, in {{chatTitle, isolate}}',
  postHint:
    'Wird das Original korrigiert oder gelöscht, ändert sich auch die Kopie.',
  posted: 'In den ursprünglichen Fall kopiert',
  referenceWarning:
    'Das enthält noch die Patientenkennung oder einen Teil davon.',
  referenceConfirmation: {
    title: 'Mit Patientenkennung senden?',
    body: 'Der Text enthält noch die Patientenkennung oder einen Teil davon. Die Personen im anderen Chat werden sie sehen.',
    confirmLabel: 'Trotzdem senden',
    cancelLabel: 'Weiter bearbeiten',
  },
  unavailableTitle: 'Dieser Fall ist nicht mehr verfügbar',
  unavailableBody:
    'Die Fallkarte wurde gelöscht. Gehen Sie zurück und senden Sie einen neuen Fall.',
  outOfDate:
    'Diese Angaben sind möglicherweise veraltet: Diesem Telefon fehlt vielleicht eine Korrektur. Prüfen Sie sie vor dem Senden.',
  missingPhotos_one:
    '{{count}} Foto ist nicht auf diesem Telefon und wird nicht gesendet.',
  missingPhotos_other:
    '{{count}} Fotos sind nicht auf diesem Telefon und werden nicht gesendet.',
};
