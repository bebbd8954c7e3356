export const droppedActions = {
  titles: {
    edit: 'Votre correction n’a pas été appliquée',
    delete: 'Le message n’a pas été supprimé pour vos collègues',
    cancel_send: 'Votre message avait déjà été envoyé',
    reaction: 'Votre réaction n’a pas été appliquée',
    acknowledge: 'Votre acquittement n’a pas été compté',
    mark_urgent: 'Votre message a été envoyé, mais pas comme urgent',
    withdraw_urgency: 'L’urgence n’a pas été levée',
    pin: 'Le message n’a pas été épinglé',
    unpin: 'Le message n’a pas été désépinglé',
    reopen_case: 'Le cas n’a pas été rouvert',
    set_expiry: 'La suppression automatique n’a pas été modifiée',
    restrict_urgency:
      'La restriction des messages urgents n’a pas été modifiée',
  },
  reasons: {
    message_corrected: 'Le message avait été corrigé. Lisez le nouveau texte.',
    message_deleted: 'Le message avait été supprimé.',
    urgency_withdrawn: 'Le message n’était plus urgent.',
    not_delivered:
      'Non distribué à certaines personnes. Recommencez si c’est toujours d’actualité.',
    not_allowed: 'Dans ce groupe, seuls les admins peuvent le faire.',
    not_member: 'Vous n’étiez plus dans cette discussion.',
    conversation_closed: 'Le groupe avait été fermé.',
    already_sent:
      'Il est parti avant sa suppression et a peut-être été lu. La suppression est envoyée à tout le monde.',
  },
  showMessage: 'Voir le message',
};
