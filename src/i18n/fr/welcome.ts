export const welcome = {
  tagline:
    'Échangez sur vos patients et vos cas difficiles entre collègues, où que vous soyez.',
  encryptionFeature: 'Discussions et groupes chiffrés de bout en bout',
  vaultFeature: 'Photos cliniques hors de votre galerie',
  lockFeature: 'Verrouillé par un PIN que personne d’autre ne connaît',
  start: 'Commencer',
  wipeTitle: 'Les données de Wardline ont été effacées de ce téléphone',
  wipeExplanations: {
    pin_attempts:
      'Un PIN erroné a été saisi {{limit}} fois. Réinscrivez-vous avec votre numéro pour retrouver vos collègues.',
    forgot_pin:
      'Réinscrivez-vous avec votre numéro et choisissez un nouveau PIN.',
    revoked:
      'L’accès de ce téléphone a été retiré, ou le compte a été supprimé. Contactez {{administrator}} si vous ne vous y attendiez pas.',
    signed_out:
      'Votre session est fermée. Réinscrivez-vous quand vous le souhaitez.',
    replaced:
      'Votre compte est sur votre autre téléphone. Continuez d’y utiliser Wardline.',
    transferred:
      'La migration est terminée. Tout est sur votre nouveau téléphone.',
    account_deleted:
      'Votre compte et les données liées ont aussi été supprimés du serveur.',
    registration_expired:
      'La configuration n’a pas été terminée à temps. Recommencez avec un nouveau code.',
    registration_replaced:
      'Votre numéro a été inscrit sur un autre téléphone avant la fin de la configuration ici.',
  },
  restartConfirmation: {
    title: 'Recommencer ?',
    body: 'Votre saisie sera retirée de ce téléphone, et il vous faudra un nouveau code.',
    confirmLabel: 'Recommencer',
    cancelLabel: 'Poursuivre',
  },
};
