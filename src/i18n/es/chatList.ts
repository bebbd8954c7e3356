export const chatList = {
  filterLabel: 'Filtrar chats',
  filters: {
    all: 'Todos',
    unread: 'Sin leer',
    groups: 'Grupos',
    cases: 'Casos',
  },
  searchCases: 'Buscar casos',
  actions: 'Acciones del chat',
  pin: 'Fijar chat',
  unpin: 'Desfijar chat',
  archive: 'Archivar chat',
  unarchive: 'Desarchivar',
  markUnread: 'Marcar como no leído',
  markRead: 'Marcar como leído',
  pinned: 'Fijado',
  markedUnread: 'Marcado como no leído',
  archived: 'Archivados',
  archiveExplanation:
    'Un chat sale del archivo cuando llega un mensaje. Si está silenciado, solo sale por un mensaje urgente o una mención.',
  emptyArchiveTitle: 'No hay chats archivados',
  emptyArchiveBody:
    'Para archivar un chat, manténgalo pulsado o abra su información.',
  emptyStates: {
    all: {
      title: 'Todos sus chats están archivados',
      body: 'Abra el archivo o inicie un chat nuevo.',
    },
    unread: {
      title: 'Nada sin leer',
      body: 'Los chats con mensajes nuevos aparecen aquí.',
    },
    groups: {
      title: 'Aún no hay grupos',
      body: 'Cree uno para su equipo con «Nuevo grupo».',
    },
  },
  chatCount_one: '{{count}} chat',
  chatCount_many: '{{count}} de chats',
  chatCount_other: '{{count}} chats',
  archiveUnreadCount_one: '{{count}} sin leer',
  archiveUnreadCount_many: '{{count}} sin leer',
  archiveUnreadCount_other: '{{count}} sin leer',
  mentionCount_one: '{{count}} mención',
  mentionCount_many: '{{count}} de menciones',
  mentionCount_other: '{{count}} menciones',
  deletion: {
    delete: 'Eliminar chat',
    confirmation: {
      title: '¿Eliminar este chat?',
      body: 'Los mensajes, casos y fotos del chat se borran de este teléfono y no se podrán recuperar. Las demás personas del chat conservan su copia.',
      confirmLabel: 'Eliminar chat',
    },
    success: 'Chat eliminado',
    rejections: {
      unread: 'Este chat tiene mensajes sin leer. Léalos antes de eliminarlo.',
      unacknowledged:
        'Este chat tiene un mensaje urgente. Acuse recibo primero.',
      open_tasks:
        'Este chat tiene tareas pendientes. Termínelas o anúlelas primero.',
      unsent:
        'Este chat tiene mensajes sin enviar. Envíelos o elimínelos primero.',
    },
  },
};
