export const search = {
  searchChats: 'Buscar chats y mensajes',
  searchChat: 'Buscar en este chat',
  chats: 'Chats',
  searching: 'Buscando…',
  failed:
    'La búsqueda se detuvo porque no se pudo leer un mensaje. Pueden faltar resultados antiguos.',
  promptTitle: 'Buscar en este teléfono',
  promptBody:
    'Encuentre mensajes, descripciones, casos y encuestas. Lo que busca no se envía ni se guarda.',
  noMatchTitle: 'Sin resultados',
  noMatchBody: 'Revise la ortografía o pruebe con menos palabras.',
  olderResult: 'Resultado más antiguo',
  newerResult: 'Resultado más reciente',
  showResults: 'Ver todos los resultados',
  messageCount_one: '{{count}} mensaje',
  messageCount_many: '{{count}} de mensajes',
  messageCount_other: '{{count}} mensajes',
  partialMessageCount_one: '{{count}}+ mensajes',
  partialMessageCount_many: '{{count}}+ mensajes',
  partialMessageCount_other: '{{count}}+ mensajes',
  position: '{{position}} de {{total}}',
  partialPosition: '{{position}} de {{total}}+',
};
