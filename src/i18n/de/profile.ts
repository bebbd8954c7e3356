export const profile = {
  title: 'Profil',
  profession: 'Beruf',
  specialisation: 'Fachgebiet',
  organisation: 'Einrichtung',
  phone: 'Telefon',
  verifiedExplanation:
    'Ihre Wardline-Administration hat Name und Beruf geprüft. Alles andere, auch eine Funktion in der Bereitschaft, ist eine eigene Angabe.',
  selfDeclaredExplanation:
    'Diese Angaben stammen von der Person selbst. Niemand hat sie geprüft.',
  unavailableTitle: 'Profil nicht verfügbar',
  unavailableBody:
    'Diese Person hat Wardline verlassen oder steht nicht im Verzeichnis.',
  groupRemoval: {
    label: 'Aus all meinen Gruppen entfernen',
    title: '{{name, isolate}} aus {{groups}} entfernen?',
    otherGroups: 'Die Person bleibt in {{groups}}. Dort sind Sie nicht Admin.',
    success_one: 'Aus {{count}} Gruppe entfernt',
    success_other: 'Aus {{count}} Gruppen entfernt',
  },
  connectionRemoval: {
    label: 'Kontakt entfernen',
    title: '{{name, isolate}} aus Ihren Kontakten entfernen?',
    body: 'Sie sind dann nicht mehr vernetzt und können einander keinen Gruppen hinzufügen. Ihr Chat und gemeinsame Gruppen bleiben offen. Blockieren Sie die Person, um keine Nachrichten mehr von ihr zu erhalten.',
    success: 'Kontakt entfernt',
  },
  stateNotes: {
    none: 'Vernetzen Sie sich, um einander zu schreiben. Nach der Annahme sehen Sie gegenseitig die Telefonnummer.',
    incoming:
      'Möchte sich vernetzen. Wenn Sie annehmen, sehen Sie gegenseitig die Telefonnummer.',
    outgoing: 'Anfrage gesendet. Nach der Annahme können Sie schreiben.',
    blocked:
      'Blockiert. Sie sehen keine Nachrichten oder Anfragen dieser Person.',
  },
};
