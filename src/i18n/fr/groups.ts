export const groups = {
  newGroup: 'Nouveau groupe',
  chooseMembersStep: 'Étape 1 sur 2 : choisir les membres',
  nameStep: 'Étape 2 sur 2 : nommer le groupe',
  name: 'Nom du groupe',
  namePlaceholder: 'Par exemple, Unité 7',
  nameHint:
    'Seuls les membres voient le nom. Il est chiffré comme vos messages.',
  nameErrors: {
    empty: 'Saisissez un nom pour le groupe.',
    too_long: 'Utilisez {{limit}} caractères au plus.',
  },
  create: 'Créer le groupe',
  discardConfirmation: {
    title: 'Abandonner ce groupe ?',
    body: 'Le nom et les personnes choisies ne seront pas conservés.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  next: 'Suivant',
  nextWithSelection: 'Suivant ({{selectedCount}})',
  rename: 'Renommer {{title}}',
  discardNameConfirmation: {
    title: 'Abandonner le nouveau nom ?',
    body: 'Le groupe garde son nom actuel.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  capacityExplanation: 'Un groupe compte {{limit}} membres au plus.',
  close: 'Fermer le groupe',
  closed: 'Fermé',
  closeConfirmation: {
    title: 'Fermer ce groupe ?',
    body: 'Plus aucun message ni ajout de membre ne sera possible. Tout le monde garde l’historique. Cette action est irréversible.',
    confirmLabel: 'Fermer le groupe',
  },
  closeSuccess: 'Groupe fermé',
  leave: 'Quitter le groupe',
  leaveTitle: 'Quitter ce groupe ?',
  leaveBody:
    'Vous ne recevrez plus de messages. L’historique reste sur ce téléphone.',
  leaveBodyWithSuccessor:
    'Vous ne recevrez plus de messages. L’historique reste sur ce téléphone. Vous êtes l’unique admin : {{name}} le deviendra.',
  leaveSuccess: 'Vous avez quitté le groupe',
  sharedGroups: 'Groupes en commun',
  approval: {
    advice:
      'Cette personne attend de réintégrer {{groups}}. Un numéro peut être volé ou réattribué : vérifiez son identité par un autre moyen, en personne ou par le standard, par exemple.',
    waiting_one: '{{people}} attend de revenir avec un nouveau téléphone.',
    waiting_many: '{{people}} attendent de revenir avec un nouveau téléphone.',
    waiting_other: '{{people}} attendent de revenir avec un nouveau téléphone.',
    review: 'Examiner',
  },
};
