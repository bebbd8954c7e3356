export const chatList = {
  filterLabel: 'Filtrer les discussions',
  filters: {
    all: 'Tout',
    unread: 'Non lues',
    groups: 'Groupes',
    cases: 'Cas',
  },
  searchCases: 'Rechercher des cas',
  actions: 'Actions de la discussion',
  pin: 'Épingler',
  unpin: 'Désépingler',
  archive: 'Archiver',
  unarchive: 'Désarchiver',
  markUnread: 'Marquer comme non lue',
  markRead: 'Marquer comme lue',
  pinned: 'Épinglée',
  markedUnread: 'Marquée comme non lue',
  archived: 'Archives',
  archiveExplanation:
    'Une discussion sort des archives à l’arrivée d’un message. En sourdine, elle n’en sort que pour un message urgent ou une mention.',
  emptyArchiveTitle: 'Aucune discussion archivée',
  emptyArchiveBody:
    'Pour archiver une discussion, appuyez longuement dessus ou ouvrez ses infos.',
  emptyStates: {
    all: {
      title: 'Toutes vos discussions sont archivées',
      body: 'Ouvrez les archives ou lancez une nouvelle discussion.',
    },
    unread: {
      title: 'Aucun message non lu',
      body: 'Les discussions avec de nouveaux messages s’affichent ici.',
    },
    groups: {
      title: 'Aucun groupe pour l’instant',
      body: 'Créez celui de votre équipe avec « Nouveau groupe ».',
    },
  },
  chatCount_one: '{{count}} discussion',
  chatCount_many: '{{count}} de discussions',
  chatCount_other: '{{count}} discussions',
  archiveUnreadCount_one: '{{count}} non lue',
  archiveUnreadCount_many: '{{count}} non lues',
  archiveUnreadCount_other: '{{count}} non lues',
  mentionCount_one: '{{count}} mention',
  mentionCount_many: '{{count}} de mentions',
  mentionCount_other: '{{count}} mentions',
  deletion: {
    delete: 'Supprimer la discussion',
    confirmation: {
      title: 'Supprimer cette discussion ?',
      body: 'Ses messages, cas et photos sont définitivement effacés de ce téléphone. Les autres membres gardent leur copie.',
      confirmLabel: 'Supprimer la discussion',
    },
    success: 'Discussion supprimée',
    rejections: {
      unread:
        'Cette discussion contient des messages non lus. Lisez-les avant de la supprimer.',
      unacknowledged:
        'Cette discussion contient un message urgent. Acquittez-le d’abord.',
      open_tasks:
        'Cette discussion contient des tâches à faire. Terminez-les ou annulez-les d’abord.',
      unsent:
        'Cette discussion contient des messages non envoyés. Envoyez-les ou supprimez-les d’abord.',
    },
  },
};
