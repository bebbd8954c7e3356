export const policy = {
  administrator: 'su responsable de Wardline',
  administratorWithContact:
    'su responsable de Wardline ({{supportContact, isolate}})',
  providedBy: 'Ofrecido por {{operatorName, isolate}}',
  supportLine: 'Asistencia: {{supportContact, isolate}}',
  privacyNotice: 'Aviso de privacidad',
  section: 'Su centro',
  operatorSubtitle: 'Ofrece Wardline y fija sus normas',
  support: 'Asistencia',
  deletionLimit: 'Plazo máximo de eliminación',
  deletionLimitSubtitle:
    'Para todos los mensajes nuevos una vez leídos, incluidas «Mis notas» y las fotos de la bóveda.',
  export: 'Exportación',
  screenshots: 'Capturas de pantalla',
  notAllowed: 'No se permite',
  expiryLimit_one: 'El límite de su centro es de {{count}} día',
  expiryLimit_many: 'El límite de su centro es de {{count}} de días',
  expiryLimit_other: 'El límite de su centro es de {{count}} días',
};
