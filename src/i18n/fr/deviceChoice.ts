export const deviceChoice = {
  title: 'Ce numéro est sur un autre téléphone',
  description:
    'Wardline fonctionne sur un seul téléphone à la fois. Si vous avez l’ancien, migrez ici vos messages, cas, tâches et coffre. Vos collègues n’auront rien à faire.',
  transferAction: 'Migrer depuis l’ancien',
  replacementAction: 'Commencer sans lui',
  skipConfirmation: {
    title: 'Repartir de zéro ?',
    body: 'Faites-le si l’autre téléphone est perdu ou cassé, ou si ce numéro est nouveau pour vous. Vous n’aurez aucun historique, et chaque collègue devra confirmer ce téléphone. L’autre passera en lecture seule dès que vous aurez choisi un PIN.',
    confirmLabel: 'Repartir de zéro',
    cancelLabel: 'Revenir',
  },
};
