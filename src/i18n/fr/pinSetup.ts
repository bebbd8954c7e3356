export const pinSetup = {
  chooseTitle: 'Choisissez un PIN',
  chooseHint:
    'Ces 6 chiffres ouvrent Wardline. Personne ne peut les réinitialiser, et {{limit}} erreurs effacent vos messages.',
  confirmTitle: 'Confirmez votre PIN',
  confirmHint: 'Saisissez de nouveau les mêmes 6 chiffres.',
  mismatch: 'Les PIN ne correspondent pas. Choisissez de nouveau votre PIN.',
  chooseAgain: 'Choisir un autre PIN',
  creatingKeys: 'Création de vos clés de chiffrement',
  failureTitle: 'La configuration n’a pas abouti',
  change: {
    currentPinTitle: 'Saisissez votre PIN actuel',
    newPinTitle: 'Choisissez un nouveau PIN',
    saving: 'Enregistrement de votre PIN',
    saved: 'PIN modifié',
    failureTitle: 'Votre PIN n’a pas été modifié',
  },
};
