export const chats = {
  heading: 'Discussions Wardline',
  setAvailability: 'Définir votre disponibilité',
  ownAvailability: 'Votre disponibilité : {{text}}',
  newChat: 'Nouvelle discussion',
  startChat: 'Lancer une discussion',
  emptyTitle: 'Aucune discussion',
  emptyBody:
    'Ajoutez des collègues pour parler de vos patients dans une discussion chiffrée de bout en bout.',
  emptyBodyWithColleagues:
    'Écrivez à vos collègues. Chaque discussion est chiffrée de bout en bout.',
  draft: 'Brouillon :',
  notSent: 'Non envoyé :',
  notDelivered: 'Non distribué :',
  earlierNotSent: 'Non envoyé : un message antérieur',
  noMessages: 'Aucun message',
  updateRequired: 'Mettez Wardline à jour pour recevoir les messages',
  chainFault: 'Vérification impossible',
  muted: 'En sourdine',
  searchColleagues: 'Rechercher des collègues',
  previewWithSender: '{{sender, isolate}} : {{preview}}',
  rightToLeftPreviewWithSender: '{{sender}} : {{preview}}',
  unreadCount_one: '{{count}} message non lu',
  unreadCount_many: '{{count}} de messages non lus',
  unreadCount_other: '{{count}} messages non lus',
  connectionStatus: {
    storage_full:
      'Impossible d’enregistrer les nouveaux messages, dont certains sont peut-être urgents. Libérez de l’espace sur ce téléphone pour les voir.',
    apply_failed:
      'Impossible d’ouvrir les nouveaux messages, dont certains sont peut-être urgents. Relancez Wardline, et prévenez le service informatique si cela persiste.',
    offline: 'Vous êtes hors ligne. Les messages seront envoyés plus tard.',
    connecting: 'Connexion…',
    unauthenticated:
      'Le serveur ne reconnaît pas ce téléphone : aucun message ne peut être envoyé ni reçu. Contactez {{administrator}}.',
    account_suspended:
      'Votre compte est suspendu : aucun message ne peut être envoyé ni reçu. Contactez {{administrator}}.',
    unsupported_version:
      'Mettez Wardline à jour pour envoyer et recevoir des messages.',
  },
};
