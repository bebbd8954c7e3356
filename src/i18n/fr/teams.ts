export const teams = {
  teamSwitch: 'Ce groupe est une équipe',
  teamHint: 'Les membres peuvent accepter qu’on leur écrive sans demande.',
  choiceSwitch: 'Autoriser l’équipe à m’écrire',
  choiceHint:
    'Ces personnes deviennent aussitôt vos contacts et voient votre numéro.',
  prompt:
    'Ce groupe est une équipe. Ses membres peuvent vous écrire si vous l’autorisez.',
  promptAction: 'Choisir',
  choiceConfirmation: {
    title: 'Autoriser l’équipe à vous écrire ?',
    body: 'Ces personnes deviennent aussitôt vos contacts et voient votre numéro. Vous pouvez changer cela dans les infos de la discussion.',
    confirmLabel: 'Autoriser',
    cancelLabel: 'Me demander à chaque fois',
  },
  unavailable: 'Connectez-vous à Internet pour voir ce réglage.',
  messageNote:
    'Écrire vous met aussitôt en contact. Vous verrez mutuellement vos numéros.',
};
