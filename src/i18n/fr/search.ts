export const search = {
  searchChats: 'Discussions et messages',
  searchChat: 'Rechercher dans la discussion',
  chats: 'Discussions',
  searching: 'Recherche…',
  failed:
    'La recherche s’est arrêtée sur un message illisible. Des résultats plus anciens peuvent manquer.',
  promptTitle: 'Rechercher sur ce téléphone',
  promptBody:
    'Trouvez messages, légendes, cas et sondages. Vos recherches ne sont ni envoyées ni enregistrées.',
  noMatchTitle: 'Aucun résultat',
  noMatchBody: 'Vérifiez l’orthographe, ou essayez moins de mots.',
  olderResult: 'Résultat plus ancien',
  newerResult: 'Résultat plus récent',
  showResults: 'Voir tous les résultats',
  messageCount_one: '{{count}} message',
  messageCount_many: '{{count}} de messages',
  messageCount_other: '{{count}} messages',
  partialMessageCount_one: '{{count}}+ messages',
  partialMessageCount_many: '{{count}}+ messages',
  partialMessageCount_other: '{{count}}+ messages',
  position: '{{position}} sur {{total}}',
  partialPosition: '{{position}} sur {{total}}+',
};
