export const reactions = {
  react: 'Reagieren',
  title: 'Reaktionen',
  remove: 'Entfernen',
  listHint: 'Zeigt, wer reagiert hat',
  names: {
    '👍': 'Daumen hoch',
    '✅': 'Erledigt',
    '❤️': 'Herz',
    '🙏': 'Danke',
    '😮': 'Überrascht',
    '❓': 'Frage',
  },
  showMore: 'Mehr anzeigen ({{hiddenCount}})',
};
