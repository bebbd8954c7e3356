export const delivery = {
  states: {
    queued: 'En attente',
    sent: 'Envoyé',
    delivered: 'Distribué',
    read: 'Lu',
    failed: 'Échec',
    not_delivered: 'Non distribué',
  },
  failurePrompts: {
    no_response: 'Non envoyé. Touchez pour réessayer',
    not_member: 'Non envoyé : vous n’êtes plus dans cette discussion',
    session_replaced: 'Non envoyé : votre numéro est sur un autre téléphone',
    conversation_closed: 'Non envoyé : cette discussion est fermée',
    payload_too_large: 'Non envoyé : trop volumineux',
    quota_exceeded: 'Non envoyé : stockage des fichiers plein',
    photo_missing: 'Non envoyé : il manque un fichier',
    message_quota_exceeded: 'Non envoyé : stockage des messages plein',
    case_not_sent: 'Non envoyé : son cas a été supprimé',
    announcements_only: 'Non envoyé : seuls les admins peuvent publier',
  },
  failureReasons: {
    announcements_only:
      'Ce groupe est réservé aux annonces. Envoyez votre message dans une autre discussion.',
    no_response:
      'Le serveur n’a pas confirmé ce message après trois essais. Si cela ne peut pas attendre, téléphonez à votre collègue.',
    not_member:
      'Vous n’étiez plus dans cette discussion quand le message est parti.',
    session_replaced:
      'Votre numéro a été inscrit sur un autre téléphone avant le départ de ce message. Envoyez-le depuis cet autre téléphone.',
    conversation_closed: 'Le groupe a été fermé avant le départ du message.',
    payload_too_large: 'Ce message est trop volumineux pour être envoyé.',
    quota_exceeded:
      'Votre stockage de fichiers sur le serveur est plein. Il se libère à mesure que vos collègues reçoivent vos photos et documents.',
    photo_missing:
      'Une photo ou un fichier de ce message n’est plus sur ce téléphone. Supprimez le message et joignez de nouveau le fichier.',
    message_quota_exceeded:
      'Votre stockage de messages sur le serveur est plein. Il se libère trois jours après la distribution de vos messages. Si cela ne peut pas attendre, téléphonez à votre collègue.',
    case_not_sent:
      'Le cas a été supprimé avant l’envoi de cette réponse : personne ne saurait de quel patient il s’agit. Republiez le cas et répondez-y.',
  },
  failedTitles: {
    message: 'Message non envoyé',
    edit: 'Correction non envoyée',
    delete: 'Suppression non envoyée',
  },
  failedChangePrefixes: {
    edit: 'Correction non envoyée :',
    delete: 'Suppression non envoyée :',
  },
  waitsForCase: 'Attend l’envoi du cas',
  waitsForFailedCase:
    'Attend le cas, dont l’envoi a échoué. Relancez l’envoi du cas dans la discussion.',
  waitsForQuote: 'Attend l’envoi du message cité',
  notDeliveredTitle: 'Message non distribué',
  notDeliveredReason:
    'Ce message ne peut plus arriver, par exemple à cause d’un changement de téléphone. Renvoyez-le comme nouveau message.',
  sendAgain: 'Renvoyer',
  deleteMessage: 'Supprimer le message',
  discardChange: 'Abandonner la modification',
  resendPrompt: '{{description}}. Touchez pour renvoyer',
  readBy: 'Lu par {{readCount}} sur {{recipientCount}}',
  deliveredTo: 'Distribué à {{deliveredCount}} sur {{recipientCount}}',
  notDeliveredTo:
    'Non distribué à {{notDeliveredCount}} sur {{recipientCount}}',
  unsentChanges: {
    edit: {
      direct: '{{name, isolate}} a encore l’ancien texte',
      group: 'Le groupe a encore l’ancien texte',
    },
    delete: {
      direct: '{{name, isolate}} a encore ce message',
      group: 'Le groupe a encore ce message',
    },
  },
};
