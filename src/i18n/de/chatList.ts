export const chatList = {
  filterLabel: 'Chats filtern',
  filters: {
    all: 'Alle',
    unread: 'Ungelesen',
    groups: 'Gruppen',
    cases: 'Fälle',
  },
  searchCases: 'Fälle suchen',
  actions: 'Aktionen zum Chat',
  pin: 'Chat anheften',
  unpin: 'Loslösen',
  archive: 'Chat archivieren',
  unarchive: 'Aus dem Archiv holen',
  markUnread: 'Als ungelesen markieren',
  markRead: 'Als gelesen markieren',
  pinned: 'Angeheftet',
  markedUnread: 'Als ungelesen markiert',
  archived: 'Archiv',
  archiveExplanation:
    'Ein Chat verlässt das Archiv, wenn eine Nachricht eingeht, ein stummgeschalteter nur bei einer dringenden Nachricht oder Erwähnung.',
  emptyArchiveTitle: 'Keine archivierten Chats',
  emptyArchiveBody:
    'Halten Sie einen Chat gedrückt oder öffnen Sie die Chat-Info, um ihn zu archivieren.',
  emptyStates: {
    all: {
      title: 'Alle Chats sind archiviert',
      body: 'Öffnen Sie das Archiv, oder beginnen Sie einen neuen Chat.',
    },
    unread: {
      title: 'Nichts Ungelesenes',
      body: 'Chats mit neuen Nachrichten erscheinen hier.',
    },
    groups: {
      title: 'Noch keine Gruppen',
      body: 'Erstellen Sie mit „Neue Gruppe“ eine für Ihr Team.',
    },
  },
  chatCount_one: '{{count}} Chat',
  chatCount_other: '{{count}} Chats',
  archiveUnreadCount_one: '{{count}} ungelesen',
  archiveUnreadCount_other: '{{count}} ungelesen',
  mentionCount_one: '{{count}} Erwähnung',
  mentionCount_other: '{{count}} Erwähnungen',
  deletion: {
    delete: 'Chat löschen',
    confirmation: {
      title: 'Diesen Chat löschen?',
      body: 'Seine Nachrichten, Fälle und Fotos werden unwiderruflich von diesem Telefon gelöscht. Alle anderen im Chat behalten ihre Kopie.',
      confirmLabel: 'Chat löschen',
    },
    success: 'Chat gelöscht',
    rejections: {
      unread:
        'Dieser Chat hat ungelesene Nachrichten. Lesen Sie sie vor dem Löschen.',
      unacknowledged:
        'Dieser Chat hat eine dringende Nachricht. Quittieren Sie sie zuerst.',
      open_tasks:
        'Dieser Chat hat offene Aufgaben. Erledigen oder stornieren Sie sie zuerst.',
      unsent:
        'Dieser Chat enthält ungesendete Nachrichten. Senden oder löschen Sie sie zuerst.',
    },
  },
};
