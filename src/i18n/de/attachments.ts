export const attachments = {
  attach: 'Anhängen',
  takePhoto: 'Foto aufnehmen',
  sources: {
    camera: 'Kamera',
    vault: 'Tresor',
    gallery: 'Galerie',
  },
};
