export const app = {
  chatsTab: 'Chats',
  contactsTab: 'Contactos',
  vaultTab: 'Bóveda',
  settingsTab: 'Ajustes',
  crashTitle: 'Se ha producido un error',
  crashBody:
    'Wardline no ha podido mostrar esta pantalla. Sus mensajes y fotos están a salvo, y lo que esté pendiente se enviará igualmente.',
  crashAction: 'Volver a abrir Wardline',
  migrationTitle: 'Actualizando Wardline',
  migrationBody:
    'Preparando sus mensajes: {{percentage}} % completado. Si cierra Wardline, continuará la próxima vez.',
  startFailedTitle: 'Wardline no ha podido iniciarse',
  startFailedBody:
    'El almacenamiento seguro de este teléfono no ha respondido. Compruebe que queda espacio libre o reinicie el teléfono, y vuelva a intentarlo.',
  startFailedErase: 'Sigue sin iniciarse',
  startFailedEraseTitle: '¿Borrar y empezar de nuevo?',
  startFailedEraseBody:
    'Si reiniciar no ha servido, borre los datos de Wardline de este teléfono y regístrese de nuevo. Los mensajes y las fotos de este teléfono no se podrán recuperar.',
  localNetworkRationale: {
    title: 'Permita la red de su hospital',
    message:
      'Si su hospital tiene su propio servidor de Wardline, los mensajes no llegarán por su wifi hasta que permita el acceso a dispositivos cercanos.',
    buttonPositive: 'Continuar',
  },
  replacedTitle: 'Este teléfono es de solo lectura',
  replacedBanner: 'Su número está ahora en otro teléfono.',
  neverSent_one: '{{count}} mensaje de aquí no se enviará nunca.',
  neverSent_many: '{{count}} de mensajes de aquí no se enviarán nunca.',
  neverSent_other: '{{count}} mensajes de aquí no se enviarán nunca.',
  replacedBody:
    'Su número se ha registrado en otro teléfono, por lo que este ya no puede enviar ni recibir. Puede leer lo que hay aquí hasta que lo borre, lo cual es definitivo. Si no ha sido usted, avise ahora a {{administrator}} y a sus colegas.',
  eraseData: 'Borrar Wardline de aquí',
  keepReading: 'Seguir leyendo',
};
