export const documents = {
  document: 'Documento',
  preview: 'Documento: {{fileName, isolate}}',
  previewWithCaption: '{{fileName, isolate}}: {{caption}}',
  summary: '[Documento «{{fileName, isolate}}». No se incluye el archivo.]',
  kilobytes: '{{size, number}} kB',
  megabytes: '{{size, number}} MB',
  label: '{{fileName, isolate}}. {{status}}',
  states: {
    stored: 'PDF · {{size}}',
    on_request: '{{size}} · Toque para descargar',
    pending: '{{size}} · Descarga en espera',
    downloading: '{{percent}} % de {{size}} · Toque para pausar',
    failed: 'No se descargó. Toque para reintentar.',
    unavailable: 'Ya no está disponible',
    deleted: 'Se eliminó de este teléfono',
    upload_pending: '{{size}} · Subida en espera',
    uploading: 'Subiendo: {{percent}} % de {{size}}',
  },
  form: {
    title: 'Enviar un documento',
    notesTitle: 'Guardar un documento',
    explanation: 'Elija un PDF de hasta {{limit}} o una imagen.',
    choose: 'Elegir un archivo',
    chooseAnother: 'Elegir otro archivo',
    caption: 'Descripción (opcional)',
    captionTooLong: 'Acorte la descripción a {{limit, number}} caracteres.',
    fileRequired: 'Elija primero un archivo.',
    discardConfirmation: {
      title: '¿Descartar este documento?',
      body: 'No se ha enviado, y se perderá su descripción.',
      confirmLabel: 'Descartar',
    },
    faults: {
      not_pdf:
        '{{fileName, isolate}} no es un PDF ni una imagen. Guárdelo como PDF y vuelva a intentarlo.',
      empty: '{{fileName, isolate}} está vacío.',
      corrupted:
        '{{fileName, isolate}} está dañado o incompleto. Inténtelo con una copia nueva.',
      password_protected:
        '{{fileName, isolate}} está protegido con contraseña. Guarde una copia sin ella y vuelva a intentarlo.',
      oversized:
        '{{fileName, isolate}} es demasiado grande. Un PDF puede ocupar hasta {{limit}}.',
      oversized_image:
        '{{fileName, isolate}} es demasiado grande. Una imagen puede ocupar hasta {{limit}}.',
      undecodable_image:
        '{{fileName, isolate}} está dañado o es un tipo de imagen que este teléfono no puede abrir.',
      unreadable:
        'No se ha podido leer el archivo. Si está en la nube, descárguelo en este teléfono y vuelva a intentarlo.',
    },
  },
  viewer: {
    page: 'Página {{position, number}} de {{total, number}}',
    origin: '{{senderName, isolate}} · {{time}}',
    faultTitle: 'No se puede abrir este documento',
    tryAgain: 'Reintentar',
    faults: {
      not_pdf:
        'El archivo no es un PDF. Pida una copia nueva a quien lo envió.',
      corrupted:
        'El archivo está dañado. Pida una copia nueva a quien lo envió.',
      password_protected:
        'El archivo está protegido con contraseña. Pida una copia sin ella a quien lo envió.',
      not_stored: 'El archivo ya no está en este teléfono.',
      write_failed:
        'Para abrirlo hace falta espacio en este teléfono. Libere un poco y vuelva a intentarlo.',
    },
  },
};
