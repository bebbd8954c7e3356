export const conversation = {
  encrypted: 'Chiffré de bout en bout',
  encryptionNote:
    'Les messages sont chiffrés de bout en bout. Seules les personnes de cette discussion peuvent les lire.',
  notesSubtitle: 'Seulement sur ce téléphone',
  notesEncryptionNote:
    'Les notes sont stockées chiffrées et ne quittent jamais ce téléphone.',
  openDetailsHint: 'Ouvre les détails',
  memberCount_one: '{{count}} membre',
  memberCount_many: '{{count}} de membres',
  memberCount_other: '{{count}} membres',
  scrollToLatest: 'Aller au dernier message',
  scrollToLatestUnread_one:
    'Aller au dernier message, {{count}} message non lu',
  scrollToLatestUnread_many:
    'Aller au dernier message, {{count}} de messages non lus',
  scrollToLatestUnread_other:
    'Aller au dernier message, {{count}} messages non lus',
  unreadBar: {
    label: 'Pas encore lu',
    skip: 'Passer',
    corrections_one: '{{count}} correction',
    corrections_many: '{{count}} de corrections',
    corrections_other: '{{count}} corrections',
    mentions_one: '{{count}} mention',
    mentions_many: '{{count}} de mentions',
    mentions_other: '{{count}} mentions',
    countAbove_one: '{{count}} non lu plus haut',
    countAbove_many: '{{count}} non lus plus haut',
    countAbove_other: '{{count}} non lus plus haut',
  },
};
