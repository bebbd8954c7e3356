export const pinSetup = {
  chooseTitle: 'Elija un PIN',
  chooseHint:
    'Estos 6 dígitos abren Wardline. Nadie puede restablecerlos, y {{limit}} fallos borran sus mensajes.',
  confirmTitle: 'Confirme su PIN',
  confirmHint: 'Vuelva a introducir los mismos 6 dígitos.',
  mismatch: 'Los PIN no coinciden. Vuelva a elegir su PIN.',
  chooseAgain: 'Elegir otro PIN',
  creatingKeys: 'Creando sus claves de cifrado',
  failureTitle: 'La configuración no ha terminado',
  change: {
    currentPinTitle: 'Introduzca su PIN actual',
    newPinTitle: 'Elija un PIN nuevo',
    saving: 'Guardando su PIN',
    saved: 'PIN cambiado',
    failureTitle: 'Su PIN no se ha cambiado',
  },
};
