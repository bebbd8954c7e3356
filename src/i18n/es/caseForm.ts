export const caseForm = {
  title: 'Nuevo caso',
  chooseChat: 'Publicar un caso en',
  submit: 'Publicar caso',
  addSbar: 'Añadir datos SBAR',
  photos: 'Fotos',
  addPhotos: 'Añadir fotos',
  keepPhotos: 'Usar fotos',
  photoFlowTitle: 'Fotos del caso',
  checkFields: 'Revise los campos marcados. No se ha enviado nada.',
  titleRequired: 'Ponga un título al caso.',
  tooManyTags: 'Use {{limit}} etiquetas como máximo.',
  tagTooLong:
    'Una etiqueta admite hasta {{limit}} caracteres. Separe las etiquetas con comas.',
  hints: {
    title: 'Solo el título es obligatorio.',
    patientReference:
      'Un número de cama o de historia. No sale de este chat salvo que un miembro decida compartirlo.',
    tags: 'Separe las etiquetas con comas.',
  },
  discardConfirmation: {
    title: '¿Descartar este caso?',
    body: 'No se ha enviado, y se perderá lo que ha escrito.',
    confirmLabel: 'Descartar',
    cancelLabel: 'Seguir editando',
  },
  recipient: 'Para {{chatTitle}}',
  editPhoto: 'Revisar o tapar la foto {{position}}',
  removePhoto: 'Quitar la foto {{position}}',
};
