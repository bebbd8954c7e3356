export const message = {
  unsupportedAction:
    'Mettez Wardline à jour pour voir une modification ou une réponse à ce message',
  menu: 'Actions du message',
  reply: 'Répondre',
  copy: 'Copier',
  copied: 'Copié',
  originalUnavailable: 'Message d’origine indisponible',
  editedSince: 'Corrigé depuis',
  showOriginalHint: 'Affiche le message d’origine',
  saveFailed:
    'L’enregistrement a échoué. Libérez de l’espace sur ce téléphone et réessayez.',
  quoteLabel: 'Citation, {{author}} : {{snippet}}',
  label: '{{sender}} : {{text}}, {{time}}',
  placeholders: {
    unsupported: 'Mettez Wardline à jour pour voir ce message',
    undecryptable: 'Ce message n’a pas pu être déchiffré',
    expired: 'Message supprimé automatiquement',
    deleted: 'Message supprimé',
  },
  deletion: {
    delete: 'Supprimer',
    title: 'Supprimer ce message ?',
    scopes: {
      device: {
        title: 'Supprimer pour moi',
        subtitle: 'Le retire de ce téléphone uniquement',
      },
      everyone: {
        title: 'Supprimer pour tout le monde',
        subtitle: 'Il a peut-être déjà été lu',
      },
    },
    irreversible: 'Son texte et ses photos ne pourront pas être restaurés.',
  },
  links: {
    openFailed: 'Ce téléphone ne peut pas ouvrir ce lien.',
    openAction: 'Ouvrir {{link}}',
  },
};
