export const composer = {
  field: 'Message',
  send: 'Envoyer',
  cancelReply: 'Annuler la réponse',
  replyingToSelf: 'Réponse à votre message',
  draftNotSaved:
    'Ce brouillon n’a pas pu être enregistré. Libérez de l’espace sur ce téléphone avant de quitter la discussion.',
  sendFailed: 'Non envoyé. Libérez de l’espace sur ce téléphone et réessayez.',
  replyingTo: 'Réponse à {{name}}',
  tooLong_one:
    '{{count}} caractère de trop. Un message en contient {{limit, number}} au plus.',
  tooLong_many:
    '{{count}} de caractères de trop. Un message en contient {{limit, number}} au plus.',
  tooLong_other:
    '{{count}} caractères de trop. Un message en contient {{limit, number}} au plus.',
  recipientUnavailable:
    '{{name, isolate}} ne peut pas recevoir de messages pour le moment. Vos envois attendront sur ce téléphone.',
  removalPending:
    'La restauration du serveur a remis {{people}} dans ce groupe. Vos envois attendront sur ce téléphone qu’un admin ait refait le retrait.',
  conversationEnded: 'Cette discussion est terminée',
  peerDeleted: 'Cette personne a quitté Wardline',
  readOnlyReasons: {
    not_member: 'Vous n’êtes plus dans cette discussion',
    conversation_closed: 'Ce groupe est fermé',
    announcements_only: 'Seuls les admins peuvent publier ici',
    peer_blocked:
      'Vous avez bloqué cette personne. Touchez son nom pour la débloquer.',
    session_replaced:
      'Votre compte est désormais sur un autre téléphone. Ici, vous ne pouvez que lire.',
    invalid_chain:
      'Envoi désactivé : une modification de cette discussion n’a pas pu être vérifiée. Lancez une nouvelle discussion ou contactez {{administrator}}.',
    conflicting_chain:
      'Envoi désactivé : ce téléphone et le serveur divergent sur les membres de cette discussion. Lancez une nouvelle discussion ou contactez {{administrator}}.',
    unsupported_event:
      'Mettez Wardline à jour pour envoyer et recevoir de nouveaux messages dans cette discussion.',
    untrusted_inviter:
      'Envoi désactivé : la personne à l’origine de votre ajout n’est pas un contact confirmé.',
  },
  mentions: {
    suggestions: 'Personnes à mentionner',
  },
};
