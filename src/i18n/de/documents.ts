export const documents = {
  document: 'Dokument',
  preview: 'Dokument: {{fileName, isolate}}',
  previewWithCaption: '{{fileName, isolate}}: {{caption}}',
  summary: '[Dokument „{{fileName, isolate}}“. Die Datei ist nicht enthalten.]',
  kilobytes: '{{size, number}} KB',
  megabytes: '{{size, number}} MB',
  label: '{{fileName, isolate}}. {{status}}',
  states: {
    stored: 'PDF · {{size}}',
    on_request: '{{size}} · Zum Laden tippen',
    pending: '{{size}} · Wartet auf Download',
    downloading: '{{percent}} % von {{size}} · Zum Anhalten tippen',
    failed: 'Nicht geladen. Zum Wiederholen tippen.',
    unavailable: 'Nicht mehr verfügbar',
    deleted: 'Von diesem Telefon gelöscht',
    upload_pending: '{{size}} · Wartet auf Upload',
    uploading: '{{percent}} % von {{size}} hochgeladen',
  },
  form: {
    title: 'Dokument senden',
    notesTitle: 'Dokument speichern',
    explanation: 'Wählen Sie ein PDF bis {{limit}} oder ein Bild.',
    choose: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    caption: 'Beschriftung (optional)',
    captionTooLong:
      'Kürzen Sie die Beschriftung auf {{limit, number}} Zeichen.',
    fileRequired: 'Wählen Sie zuerst eine Datei.',
    discardConfirmation: {
      title: 'Dieses Dokument verwerfen?',
      body: 'Es wurde nicht gesendet, und die Beschriftung geht verloren.',
      confirmLabel: 'Verwerfen',
    },
    faults: {
      not_pdf:
        '{{fileName, isolate}} ist weder ein PDF noch ein Bild. Speichern Sie die Datei als PDF und versuchen Sie es erneut.',
      empty: '{{fileName, isolate}} ist leer.',
      corrupted:
        '{{fileName, isolate}} ist beschädigt oder unvollständig. Versuchen Sie es mit einer neuen Kopie.',
      password_protected:
        '{{fileName, isolate}} ist mit einem Passwort geschützt. Speichern Sie eine Kopie ohne Passwort und versuchen Sie es erneut.',
      oversized:
        '{{fileName, isolate}} ist zu groß. Ein PDF darf höchstens {{limit}} groß sein.',
      oversized_image:
        '{{fileName, isolate}} ist zu groß. Ein Bild darf höchstens {{limit}} groß sein.',
      undecodable_image:
        '{{fileName, isolate}} ist beschädigt oder hat ein Bildformat, das dieses Telefon nicht öffnen kann.',
      unreadable:
        'Die Datei konnte nicht gelesen werden. Liegt sie in einer Cloud, laden Sie sie auf dieses Telefon und versuchen Sie es erneut.',
    },
  },
  viewer: {
    page: 'Seite {{position, number}} von {{total, number}}',
    origin: '{{senderName, isolate}} · {{time}}',
    faultTitle: 'Dokument lässt sich nicht öffnen',
    tryAgain: 'Erneut versuchen',
    faults: {
      not_pdf: 'Die Datei ist kein PDF. Bitten Sie um eine neue Kopie.',
      corrupted: 'Die Datei ist beschädigt. Bitten Sie um eine neue Kopie.',
      password_protected:
        'Die Datei ist mit einem Passwort geschützt. Bitten Sie um eine Kopie ohne Passwort.',
      not_stored: 'Die Datei ist nicht mehr auf diesem Telefon.',
      write_failed:
        'Zum Öffnen wird freier Speicher auf diesem Telefon benötigt. Geben Sie etwas frei und versuchen Sie es erneut.',
    },
  },
};
