export const conversation = {
  encrypted: 'Ende-zu-Ende-verschlüsselt',
  encryptionNote:
    'Nachrichten sind Ende-zu-Ende-verschlüsselt. Nur die Personen in diesem Chat können sie lesen.',
  notesSubtitle: 'Nur auf diesem Telefon',
  notesEncryptionNote:
    'Notizen werden verschlüsselt gespeichert und verlassen dieses Telefon nie.',
  openDetailsHint: 'Öffnet die Details',
  memberCount_one: '{{count}} Mitglied',
  memberCount_other: '{{count}} Mitglieder',
  scrollToLatest: 'Zur neuesten Nachricht',
  scrollToLatestUnread_one:
    'Zur neuesten Nachricht, {{count}} ungelesene Nachricht',
  scrollToLatestUnread_other:
    'Zur neuesten Nachricht, {{count}} ungelesene Nachrichten',
  unreadBar: {
    label: 'Noch nicht gelesen',
    skip: 'Überspringen',
    corrections_one: '{{count}} Korrektur',
    corrections_other: '{{count}} Korrekturen',
    mentions_one: '{{count}} Erwähnung',
    mentions_other: '{{count}} Erwähnungen',
    countAbove_one: '{{count}} ungelesen oben',
    countAbove_other: '{{count}} ungelesen oben',
  },
};
