export const message = {
  unsupportedAction:
    'Update Wardline to see a change or response to this message',
  menu: 'Message actions',
  reply: 'Reply',
  copy: 'Copy',
  copied: 'Copied',
  originalUnavailable: 'Original message unavailable',
  editedSince: 'Edited since',
  showOriginalHint: 'Shows the original message',
  saveFailed:
    'This couldn’t be saved. Free up storage on this phone and try again.',
  quoteLabel: 'Quote from {{author}}: {{snippet}}',
  label: '{{sender}}: {{text}}, {{time}}',
  placeholders: {
    unsupported: 'Update Wardline to see this message',
    undecryptable: 'This message couldn’t be decrypted',
    expired: 'Message deleted automatically',
    deleted: 'Message deleted',
  },
  deletion: {
    delete: 'Delete',
    title: 'Delete this message?',
    scopes: {
      device: {
        title: 'Delete for me',
        subtitle: 'Removes it from this phone only',
      },
      everyone: {
        title: 'Delete for everyone',
        subtitle: 'It may already have been read',
      },
    },
    irreversible: 'Its text and photos can’t be restored.',
  },
  links: {
    openFailed: 'This phone can’t open that link.',
    openAction: 'Open {{link}}',
  },
} as const;
