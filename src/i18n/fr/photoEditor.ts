export const photoEditor = {
  title: 'Modifier',
  canvas: 'Photo en cours de modification',
  toolsLabel: 'Outil',
  tools: {
    cover: 'Masquer',
    pixelate: 'Pixeliser',
    crop: 'Rogner',
    arrow: 'Flèche',
    freehand: 'Dessiner',
  },
  hints: {
    cover: 'Faites glisser pour noircir un nom, un visage ou un numéro.',
    pixelate:
      'Faites glisser pour pixeliser. Pour noms et visages, Masquer est plus sûr.',
    crop: 'Encadrez la partie à garder.',
  },
  zoomedHint: 'Déplacez la photo avec deux doigts.',
  colorsLabel: 'Couleur',
  colors: {
    yellow: 'Jaune',
    red: 'Rouge',
    blue: 'Bleu',
    green: 'Vert',
    white: 'Blanc',
  },
  rotate: 'Pivoter',
  undo: 'Défaire',
  useButtons: 'Boutons',
  adjustmentLabel: 'Effet des flèches',
  adjustments: {
    move: 'Position',
    resize: 'Taille',
  },
  directions: {
    left: 'Gauche',
    up: 'Haut',
    down: 'Bas',
    right: 'Droite',
  },
  apply: 'Appliquer',
  editFailed: 'Cette modification a échoué. Réessayez.',
  discardConfirmation: {
    title: 'Abandonner vos retouches ?',
    body: 'Ce que vous venez de masquer sera de nouveau visible.',
    confirmLabel: 'Abandonner',
    cancelLabel: 'Continuer à modifier',
  },
  selection:
    'De {{startX}} % depuis la gauche, {{startY}} % depuis le haut à {{endX}} % depuis la gauche, {{endY}} % depuis le haut',
};
