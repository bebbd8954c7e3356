export const photoViewer = {
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  consent: 'Consentement du patient consigné',
  showInChat: 'Voir le message',
  sendToChat: 'Envoyer à…',
  delete: 'Supprimer',
  errors: {
    failed: {
      title: 'Cette photo n’a pas été chargée',
      body: 'Elle est arrivée incomplète et n’est donc pas affichée. Vérifiez votre connexion et réessayez.',
    },
    unavailable: {
      title: 'Cette photo n’est plus disponible',
      body: 'Si vous en avez encore besoin, demandez qu’on vous la renvoie.',
    },
  },
  deleteConfirmation: {
    title: 'Supprimer cette photo ?',
    body: 'Le fichier est définitivement retiré du coffre et de la discussion sur ce téléphone. Les autres personnes gardent leur copie.',
    confirmLabel: 'Supprimer la photo',
  },
  deleteUnsentConfirmation: {
    title: 'Supprimer ce message non envoyé ?',
    body: 'Sa légende et toutes ses photos sont retirées et ne seront pas envoyées.',
    confirmLabel: 'Supprimer le message',
  },
  searchChats: 'Rechercher des discussions',
  noChatsTitle: 'Aucune discussion trouvée',
  noChatsBody:
    'Vérifiez le nom, ou lancez d’abord la discussion depuis « Discussions ».',
};
