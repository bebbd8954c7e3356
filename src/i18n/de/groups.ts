export const groups = {
  newGroup: 'Neue Gruppe',
  chooseMembersStep: 'Schritt 1 von 2: Mitglieder wählen',
  nameStep: 'Schritt 2 von 2: Gruppe benennen',
  name: 'Gruppenname',
  namePlaceholder: 'Zum Beispiel Station 7',
  nameHint:
    'Nur Mitglieder sehen den Namen. Er ist verschlüsselt wie Ihre Nachrichten.',
  nameErrors: {
    empty: 'Geben Sie einen Namen für die Gruppe ein.',
    too_long: 'Verwenden Sie höchstens {{limit}} Zeichen.',
  },
  create: 'Gruppe erstellen',
  discardConfirmation: {
    title: 'Diese Gruppe verwerfen?',
    body: 'Der Name und die gewählten Personen werden nicht gespeichert.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  next: 'Weiter',
  nextWithSelection: 'Weiter ({{selectedCount}})',
  rename: '{{title, isolate}} umbenennen',
  discardNameConfirmation: {
    title: 'Neuen Namen verwerfen?',
    body: 'Die Gruppe behält ihren bisherigen Namen.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  capacityExplanation: 'Eine Gruppe hat höchstens {{limit}} Mitglieder.',
  close: 'Gruppe schließen',
  closed: 'Geschlossen',
  closeConfirmation: {
    title: 'Diese Gruppe schließen?',
    body: 'Niemand kann dann noch Nachrichten senden oder hinzugefügt werden. Alle behalten den Chatverlauf. Das lässt sich nicht rückgängig machen.',
    confirmLabel: 'Gruppe schließen',
  },
  closeSuccess: 'Gruppe geschlossen',
  leave: 'Gruppe verlassen',
  leaveTitle: 'Diese Gruppe verlassen?',
  leaveBody:
    'Sie erhalten keine neuen Nachrichten mehr. Der Chatverlauf bleibt auf diesem Telefon.',
  leaveBodyWithSuccessor:
    'Sie erhalten keine neuen Nachrichten mehr. Der Chatverlauf bleibt auf diesem Telefon. Da nur Sie Admin sind, übernimmt {{name}} diese Rolle.',
  leaveSuccess: 'Sie haben die Gruppe verlassen',
  sharedGroups: 'Gemeinsame Gruppen',
  approval: {
    advice:
      'Die Person wartet auf Wiederaufnahme in {{groups}}. Eine Nummer kann gestohlen oder neu vergeben werden. Prüfen Sie die Identität daher auf anderem Weg, etwa persönlich oder über die Telefonzentrale.',
    waiting_one: '{{people}} wartet mit neuem Telefon auf Wiederaufnahme.',
    waiting_other: '{{people}} warten mit neuem Telefon auf Wiederaufnahme.',
    review: 'Prüfen',
  },
};
