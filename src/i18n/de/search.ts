export const search = {
  searchChats: 'Chats und Nachrichten suchen',
  searchChat: 'Im Chat suchen',
  chats: 'Chats',
  searching: 'Suche läuft…',
  failed:
    'Die Suche wurde abgebrochen, weil eine Nachricht nicht lesbar war. Ältere Treffer können fehlen.',
  promptTitle: 'Auf diesem Telefon suchen',
  promptBody:
    'Finden Sie Nachrichten, Beschriftungen, Fälle und Umfragen. Ihre Suche wird weder gesendet noch gespeichert.',
  noMatchTitle: 'Nichts gefunden',
  noMatchBody:
    'Prüfen Sie die Schreibweise, oder versuchen Sie weniger Wörter.',
  olderResult: 'Älterer Treffer',
  newerResult: 'Neuerer Treffer',
  showResults: 'Alle Treffer anzeigen',
  messageCount_one: '{{count}} Nachricht',
  messageCount_other: '{{count}} Nachrichten',
  partialMessageCount_one: '{{count}}+ Nachrichten',
  partialMessageCount_other: '{{count}}+ Nachrichten',
  position: '{{position}} von {{total}}',
  partialPosition: '{{position}} von {{total}}+',
};
