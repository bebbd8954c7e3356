export const photoReview = {
  caption: 'Beschriftung',
  send: 'Senden',
  saveToVault: 'In den Tresor',
  edit: 'Abdecken/bearbeiten',
  reminder: 'Zuerst Namen, Gesichter und Nummern abdecken',
  consent_one: 'Patienteneinwilligung für dieses Foto liegt vor',
  consent_other: 'Patienteneinwilligung für diese {{count}} Fotos liegt vor',
  partialConsent_one:
    'Die Einwilligung ist nur für {{count}} dieser Fotos vermerkt.',
  partialConsent_other:
    'Die Einwilligung ist nur für {{count}} dieser Fotos vermerkt.',
  addPhoto: 'Weiteres Foto hinzufügen',
  removePhoto: 'Dieses Foto entfernen',
  selectedPhotos: 'Ausgewählte Fotos',
  tooLong: 'Dieses Bild ist als ein Foto vielleicht zu lang zum Lesen.',
  sourceCase: 'Dieses Foto gehört zu: {{caseLabel}}',
  tooLongToSplit:
    'Dieses Bild ist vielleicht zu lang zum Lesen. Schneiden Sie es zu, oder entfernen Sie andere Fotos, um es aufteilen zu können.',
  split_one: 'In {{count}} Foto aufteilen',
  split_other: 'In {{count}} Fotos aufteilen',
  importFailedTitle: 'Öffnen fehlgeschlagen',
  chooseAgain: 'Anderes wählen',
  importFailed:
    'Das Foto ließ sich nicht öffnen. Wird es noch geladen, warten Sie und versuchen Sie es erneut.',
  discardConfirmation: {
    title: 'Diese Fotos verwerfen?',
    body: 'Die Fotos wurden weder gesendet noch gespeichert, und Ihre Bearbeitung geht verloren.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  recipient: 'An {{chatTitle}}',
  caseRecipient: 'An {{caseLabel}}, {{chatTitle}}',
  notImages_one:
    'Eine Datei ist kein Foto, das Wardline öffnen kann. Wählen Sie ein Foto, etwa JPEG oder PNG.',
  notImages_other:
    '{{count}} Dateien sind keine Fotos, die Wardline öffnen kann. Wählen Sie ein Foto, etwa JPEG oder PNG.',
};
