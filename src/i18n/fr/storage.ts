export const storage = {
  title: 'Stockage',
  totalLabel: 'Occupé par les fichiers sur ce téléphone',
  kinds: {
    photo: 'Photos',
    document: 'Documents',
    voice: 'Messages vocaux',
  },
  footnote:
    'Les tailles sont approximatives. Pour libérer de l’espace, choisissez une discussion et supprimez ses fichiers. Les messages vocaux se suppriment dans la discussion même.',
  byChat: 'Par discussion',
};
