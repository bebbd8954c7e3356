export const photoEditor = {
  title: 'Editar foto',
  canvas: 'Foto en edición',
  toolsLabel: 'Herramienta',
  tools: {
    cover: 'Tapar',
    pixelate: 'Pixelar',
    crop: 'Recortar',
    arrow: 'Flecha',
    freehand: 'Dibujar',
  },
  hints: {
    cover: 'Arrastre para tapar un nombre, una cara o un número.',
    pixelate:
      'Arrastre para pixelar. Para nombres y caras, Tapar es más seguro.',
    crop: 'Encuadre lo que quiera conservar.',
  },
  zoomedHint: 'Mueva la foto con dos dedos.',
  colorsLabel: 'Color',
  colors: {
    yellow: 'Amarillo',
    red: 'Rojo',
    blue: 'Azul',
    green: 'Verde',
    white: 'Blanco',
  },
  rotate: 'Girar',
  undo: 'Deshacer',
  useButtons: 'Usar botones',
  adjustmentLabel: 'Qué cambian las flechas',
  adjustments: {
    move: 'Mover',
    resize: 'Tamaño',
  },
  directions: {
    left: 'Izquierda',
    up: 'Arriba',
    down: 'Abajo',
    right: 'Derecha',
  },
  apply: 'Aplicar',
  editFailed: 'No se ha podido hacer el cambio. Vuelva a intentarlo.',
  discardConfirmation: {
    title: '¿Descartar la edición?',
    body: 'Lo que acaba de tapar volverá a verse.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
  selection:
    'De {{startX}} % desde la izquierda, {{startY}} % desde arriba a {{endX}} % desde la izquierda, {{endY}} % desde arriba',
};
