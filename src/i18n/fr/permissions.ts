export const permissions = {
  camera: {
    title: 'Accès à l’appareil photo désactivé',
    body: 'Autorisez l’appareil photo dans les réglages pour photographier vos cas. Les photos vont directement dans votre coffre chiffré, jamais dans votre galerie. Vous pouvez envoyer des messages sans cet accès.',
  },
  gallery: {
    title: 'Accès aux photos désactivé',
    body: 'Autorisez l’accès aux photos dans les réglages pour choisir dans votre galerie. Wardline ne voit que celles que vous choisissez. Vous pouvez envoyer des messages sans cet accès.',
  },
  openSettings: 'Ouvrir les réglages',
  notNow: 'Pas maintenant',
};
