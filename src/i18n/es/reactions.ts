export const reactions = {
  react: 'Reaccionar',
  title: 'Reacciones',
  remove: 'Quitar',
  listHint: 'Muestra quién ha reaccionado',
  names: {
    '👍': 'Pulgar arriba',
    '✅': 'Hecho',
    '❤️': 'Corazón',
    '🙏': 'Gracias',
    '😮': 'Sorpresa',
    '❓': 'Pregunta',
  },
  showMore: 'Mostrar más ({{hiddenCount}})',
};
