export const welcome = {
  tagline:
    'Hable de pacientes y casos difíciles con sus colegas, estén donde estén.',
  encryptionFeature: 'Chats y grupos cifrados de extremo a extremo',
  vaultFeature: 'Fotos clínicas fuera de su galería',
  lockFeature: 'Protegido con un PIN que solo usted conoce',
  start: 'Empezar',
  wipeTitle: 'Los datos de Wardline se han borrado de este teléfono',
  wipeExplanations: {
    pin_attempts:
      'Se introdujo un PIN incorrecto {{limit}} veces. Regístrese de nuevo con su número para volver a conectar con sus colegas.',
    forgot_pin: 'Regístrese de nuevo con su número y elija un PIN nuevo.',
    revoked:
      'Se retiró el acceso a este teléfono o se eliminó la cuenta. Si no lo esperaba, contacte con {{administrator}}.',
    signed_out: 'Ha cerrado sesión. Regístrese de nuevo cuando quiera.',
    replaced: 'Su cuenta está en su otro teléfono. Siga usando Wardline allí.',
    transferred: 'El traspaso ha terminado. Todo está en su teléfono nuevo.',
    account_deleted:
      'Su cuenta y los datos vinculados también se eliminaron del servidor.',
    registration_expired:
      'La configuración no terminó a tiempo. Empiece de nuevo con otro código.',
    registration_replaced:
      'Su número se registró en otro teléfono antes de terminar la configuración aquí.',
  },
  restartConfirmation: {
    title: '¿Empezar de nuevo?',
    body: 'Lo que ha introducido se quitará de este teléfono, y necesitará otro código.',
    confirmLabel: 'Empezar de nuevo',
    cancelLabel: 'Seguir configurando',
  },
};
