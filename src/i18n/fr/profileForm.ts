export const profileForm = {
  title: 'Votre profil',
  description: 'C’est ainsi que vos collègues vous reconnaîtront.',
  fullName: 'Prénom et nom',
  profession: 'Profession',
  specialisation: 'Spécialité (facultatif)',
  organisation: 'Établissement (facultatif)',
  isListed: 'Figurer dans l’annuaire',
  listedDescription:
    'Le personnel de santé peut trouver votre profil et demander à vous ajouter. Les résultats n’affichent jamais votre numéro.',
  checkFields: 'Vérifiez les champs signalés ci-dessus.',
  professionRequired: 'Choisissez votre profession.',
  errors: {
    required: 'Saisissez vos prénom et nom.',
    too_long: 'Utilisez {{limit}} caractères au plus.',
    invalid: 'Un caractère ne peut pas être enregistré. Ressaisissez le texte.',
  },
  editing: {
    saved: 'Profil enregistré',
    verificationWarning:
      'Changer de nom ou de profession retire votre badge « Vérifié » jusqu’à une nouvelle vérification par {{administrator}}.',
    discardConfirmation: {
      title: 'Abandonner vos modifications ?',
      confirmLabel: 'Abandonner',
      cancelLabel: 'Continuer à modifier',
    },
  },
};
