export const paging = {
  forecast: {
    sms: '{{names}}: aviso en la aplicación, y SMS si no se lee.',
    sms_and_voice:
      '{{names}}: aviso en la aplicación, y luego SMS y llamada si no se lee.',
    off_duty: '{{names}}: fuera de turno, así que no habrá SMS ni llamada.',
    unavailable: '{{names}}: no habrá SMS ni llamada.',
    limited: '{{names}}: no habrá SMS ni llamada, por el límite de su centro.',
    nobody:
      'Nadie recibirá SMS ni llamada. Mencione hasta a {{maxCount}} personas para localizarlas así.',
    mentionedOnly: 'Nadie más recibirá SMS ni llamada.',
    loading: 'Comprobando cómo se avisará…',
    offline:
      'No tiene conexión. No se avisará a nadie hasta que vuelva a conectarse.',
    failed: 'No se ha podido comprobar cómo se avisará.',
  },
  progress: {
    sms: {
      pending: 'Enviando SMS',
      retrying: 'SMS fallido, reintentando',
      sent: 'SMS enviado: {{time}}',
      failed: 'SMS fallido',
      limited: 'Sin SMS: límite alcanzado',
    },
    voice: {
      pending: 'Llamando',
      retrying: 'Llamada fallida, reintentando',
      sent: 'Llamada hecha: {{time}}',
      failed: 'Llamada fallida',
      limited: 'Sin llamada: límite alcanzado',
    },
    off_duty: 'Fuera de turno, sin SMS',
    unavailable: 'Sin aviso por SMS ni llamada',
    read: 'Leído',
    readAt: 'Leído: {{time}}',
    acknowledgedAt: 'Acuse de recibo: {{time}}',
  },
  sendToCover: 'Enviar a quien cubre',
  coverDraftWithoutFiles:
    'Solo se ha copiado el texto. Vuelva a adjuntar las fotos o los archivos.',
  settings: {
    section: 'SMS y llamadas',
    smsSwitch: 'Avisarme por SMS',
    voiceSwitch: 'Avisarme por SMS y llamada',
    switchSubtitle:
      'Por mensajes urgentes sin leer y mensajes que no le llegan. Nunca fuera de turno.',
    disabledSubtitle:
      'Puede perderse mensajes urgentes con Wardline cerrado. Quien le escriba verá que usted no recibirá SMS.',
    unavailable: 'Su centro ha desactivado los SMS y las llamadas',
    loading: 'Comprobando su ajuste',
    loadFailed: 'No se ha podido cargar este ajuste',
    loadFailedSubtitle: 'Compruebe su conexión y toque para reintentar.',
    test: 'Enviarme un aviso de prueba',
    smsTestRequested: 'Hay un SMS en camino. Si no llega, avise a Informática.',
    voiceTestRequested:
      'Hay un SMS y una llamada en camino. Si no llegan, avise a Informática.',
  },
};
