export const phoneEntry = {
  title: 'Votre numéro de téléphone',
  description:
    'Nous vous enverrons un code à 6 chiffres par SMS. Seuls vos contacts voient votre numéro.',
  country: 'Pays',
  searchCountries: 'Nom du pays ou indicatif',
  noCountryTitle: 'Aucun pays trouvé',
  noCountryBody:
    'Vérifiez l’orthographe, ou cherchez par indicatif, comme +33.',
  phoneNumber: 'Numéro de téléphone',
  sendCode: 'Envoyer le code',
  enterExistingCode: 'J’ai déjà un code',
  errors: {
    empty: 'Saisissez votre numéro de téléphone.',
    too_short: 'Ce numéro est trop court. Vérifiez-le, ainsi que le pays.',
    too_long: 'Ce numéro est trop long. Vérifiez-le, ainsi que le pays.',
    unknown_calling_code: 'Aucun pays n’a cet indicatif.',
    invalid:
      'Cela ne ressemble pas à un numéro de téléphone. Vérifiez-le, ainsi que le pays.',
  },
  localNetworkHint:
    'Sur le Wi-Fi de l’hôpital, autorisez « Réseau local » ou « Appareils à proximité » pour Wardline dans les réglages du téléphone.',
  requestLimit_one:
    'Un numéro peut recevoir {{limit}} codes par heure. Vous pourrez redemander dans {{count}} minute.',
  requestLimit_many:
    'Un numéro peut recevoir {{limit}} codes par heure. Vous pourrez redemander dans {{count}} de minutes.',
  requestLimit_other:
    'Un numéro peut recevoir {{limit}} codes par heure. Vous pourrez redemander dans {{count}} minutes.',
};
