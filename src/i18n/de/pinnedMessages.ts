export const pinnedMessages = {
  pin: 'Anheften',
  unpin: 'Lösen',
  limitReached:
    'Ein Chat fasst {{limit}} angeheftete Nachrichten. Lösen Sie zuerst eine.',
  title: 'Angeheftet',
  titleWithPosition: 'Angeheftet, {{position}} von {{total}}',
  sharedBy: 'Geteilt von {{name}}',
  unavailable: 'Eine Nachricht, die nicht auf diesem Telefon ist',
  unpinConfirmation: {
    title: 'Für alle loslösen?',
    body: 'Diese Nachricht ist nicht auf diesem Telefon, bei den anderen aber vielleicht noch angeheftet.',
    confirmLabel: 'Lösen',
  },
};
