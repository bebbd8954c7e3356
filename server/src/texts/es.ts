export const es = {
  sms: {
    code: 'Su clave de Wardline es {{code}}. Caduca en {{minuteCount}} minutos. No la comparta.',
    urgent: 'Tiene un mensaje urgente. Abra Wardline ahora.',
    unread:
      'Su mensaje urgente de Wardline sigue sin leer tras 5 minutos. Llame a su colega.',
    reminder: 'Tiene un mensaje en espera. Abra Wardline para recibirlo.',
    test: 'Este es su aviso de prueba de Wardline. De esta forma le avisamos de los mensajes urgentes.',
  },
  joinPage: {
    title: 'Únase a un grupo en Wardline',
    introduction:
      'Wardline es la mensajería cifrada para profesionales de la salud. Un admin debe aprobar a cada persona que solicita unirse.',
    open: 'Abrir en Wardline',
    manualEntry:
      'O elija «Unirse a un grupo» en «Contactos» e introduzca este código:',
    incomplete: 'Este enlace está incompleto. Pida que se lo envíen de nuevo.',
    noScript:
      'Copie la dirección de esta página y péguela en Wardline, en «Contactos», «Unirse a un grupo».',
    installTitle: '¿Aún no usa Wardline?',
    install: 'Instale la aplicación y vuelva a abrir este enlace.',
    download: 'Descargar Wardline',
    noDownloadUrl: 'El mensaje con este enlace indica dónde descargarla.',
  },
};
