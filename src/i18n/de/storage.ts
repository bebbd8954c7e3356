export const storage = {
  title: 'Speicher',
  totalLabel: 'Von Dateien auf diesem Telefon belegt',
  kinds: {
    photo: 'Fotos',
    document: 'Dokumente',
    voice: 'Sprachnachrichten',
  },
  footnote:
    'Die Größen sind ungefähr. Um Platz zu schaffen, wählen Sie einen Chat und löschen Sie seine Dateien. Sprachnachrichten löschen Sie im Chat selbst.',
  byChat: 'Nach Chat',
};
