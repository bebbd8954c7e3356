export const forwarding = {
  forward: 'Weiterleiten',
  chooseChat: 'Weiterleiten an',
  confirmTitle: 'An {{chatTitle, isolate}} weiterleiten?',
  queued: 'Wird an {{chatTitle, isolate}} weitergeleitet',
  queuedOffline:
    'Sie sind offline. Die Kopie wird gesendet, sobald Sie wieder online sind.',
  includePatient: 'Patientenkennung mitsenden',
  photoOrigin: 'Die Kopie nennt den Fall, aber nicht die Patientenkennung.',
  label: 'Weitergeleitet, verfasst von {{author, isolate}}',
  authorViaSender: '{{author, isolate}} über {{sender, isolate}}',
  preview: 'Weitergeleitet: {{preview}}',
  noConsent_one: 'Für {{count}} Foto ist keine Patienteneinwilligung vermerkt.',
  noConsent_other:
    'Für {{count}} Fotos ist keine Patienteneinwilligung vermerkt.',
  communityWarning:
    'Dieser Community können alle beitreten. Prüfen Sie, dass hier nichts eine behandelte Person erkennbar macht.',
  expiry_one: 'Wie das Original wird die Kopie nach {{count}} Tag gelöscht.',
  expiry_other:
    'Wie das Original wird die Kopie nach {{count}} Tagen gelöscht.',
  unavailableTitle: 'Diese Nachricht lässt sich nicht weiterleiten',
  unavailableBody: 'Sie wurde gelöscht oder ist abgelaufen.',
  notStored:
    'Das Foto, das Dokument oder die Aufnahme ist nicht auf diesem Telefon. Laden Sie die Datei zuerst herunter.',
  sourceChanged:
    'Die Nachricht wurde gerade korrigiert oder gelöscht. Es wurde nichts gesendet.',
  changeTitles: {
    corrected: 'Das Original Ihrer Kopie wurde korrigiert',
    deleted: 'Das Original Ihrer Kopie wurde gelöscht',
    renamed: 'Der in Ihrer Kopie genannte Fall wurde korrigiert',
  },
  changeMarks: {
    corrected: 'Das Original wurde inzwischen korrigiert',
    deleted: 'Das Original wurde inzwischen gelöscht',
    renamed:
      'Titel oder Patientenkennung des Falls wurde inzwischen korrigiert',
  },
  outOfDate: 'Das Original kann sich vor dem Weiterleiten geändert haben',
  copyText: 'In Ihrer Kopie steht noch: {{text}}',
  sourceText: 'Im Original steht jetzt: {{text}}',
  copyActions: 'Aktionen für Ihre Kopie',
  correctCopy: 'Kopie korrigieren',
  deleteCopy: 'Kopie löschen',
  showOriginal: 'Original anzeigen',
};
