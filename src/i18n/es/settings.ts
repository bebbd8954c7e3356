export const settings = {
  editProfile: 'Editar perfil',
  securitySection: 'Seguridad',
  changePin: 'Cambiar PIN',
  lockNow: 'Bloquear ahora',
  lockNowSubtitle_one:
    'Wardline también se bloquea tras {{count}} minuto sin uso.',
  lockNowSubtitle_many:
    'Wardline también se bloquea tras 2 minutos en segundo plano o {{count}} de minutos sin uso.',
  lockNowSubtitle_other:
    'Wardline también se bloquea tras 2 minutos en segundo plano o {{count}} minutos sin uso.',
  privacySection: 'Privacidad',
  automaticDeletion: 'Eliminación automática',
  automaticDeletionSubtitle: 'Su opción predeterminada para chats nuevos',
  automaticDeletionExplanation:
    'Los mensajes se eliminan de cada teléfono pasado este plazo desde que allí se leen. Se aplica a los grupos que usted cree y cuando escriba por primera vez a alguien en un chat que aún no tenga ajuste.',
  crashReports: 'Enviar informes de errores',
  crashReportsSubtitle:
    'Solo datos técnicos. Nunca mensajes, fotos, nombres ni números.',
  serverPrivacy: 'Qué ve el servidor',
  notificationsSection: 'Notificaciones',
  previews: 'Vista previa de notificaciones',
  previewsSubtitle:
    'Muestra remitente y texto en los avisos dentro de la aplicación. Nunca con Wardline bloqueado.',
  displaySection: 'Pantalla',
  appearance: 'Aspecto',
  appearanceLabels: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  systemLanguage: 'Como el teléfono',
  accountSection: 'Cuenta',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en Wardline?',
  signOutBody:
    'Se borrarán todos los mensajes y fotos de Wardline de este teléfono, incluidos los pendientes de envío. Su historial no se podrá recuperar.',
  signOutConfirm: 'Cerrar sesión y borrar',
  wipeLinkedData: 'Borrar datos vinculados',
  wipeLinkedDataSubtitle: 'Elimina también su cuenta del servidor.',
  wipeLinkedDataTitle: '¿Eliminar su cuenta?',
  wipeLinkedDataBody:
    'Su perfil, sus contactos y su pertenencia a grupos se eliminarán del servidor, y todos los mensajes y fotos, de este teléfono. Sus colegas conservan lo recibido. Lo que ya envió les seguirá llegando, y permanece cifrado en el servidor 90 días como máximo. No se puede deshacer.',
  wipeLinkedDataConfirm: 'Eliminar cuenta y datos',
  wipeLinkedDataFailed: 'La eliminación no ha terminado',
  unsentWarning_one: 'Se perderá {{count}} mensaje sin enviar.',
  unsentWarning_many: 'Se perderán {{count}} de mensajes sin enviar.',
  unsentWarning_other: 'Se perderán {{count}} mensajes sin enviar.',
  onlyAdminWarning:
    'Solo usted es admin de {{titles, isolate}}. Nombre primero a alguien de confianza; si no, lo será el miembro más antiguo.',
  footer:
    'Wardline {{version}}\nSu cuenta: #{{accountCode}}\nEste teléfono: {{deviceCode}}',
};
