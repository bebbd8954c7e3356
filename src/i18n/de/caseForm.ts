export const caseForm = {
  title: 'Neuer Fall',
  chooseChat: 'Fall senden an',
  submit: 'Fall senden',
  addSbar: 'SBAR-Angaben ergänzen',
  photos: 'Fotos',
  addPhotos: 'Fotos hinzufügen',
  keepPhotos: 'Fotos verwenden',
  photoFlowTitle: 'Fotos zum Fall',
  checkFields: 'Prüfen Sie die markierten Felder. Es wurde nichts gesendet.',
  titleRequired: 'Geben Sie dem Fall einen Titel.',
  tooManyTags: 'Verwenden Sie höchstens {{limit}} Schlagwörter.',
  tagTooLong:
    'Ein Schlagwort hat höchstens {{limit}} Zeichen. Trennen Sie Schlagwörter mit Kommas.',
  hints: {
    title: 'Nur der Titel ist Pflicht.',
    patientReference:
      'Bett- oder Patientennummer. Sie bleibt in diesem Chat, sofern kein Mitglied sie weitergibt.',
    tags: 'Trennen Sie Schlagwörter mit Kommas.',
  },
  discardConfirmation: {
    title: 'Diesen Fall verwerfen?',
    body: 'Es wurde nichts gesendet, und Ihre Eingaben gehen verloren.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  recipient: 'An {{chatTitle}}',
  editPhoto: 'Foto {{position}} prüfen oder schwärzen',
  removePhoto: 'Foto {{position}} entfernen',
};
