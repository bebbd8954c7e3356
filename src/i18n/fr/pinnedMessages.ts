export const pinnedMessages = {
  pin: 'Épingler',
  unpin: 'Désépingler',
  limitReached:
    'Une discussion est limitée à {{limit}} messages épinglés. Désépinglez-en un d’abord.',
  title: 'Épinglé',
  titleWithPosition: 'Épinglé, {{position}} sur {{total}}',
  sharedBy: 'Partagé par {{name}}',
  unavailable: 'Un message absent de ce téléphone',
  unpinConfirmation: {
    title: 'Désépingler pour tout le monde ?',
    body: 'Ce message n’est pas sur ce téléphone, mais vos collègues le voient peut-être encore épinglé.',
    confirmLabel: 'Désépingler',
  },
};
