export const attachments = {
  attach: 'Attach',
  takePhoto: 'Take a photo',
  sources: { camera: 'Camera', vault: 'Vault', gallery: 'Gallery' },
} as const;
