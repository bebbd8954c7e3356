export const groupSettings = {
  description: 'Description',
  addDescription: 'Ajouter une description',
  editDescription: 'Modifier la description',
  descriptionPlaceholder: 'L’objet du groupe et ses règles',
  descriptionHint:
    'Seuls les membres la voient, y compris ceux qui arriveront plus tard. Elle est chiffrée comme vos messages.',
  discardConfirmation: {
    title: 'Abandonner vos modifications ?',
    body: 'Le groupe garde sa description actuelle.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  descriptionDropped: 'La description n’a pas été modifiée',
  announcementsSwitch: 'Annonces uniquement',
  announcementsHint:
    'Seuls les admins peuvent publier ou répondre aux cas. Les membres peuvent toujours réagir, voter, acquitter, et terminer ou transmettre des tâches.',
  announcementsDropped: '« Annonces uniquement » n’a pas été modifié',
  notices: {
    description_changed: {
      byYou: 'Vous avez modifié la description',
      byOther: '{{actor, isolate}} a modifié la description',
    },
    posting_restricted: {
      byYou:
        'Vous avez activé « Annonces uniquement ». Seuls les admins peuvent publier',
      byOther:
        '{{actor, isolate}} a activé « Annonces uniquement ». Seuls les admins peuvent publier',
    },
    posting_allowed: {
      byYou: 'Vous avez autorisé tout le monde à publier',
      byOther: '{{actor, isolate}} a autorisé tout le monde à publier',
    },
    post_rejected: {
      byYou:
        'Votre message n’est pas affiché, car seuls les admins peuvent publier',
      byOther:
        'Un message de {{actor, isolate}} n’est pas affiché, car seuls les admins peuvent publier',
    },
  },
};
