export const attachments = {
  attach: 'Adjuntar',
  takePhoto: 'Hacer una foto',
  sources: {
    camera: 'Cámara',
    vault: 'Bóveda',
    gallery: 'Galería',
  },
};
