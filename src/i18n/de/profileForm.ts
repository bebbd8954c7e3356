export const profileForm = {
  title: 'Ihr Profil',
  description: 'Daran sind Sie für andere zu erkennen.',
  fullName: 'Vor- und Nachname',
  profession: 'Beruf',
  specialisation: 'Fachgebiet (optional)',
  organisation: 'Einrichtung (optional)',
  isListed: 'Im Verzeichnis erscheinen',
  listedDescription:
    'Andere Fachkräfte können Ihr Profil finden und eine Anfrage senden. Die Ergebnisse zeigen nie Ihre Nummer.',
  checkFields: 'Prüfen Sie die markierten Felder oben.',
  professionRequired: 'Wählen Sie Ihren Beruf.',
  errors: {
    required: 'Geben Sie Vor- und Nachnamen ein.',
    too_long: 'Verwenden Sie höchstens {{limit}} Zeichen.',
    invalid:
      'Ein Zeichen lässt sich nicht speichern. Geben Sie den Text neu ein.',
  },
  editing: {
    saved: 'Profil gespeichert',
    verificationWarning:
      'Wenn Sie Name oder Beruf ändern, entfällt Ihr Abzeichen „Verifiziert“, bis {{administrator}} die Angaben erneut prüft.',
    discardConfirmation: {
      title: 'Änderungen verwerfen?',
      confirmLabel: 'Verwerfen',
      cancelLabel: 'Weiter bearbeiten',
    },
  },
};
