export const pinSetup = {
  chooseTitle: 'PIN wählen',
  chooseHint:
    'Diese 6 Ziffern öffnen Wardline. Niemand kann sie zurücksetzen, und {{limit}} Fehlversuche löschen Ihre Nachrichten.',
  confirmTitle: 'PIN bestätigen',
  confirmHint: 'Geben Sie dieselben 6 Ziffern erneut ein.',
  mismatch: 'Die PINs stimmen nicht überein. Wählen Sie Ihre PIN neu.',
  chooseAgain: 'Andere PIN wählen',
  creatingKeys: 'Ihre Schlüssel werden erstellt',
  failureTitle: 'Einrichten nicht abgeschlossen',
  change: {
    currentPinTitle: 'Aktuelle PIN eingeben',
    newPinTitle: 'Neue PIN wählen',
    saving: 'Ihre PIN wird gespeichert',
    saved: 'PIN geändert',
    failureTitle: 'Ihre PIN wurde nicht geändert',
  },
};
