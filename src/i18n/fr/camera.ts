export const camera = {
  title: 'Appareil photo',
  subtitle: 'Jamais dans votre galerie',
  shutter: 'Prendre la photo',
  switchCamera: 'Changer de caméra',
  enableFlash: 'Activer le flash',
  disableFlash: 'Désactiver le flash',
  failed:
    'L’appareil photo n’a pas répondu. Fermez les autres applis qui l’utilisent et réessayez.',
};
