export const camera = {
  title: 'Cámara',
  subtitle: 'Nunca se guarda en su galería',
  shutter: 'Capturar foto',
  switchCamera: 'Cambiar de cámara',
  enableFlash: 'Activar el flash',
  disableFlash: 'Desactivar el flash',
  failed:
    'La cámara no ha respondido. Cierre otras aplicaciones que la usen y vuelva a intentarlo.',
};
