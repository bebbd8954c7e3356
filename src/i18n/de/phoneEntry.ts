export const phoneEntry = {
  title: 'Ihre Telefonnummer',
  description:
    'Wir senden Ihnen einen 6-stelligen Code per SMS. Nur Ihre Kontakte sehen Ihre Nummer.',
  country: 'Land',
  searchCountries: 'Name oder Vorwahl suchen',
  noCountryTitle: 'Kein Land gefunden',
  noCountryBody:
    'Prüfen Sie die Schreibweise, oder suchen Sie nach der Vorwahl, etwa +49.',
  phoneNumber: 'Telefonnummer',
  sendCode: 'Code senden',
  enterExistingCode: 'Ich habe schon einen Code',
  errors: {
    empty: 'Geben Sie Ihre Telefonnummer ein.',
    too_short: 'Die Nummer ist zu kurz. Prüfen Sie Nummer und Land.',
    too_long: 'Die Nummer ist zu lang. Prüfen Sie Nummer und Land.',
    unknown_calling_code: 'Kein Land hat diese Vorwahl.',
    invalid:
      'Das sieht nicht nach einer Telefonnummer aus. Prüfen Sie Nummer und Land.',
  },
  localNetworkHint:
    'Erlauben Sie Wardline im Klinik-WLAN in den Telefoneinstellungen „Lokales Netzwerk“ oder „Geräte in der Nähe“.',
  requestLimit_one:
    'Eine Nummer erhält höchstens {{limit}} Codes pro Stunde. In {{count}} Minute können Sie einen neuen anfordern.',
  requestLimit_other:
    'Eine Nummer erhält höchstens {{limit}} Codes pro Stunde. In {{count}} Minuten können Sie einen neuen anfordern.',
};
