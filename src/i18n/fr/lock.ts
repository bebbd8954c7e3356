export const lock = {
  title: 'Saisissez votre PIN',
  hint: 'Wardline est verrouillé.',
  forgotPin: 'PIN oublié ?',
  forgotPinTitle: 'Vous avez oublié votre PIN ?',
  forgotPinBody:
    'Personne ne peut réinitialiser votre PIN : la seule solution est d’effacer Wardline sur ce téléphone et de vous réinscrire. Les messages et photos de ce téléphone ne pourront pas être restaurés, et ceux en attente ne seront pas envoyés. Vos collègues gardent leurs copies et devront confirmer votre identité.',
  forgotPinReadOnlyBody:
    'Personne ne peut réinitialiser votre PIN : vous ne pouvez qu’effacer Wardline sur ce téléphone. Ses messages et photos ne pourront pas être restaurés. Wardline n’est pas affecté sur votre autre téléphone.',
  eraseAndRestart: 'Effacer et recommencer',
  backToPin: 'Réessayer mon PIN',
  understandErasure: 'Je comprends que mes messages et photos seront effacés',
  biometricPromptTitle: 'Déverrouiller Wardline',
  biometricPromptCancel: 'Utiliser le PIN',
  biometricsFailed: 'Wardline n’a pas été déverrouillé. Saisissez votre PIN.',
  biometricUnlockLabels: {
    face: 'Déverrouiller avec le visage',
    fingerprint: 'Déverrouiller avec l’empreinte',
  },
  remainingAttempts_one:
    'Encore {{count}} essai avant que Wardline efface ses données sur ce téléphone.',
  remainingAttempts_many:
    'Encore {{count}} d’essais avant que Wardline efface ses données sur ce téléphone.',
  remainingAttempts_other:
    'Encore {{count}} essais avant que Wardline efface ses données sur ce téléphone.',
  wrongPin_one:
    'PIN erroné. Encore {{count}} essai avant que Wardline efface ses données sur ce téléphone.',
  wrongPin_many:
    'PIN erroné. Encore {{count}} d’essais avant que Wardline efface ses données sur ce téléphone.',
  wrongPin_other:
    'PIN erroné. Encore {{count}} essais avant que Wardline efface ses données sur ce téléphone.',
  biometricSetup: {
    offerTitle: 'Déverrouiller sans saisir votre PIN ?',
    hint: 'Toute personne dont le visage ou l’empreinte est enregistré sur ce téléphone pourra ouvrir Wardline.',
    enabled: 'Vous pouvez désormais déverrouiller sans saisir votre PIN',
  },
};
