export const message = {
  unsupportedAction:
    'Aktualisieren Sie Wardline, um eine Änderung oder Rückmeldung zu dieser Nachricht zu sehen',
  menu: 'Aktionen zur Nachricht',
  reply: 'Antworten',
  copy: 'Kopieren',
  copied: 'Kopiert',
  originalUnavailable: 'Originalnachricht nicht verfügbar',
  editedSince: 'Inzwischen korrigiert',
  showOriginalHint: 'Zeigt die Originalnachricht',
  saveFailed:
    'Das konnte nicht gespeichert werden. Geben Sie auf diesem Telefon Speicher frei und versuchen Sie es erneut.',
  quoteLabel: 'Zitat, {{author}}: {{snippet}}',
  label: '{{sender}}: {{text}}, {{time}}',
  placeholders: {
    unsupported: 'Aktualisieren Sie Wardline, um diese Nachricht zu sehen',
    undecryptable: 'Diese Nachricht konnte nicht entschlüsselt werden',
    expired: 'Nachricht automatisch gelöscht',
    deleted: 'Nachricht gelöscht',
  },
  deletion: {
    delete: 'Löschen',
    title: 'Diese Nachricht löschen?',
    scopes: {
      device: {
        title: 'Für mich löschen',
        subtitle: 'Entfernt sie nur von diesem Telefon',
      },
      everyone: {
        title: 'Für alle löschen',
        subtitle: 'Sie wurde vielleicht schon gelesen',
      },
    },
    irreversible: 'Text und Fotos lassen sich nicht wiederherstellen.',
  },
  links: {
    openFailed: 'Dieses Telefon kann den Link nicht öffnen.',
    openAction: '{{link, isolate}} öffnen',
  },
};
