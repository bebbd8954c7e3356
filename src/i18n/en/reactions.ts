export const reactions = {
  react: 'React',
  title: 'Reactions',
  remove: 'Remove',
  listHint: 'Shows who reacted',
  names: {
    '👍': 'Thumbs up',
    '✅': 'Done',
    '❤️': 'Heart',
    '🙏': 'Thanks',
    '😮': 'Surprised',
    '❓': 'Question',
  },
  showMore: 'Show more ({{hiddenCount}})',
} as const;
