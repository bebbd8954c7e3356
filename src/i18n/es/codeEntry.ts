export const codeEntry = {
  title: 'Introduzca el código',
  code: 'Código de 6 dígitos',
  verify: 'Verificar',
  resend: 'Enviar otro código',
  call: 'Recibir una llamada',
  sentNotices: {
    sms: 'Hay un código nuevo en camino.',
    voice: 'Conteste la llamada para oír su código.',
  },
  failureTitles: {
    sms: 'No se ha podido enviar el SMS',
    voice: 'No se ha podido hacer la llamada',
  },
  failureAdvice:
    'Un intento fallido no cuenta para sus {{limit}} códigos por hora. Revise el número y vuelva a intentarlo. Si se repite, avise a {{administrator}}.',
  descriptions: {
    pending: 'Estamos enviando un código al {{phone}}.',
    sms: 'Hemos enviado un código por SMS al {{phone}}.',
    voice: 'Estamos llamando al {{phone}}.',
    failed: 'No hemos podido contactar con el {{phone}}.',
    unknown: 'Use el código que recibió en el {{phone}}.',
  },
  inviteTitle: 'Necesita una invitación',
  inviteDescription:
    'Aquí Wardline funciona por invitación. Escriba el código que le dio su colega o pegue la invitación completa. Verán mutuamente su perfil y su número.',
  inviteAdvice: '¿Nadie puede invitarle? Contacte con {{administrator}}.',
  rejectedTitle: 'Número no autorizado',
  rejectedDescription:
    'El {{phone}} no está autorizado en Wardline. Pruebe con el número que consta en su centro.',
  changeNumber: 'Usar otro número',
  resendDelay: '¿No llega? Pida otro SMS o una llamada en {{countdown}}',
  lockout_one:
    'Demasiados códigos incorrectos. Inténtelo dentro de {{count}} minuto.',
  lockout_many:
    'Demasiados códigos incorrectos. Inténtelo dentro de {{count}} de minutos.',
  lockout_other:
    'Demasiados códigos incorrectos. Inténtelo dentro de {{count}} minutos.',
};
