export const photoEditor = {
  title: 'Bearbeiten',
  canvas: 'Foto in Bearbeitung',
  toolsLabel: 'Werkzeug',
  tools: {
    cover: 'Abdecken',
    pixelate: 'Verpixeln',
    crop: 'Zuschnitt',
    arrow: 'Pfeil',
    freehand: 'Zeichnen',
  },
  hints: {
    cover: 'Ziehen, um Namen, Gesichter oder Nummern zu schwärzen.',
    pixelate:
      'Ziehen zum Verpixeln. Für Namen und Gesichter ist Abdecken sicherer.',
    crop: 'Um den Bereich ziehen, der bleiben soll.',
  },
  zoomedHint: 'Verschieben Sie das Foto mit zwei Fingern.',
  colorsLabel: 'Farbe',
  colors: {
    yellow: 'Gelb',
    red: 'Rot',
    blue: 'Blau',
    green: 'Grün',
    white: 'Weiß',
  },
  rotate: 'Drehen',
  undo: 'Rückgängig',
  useButtons: 'Mit Tasten',
  adjustmentLabel: 'Was die Pfeile ändern',
  adjustments: {
    move: 'Position',
    resize: 'Größe',
  },
  directions: {
    left: 'Nach links',
    up: 'Nach oben',
    down: 'Nach unten',
    right: 'Nach rechts',
  },
  apply: 'Anwenden',
  editFailed: 'Die Bearbeitung ist fehlgeschlagen. Versuchen Sie es erneut.',
  discardConfirmation: {
    title: 'Bearbeitung verwerfen?',
    body: 'Was Sie gerade abgedeckt haben, wird wieder sichtbar.',
    confirmLabel: 'Verwerfen',
    cancelLabel: 'Weiter bearbeiten',
  },
  selection:
    'Von {{startX}} % von links, {{startY}} % von oben bis {{endX}} % von links, {{endY}} % von oben',
};
