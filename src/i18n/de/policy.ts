export const policy = {
  administrator: 'Ihre Administration',
  administratorWithContact: 'Ihre Administration ({{supportContact, isolate}})',
  providedBy: 'Bereitgestellt von {{operatorName, isolate}}',
  supportLine: 'Hilfe: {{supportContact, isolate}}',
  privacyNotice: 'Datenschutzerklärung',
  section: 'Ihre Einrichtung',
  operatorSubtitle: 'Stellt Wardline bereit und legt die Regeln fest',
  support: 'Hilfe',
  deletionLimit: 'Längste Löschfrist',
  deletionLimitSubtitle:
    'Für alle neuen Nachrichten nach dem Lesen, auch für „Meine Notizen“ und Ihre Tresorfotos.',
  export: 'Exporte',
  screenshots: 'Bildschirmfotos',
  notAllowed: 'Nicht erlaubt',
  expiryLimit_one: 'Ihre Einrichtung erlaubt höchstens {{count}} Tag',
  expiryLimit_other: 'Ihre Einrichtung erlaubt höchstens {{count}} Tage',
};
