export const transfer = {
  title: 'Changer de téléphone',
  rowSubtitle: 'Emportez discussions, cas et photos',
  rowInProgress: 'Une migration est en cours',
  introduction:
    'Tout le contenu de Wardline migre vers votre nouveau téléphone, chiffré de bout en bout.',
  contentTitle: 'Rien n’est oublié',
  contentText:
    'Messages, cas, tâches, coffre, notes, brouillons, contacts et réglages.',
  colleaguesTitle: 'Vos collègues n’ont rien à faire',
  colleaguesText: 'Vos rôles et codes de sécurité restent les mêmes.',
  erasureTitle: 'Ce téléphone est ensuite effacé',
  erasureText:
    'Seulement les données de Wardline, et seulement quand le nouveau téléphone a tout reçu.',
  start: 'Lancer la migration',
  pinTitle: 'Saisissez votre PIN',
  codeTitle: 'Saisissez ce code sur le nouveau téléphone',
  codeDescription:
    'Ouvrez-y Wardline, vérifiez votre numéro et choisissez « Migrer depuis l’ancien ». Le code est valable une heure.',
  codeLabel: 'Code de migration',
  codeWarning:
    'Ne lisez ce code à personne et ne l’envoyez jamais. Ni Wardline ni le service informatique ne vous le demandera.',
  confirmTitle: 'Est-ce votre nouveau téléphone ?',
  confirmDescription:
    'Le code y a été saisi. Ne continuez que si vous l’avez en main : il recevra tout et écrira en votre nom.',
  newPhone: 'Nouveau téléphone',
  confirm: 'Oui, tout migrer',
  reject: 'Non, annuler la migration',
  entryTitle: 'Saisissez le code de migration',
  entryDescription:
    'Sur l’ancien téléphone, ouvrez les réglages de Wardline et choisissez « Changer de téléphone ». Si l’option manque, mettez d’abord Wardline à jour.',
  entryHint: '{{digitCount, number}} sur {{limit, number}} chiffres',
  lengthError:
    'Le code compte {{limit, number}} chiffres. Vous en avez saisi {{digitCount, number}}.',
  entryErrors: {
    no_offer:
      'Votre ancien téléphone n’affiche pas de code pour ce numéro, ou le code a expiré. Lancez-y la migration.',
    wrong_code:
      'Ce n’est pas le code de votre ancien téléphone. Vérifiez chaque groupe de chiffres.',
    outdated_app:
      'Votre ancien téléphone a une version plus récente de Wardline. Mettez Wardline à jour sur le nouveau, puis réessayez.',
    insufficient_space:
      'Il manque {{size}} d’espace libre sur ce téléphone. Libérez-en, puis réessayez.',
    corrupted:
      'Des données ont été endommagées en route. Relancez la migration.',
  },
  startFailureTitle: 'La migration n’a pas pu démarrer',
  waitTitle: 'Confirmez sur l’ancien téléphone',
  waitDescription: 'Il demande si ce téléphone-ci est le vôtre.',
  thisPhone: 'Ce téléphone',
  progressTitle: 'Migration en cours',
  progressDescription:
    'Gardez Wardline ouvert sur les deux téléphones, en Wi-Fi si possible. Pendant la dernière étape, les nouveaux messages attendent.',
  progressLabel: 'Progression de la migration',
  percentage: '{{percentage, number}} %',
  estimating: 'Calcul du temps restant…',
  paused: 'En pause',
  underOneMinute: 'Moins d’une minute restante',
  minutesLeft_one: 'Encore {{count}} minute environ',
  minutesLeft_many: 'Encore {{count}} de minutes environ',
  minutesLeft_other: 'Encore {{count}} minutes environ',
  hoursLeft_one: 'Encore {{count}} heure environ',
  hoursLeft_many: 'Encore {{count}} d’heures environ',
  hoursLeft_other: 'Encore {{count}} heures environ',
  connecting: 'Connexion…',
  waiting: 'En attente de l’ancien téléphone…',
  cancelling: 'Annulation…',
  keepWorking:
    'Vous pouvez revenir utiliser Wardline jusqu’à la dernière étape.',
  retryCauses: {
    network:
      'Pas de connexion. La migration reprendra d’elle-même dès son retour.',
    server:
      'Le serveur n’est pas prêt, et Wardline continue d’essayer. Si votre autre téléphone indique que la migration est terminée, n’annulez pas : contactez {{administrator}}.',
    storage:
      'Ce téléphone n’a plus d’espace. Libérez-en, et la migration reprendra d’elle-même.',
  },
  cancel: 'Annuler la migration',
  cancelConfirmation: {
    title: 'Annuler la migration ?',
    body: 'Votre ancien téléphone garde tout et continue de fonctionner. La copie sur le nouveau est supprimée.',
    confirmLabel: 'Oui, annuler',
    cancelLabel: 'Poursuivre la migration',
  },
  finalStepConfirmation: {
    title: 'Terminer la migration ?',
    body: 'Vos photos et fichiers sont sur le nouveau téléphone. Pour la dernière étape, Wardline cesse de fonctionner sur l’ancien. Si vous choisissez « Plus tard », la migration se terminera au prochain verrouillage de Wardline.',
    confirmLabel: 'Terminer maintenant',
    cancelLabel: 'Plus tard',
  },
  abortTitle: 'Rien n’a été migré',
  abortReasons: {
    cancelled:
      'Vous avez annulé la migration. Tout est encore sur votre ancien téléphone.',
    cancelled_offline:
      'Vous avez annulé la migration hors ligne : annulez-la aussi sur l’autre téléphone. Tout est encore sur votre ancien téléphone.',
    ended:
      'La migration a été annulée sur l’autre téléphone ou a expiré, ou votre numéro a été vérifié de nouveau. Elle n’a rien effacé sur votre ancien téléphone.',
    corrupted:
      'Des données manquaient ou ont été modifiées en route, et ont donc été refusées. Tout est encore sur votre ancien téléphone.',
    outdated_app:
      'Votre ancien téléphone a une version plus récente de Wardline. Mettez Wardline à jour sur le nouveau, puis réessayez.',
    failed:
      'La migration a échoué. Tout est encore sur votre ancien téléphone. Si cela se reproduit, contactez {{administrator}}.',
  },
  retry: 'Réessayer',
  dismiss: 'Pas maintenant',
  completeTitle: 'Tout est sur ce téléphone',
  completeBody:
    'Votre ancien téléphone efface sa copie dès que Wardline y est ouvert et en ligne. Vérifiez-le avant de le céder.',
  completeAction: 'Ouvrir Wardline',
};
