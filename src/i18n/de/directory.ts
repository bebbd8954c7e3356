export const directory = {
  title: 'Verzeichnis',
  browse: 'Verzeichnis durchsuchen',
  professionFilter: 'Beruf',
  allProfessions: 'Alle',
  filters: 'Filter',
  ownOrganisation: 'Meine Einrichtung',
  nobodyOnCall:
    'Keine weitere passende Person hat in Wardline Bereitschaft eingetragen. Fragen Sie die Telefonzentrale.',
  onCallNeedsVerification:
    'Wer Bereitschaft hat, sehen Sie nur in Ihren Kontakten und Gruppen. Um alle zu sehen, bitten Sie {{administrator}}, Ihr Konto zu verifizieren.',
  searching: 'Verzeichnis wird durchsucht',
  showMore: 'Mehr anzeigen',
  noResults:
    'Keine neuen Personen gefunden. Hier erscheint nur, wer sich eintragen ließ, und eine Telefonnummer muss vollständig sein.',
  queryTooLong:
    'Diese Suche ist zu lang. Versuchen Sie einen Namen, ein Fachgebiet oder eine Einrichtung.',
};
