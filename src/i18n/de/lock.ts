export const lock = {
  title: 'PIN eingeben',
  hint: 'Wardline ist gesperrt.',
  forgotPin: 'PIN vergessen?',
  forgotPinTitle: 'Haben Sie Ihre PIN vergessen?',
  forgotPinBody:
    'Niemand kann Ihre PIN zurücksetzen. Sie können nur die Wardline-Daten auf diesem Telefon löschen und sich neu registrieren. Die Nachrichten und Fotos auf diesem Telefon lassen sich nicht wiederherstellen, und was noch wartet, wird nicht gesendet. Ihre Kontakte behalten ihre Kopien und werden gebeten, Ihre Identität zu bestätigen.',
  forgotPinReadOnlyBody:
    'Niemand kann Ihre PIN zurücksetzen. Sie können nur die Wardline-Daten auf diesem Telefon löschen. Die Nachrichten und Fotos hier lassen sich nicht wiederherstellen. Wardline auf Ihrem anderen Telefon ist nicht betroffen.',
  eraseAndRestart: 'Löschen und neu beginnen',
  backToPin: 'PIN erneut versuchen',
  understandErasure:
    'Mir ist bewusst, dass meine Nachrichten und Fotos gelöscht werden',
  biometricPromptTitle: 'Wardline entsperren',
  biometricPromptCancel: 'PIN verwenden',
  biometricsFailed: 'Das hat Wardline nicht entsperrt. Geben Sie Ihre PIN ein.',
  biometricUnlockLabels: {
    face: 'Mit Gesicht entsperren',
    fingerprint: 'Mit Fingerabdruck entsperren',
  },
  remainingAttempts_one:
    'Noch {{count}} Versuch, bevor Wardline seine Daten auf diesem Telefon löscht.',
  remainingAttempts_other:
    'Noch {{count}} Versuche, bevor Wardline seine Daten auf diesem Telefon löscht.',
  wrongPin_one:
    'Falsche PIN. Noch {{count}} Versuch, bevor Wardline seine Daten auf diesem Telefon löscht.',
  wrongPin_other:
    'Falsche PIN. Noch {{count}} Versuche, bevor Wardline seine Daten auf diesem Telefon löscht.',
  biometricSetup: {
    offerTitle: 'Ohne PIN-Eingabe entsperren?',
    hint: 'Alle, deren Gesicht oder Fingerabdruck auf diesem Telefon gespeichert ist, können dann Wardline öffnen.',
    enabled: 'Sie können jetzt ohne PIN-Eingabe entsperren',
  },
};
