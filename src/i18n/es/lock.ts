export const lock = {
  title: 'Introduzca su PIN',
  hint: 'Wardline está bloqueado.',
  forgotPin: '¿Olvidó el PIN?',
  forgotPinTitle: '¿Ha olvidado su PIN?',
  forgotPinBody:
    'Nadie puede restablecer su PIN, así que la única opción es borrar los datos de Wardline de este teléfono y registrarse de nuevo. Los mensajes y las fotos de este teléfono no se podrán recuperar, y lo pendiente no se enviará. Sus colegas conservan sus copias y deberán confirmar que es usted.',
  forgotPinReadOnlyBody:
    'Nadie puede restablecer su PIN, así que solo puede borrar los datos de Wardline de este teléfono. Los mensajes y las fotos de aquí no se podrán recuperar. No afecta a Wardline en su otro teléfono.',
  eraseAndRestart: 'Borrar y empezar de nuevo',
  backToPin: 'Volver a probar mi PIN',
  understandErasure: 'Entiendo que se borrarán mis mensajes y fotos',
  biometricPromptTitle: 'Desbloquear Wardline',
  biometricPromptCancel: 'Usar PIN',
  biometricsFailed: 'Wardline no se ha desbloqueado. Introduzca su PIN.',
  biometricUnlockLabels: {
    face: 'Desbloquear con la cara',
    fingerprint: 'Desbloquear con la huella',
  },
  remainingAttempts_one:
    'Queda {{count}} intento antes de que Wardline borre sus datos de este teléfono.',
  remainingAttempts_many:
    'Quedan {{count}} de intentos antes de que Wardline borre sus datos de este teléfono.',
  remainingAttempts_other:
    'Quedan {{count}} intentos antes de que Wardline borre sus datos de este teléfono.',
  wrongPin_one:
    'PIN incorrecto. Queda {{count}} intento antes de que Wardline borre sus datos de este teléfono.',
  wrongPin_many:
    'PIN incorrecto. Quedan {{count}} de intentos antes de que Wardline borre sus datos de este teléfono.',
  wrongPin_other:
    'PIN incorrecto. Quedan {{count}} intentos antes de que Wardline borre sus datos de este teléfono.',
  biometricSetup: {
    offerTitle: '¿Desbloquear sin escribir su PIN?',
    hint: 'Cualquiera cuya cara o huella esté guardada en este teléfono podrá abrir Wardline.',
    enabled: 'Ya puede desbloquear sin escribir su PIN',
  },
};
