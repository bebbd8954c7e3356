export const safetyCode = {
  title: 'Sicherheitscode',
  checked: 'Code geprüft',
  checkedHint:
    'Einschalten, wenn jede Ziffer stimmt. Bei einem Telefonwechsel der Person schaltet es sich aus.',
  compare: 'Sicherheitscode abgleichen',
  showOwn: 'Mein Sicherheitscode',
  ownPhone: 'Ihr Telefon',
  phoneLabel: 'Telefon von {{name, isolate}}',
  ownInstructions:
    'Lesen Sie diese Ziffern der Person vor, die Ihr neues Telefon prüft: persönlich oder in einem Anruf, bei dem sie Ihre Stimme erkennt.',
  newPhoneInstructions:
    'Bitten Sie {{name}}, auf dem neuen Telefon „Kontakte“ zu öffnen und auf „Mein Sicherheitscode“ zu tippen. Vergleichen Sie persönlich oder in einem Anruf, bei dem Sie die Stimme erkennen.',
  instructions:
    'Vergleichen Sie diese Ziffern mit denen, die {{name}} für Sie sieht: persönlich oder in einem Anruf, bei dem Sie die Stimme erkennen.',
  explanation:
    'Stimmen sie überein, erreichen Ihre Nachrichten das Telefon der Person, und niemand ist dazwischen. Wenn nicht, senden Sie keine Patientendaten und informieren Sie {{administrator}}.',
};
