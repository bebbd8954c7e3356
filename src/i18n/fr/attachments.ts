export const attachments = {
  attach: 'Joindre',
  takePhoto: 'Prendre une photo',
  sources: {
    camera: 'Appareil photo',
    vault: 'Coffre',
    gallery: 'Galerie',
  },
};
