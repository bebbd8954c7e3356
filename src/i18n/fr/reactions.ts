export const reactions = {
  react: 'Réagir',
  title: 'Réactions',
  remove: 'Retirer',
  listHint: 'Affiche qui a réagi',
  names: {
    '👍': 'Pouce levé',
    '✅': 'Fait',
    '❤️': 'Cœur',
    '🙏': 'Merci',
    '😮': 'Surprise',
    '❓': 'Question',
  },
  showMore: 'Afficher plus ({{hiddenCount}})',
};
