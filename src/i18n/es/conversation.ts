export const conversation = {
  encrypted: 'Cifrado de extremo a extremo',
  encryptionNote:
    'Los mensajes están cifrados de extremo a extremo. Solo las personas de este chat pueden leerlos.',
  notesSubtitle: 'Solo en este teléfono',
  notesEncryptionNote:
    'Las notas se guardan cifradas y nunca salen de este teléfono.',
  openDetailsHint: 'Abre los detalles',
  memberCount_one: '{{count}} miembro',
  memberCount_many: '{{count}} de miembros',
  memberCount_other: '{{count}} miembros',
  scrollToLatest: 'Ir al último mensaje',
  scrollToLatestUnread_one: 'Ir al último mensaje, {{count}} mensaje sin leer',
  scrollToLatestUnread_many:
    'Ir al último mensaje, {{count}} de mensajes sin leer',
  scrollToLatestUnread_other:
    'Ir al último mensaje, {{count}} mensajes sin leer',
  unreadBar: {
    label: 'Aún sin leer',
    skip: 'Omitir',
    corrections_one: '{{count}} corrección',
    corrections_many: '{{count}} de correcciones',
    corrections_other: '{{count}} correcciones',
    mentions_one: '{{count}} mención',
    mentions_many: '{{count}} de menciones',
    mentions_other: '{{count}} menciones',
    countAbove_one: '{{count}} sin leer arriba',
    countAbove_many: '{{count}} sin leer arriba',
    countAbove_other: '{{count}} sin leer arriba',
  },
};
