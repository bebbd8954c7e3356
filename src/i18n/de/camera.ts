export const camera = {
  title: 'Kamera',
  subtitle: 'Nie in Ihrer Galerie gespeichert',
  shutter: 'Auslösen',
  switchCamera: 'Kamera wechseln',
  enableFlash: 'Blitz einschalten',
  disableFlash: 'Blitz ausschalten',
  failed:
    'Die Kamera hat nicht reagiert. Schließen Sie andere Apps, die sie nutzen, und versuchen Sie es erneut.',
};
