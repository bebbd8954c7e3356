export const photoViewer = {
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  consent: 'Patienteneinwilligung vermerkt',
  showInChat: 'Im Chat zeigen',
  sendToChat: 'An Chat senden',
  delete: 'Löschen',
  errors: {
    failed: {
      title: 'Dieses Foto wurde nicht geladen',
      body: 'Es kam unvollständig an und wird daher gar nicht angezeigt. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    },
    unavailable: {
      title: 'Dieses Foto ist nicht mehr verfügbar',
      body: 'Wenn Sie es noch brauchen, lassen Sie es sich erneut senden.',
    },
  },
  deleteConfirmation: {
    title: 'Dieses Foto löschen?',
    body: 'Die Datei wird auf diesem Telefon unwiderruflich aus Tresor und Chat entfernt. Wer sie sonst hat, behält die eigene Kopie.',
    confirmLabel: 'Foto löschen',
  },
  deleteUnsentConfirmation: {
    title: 'Diese nicht gesendete Nachricht löschen?',
    body: 'Die Beschriftung und alle Fotos werden entfernt und nicht gesendet.',
    confirmLabel: 'Nachricht löschen',
  },
  searchChats: 'Chats suchen',
  noChatsTitle: 'Keine Chats gefunden',
  noChatsBody:
    'Prüfen Sie den Namen, oder beginnen Sie den Chat zuerst unter „Chats“.',
};
