export const phoneEntry = {
  title: 'Your phone number',
  description:
    'We’ll text you a 6-digit code. Only colleagues you connect with can see your number.',
  country: 'Country',
  searchCountries: 'Search by name or code',
  noCountryTitle: 'No country found',
  noCountryBody: 'Check the spelling, or search by calling code, such as +44.',
  phoneNumber: 'Phone number',
  sendCode: 'Send code',
  enterExistingCode: 'I already have a code',
  errors: {
    empty: 'Enter your phone number.',
    too_short: 'That number is too short. Check it and the country.',
    too_long: 'That number is too long. Check it and the country.',
    unknown_calling_code: 'No country has that calling code.',
    invalid: 'That doesn’t look like a phone number. Check it and the country.',
  },
  localNetworkHint:
    'On hospital Wi-Fi, allow Local Network or Nearby devices for Wardline in your phone’s settings.',
  requestLimit_one:
    'A number can get {{limit}} codes an hour. You can ask again in {{count}} minute.',
  requestLimit_other:
    'A number can get {{limit}} codes an hour. You can ask again in {{count}} minutes.',
} as const;
