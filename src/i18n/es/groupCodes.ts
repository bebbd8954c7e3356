export const groupCodes = {
  invite: 'Invitar con un código',
  title: 'Códigos de grupo',
  explanation:
    'Quien tenga un código o su enlace puede solicitar unirse. Solo se le añade cuando un admin lo aprueba.',
  emptyTitle: 'No hay códigos activos',
  emptyBody:
    'Con un solo código, todo un servicio puede solicitar unirse a uno o varios de sus grupos.',
  create: 'Crear código',
  createAnother: 'Nuevo código',
  formTitle: 'Nuevo código de grupo',
  groupsLabel: 'Grupos',
  noGroupError: 'Elija al menos un grupo.',
  tooManyGroupsError: 'Un código abarca hasta {{limit}} grupos.',
  lifetimeLabel: 'Caduca en',
  days_one: '{{count}} día',
  days_many: '{{count}} de días',
  days_other: '{{count}} días',
  maxUseLabel: 'Máximo de personas',
  placementSwitch: 'Fecha de fin de rotación',
  placementHint:
    'Ese día se pide a los admins que quiten a quienes se unieron.',
  placementEnd: 'Fin de la rotación: {{date}}',
  months_one: '{{count}} mes',
  months_many: '{{count}} de meses',
  months_other: '{{count}} meses',
  weekStepper: {
    label: 'Semana',
    earlierLabel: 'Una semana antes',
    laterLabel: 'Una semana después',
  },
  expiry: 'Válido hasta {{expiry}}',
  usage: 'Usado por {{useCount}} de {{maxUseCount}} personas',
  share: 'Compartir enlace',
  invitation:
    'Únase a mi grupo en Wardline, la mensajería cifrada para profesionales de la salud: {{link}}\n\nO elija «Unirse a un grupo» en «Contactos» e introduzca {{code}}. Es válido hasta {{expiry}}.\n\nDescargue la aplicación: {{downloadUrl}}',
  revoke: 'Revocar',
  revokeConfirmation: {
    title: '¿Revocar este código?',
    body: 'El código y su enlace dejan de funcionar. Los miembros se quedan. Las solicitudes pendientes solo podrán aprobarse de una en una.',
    confirmLabel: 'Revocar código',
  },
  revokeSuccess: 'Código revocado',
  join: 'Unirse a un grupo',
  joinDescription:
    'Escriba el código de grupo, o pegue el enlace o el mensaje completo.',
  switchToGroupCode: 'Tengo un código de grupo',
  codeLabel: 'Código de grupo',
  wrongLength:
    'Un código de grupo tiene {{expectedLength}} letras y dígitos. Este tiene {{length}}.',
  notFound:
    'Aquí no hay un código de grupo completo. Copie de nuevo el enlace o el mensaje.',
  isInviteCode:
    'Parece un código de invitación personal. Elija «Usar código de invitación» en «Contactos».',
  isGroupCode:
    'Es un código de grupo, que podrá usar tras registrarse. Para registrarse, pida a sus colegas un código de invitación personal.',
  summary_one: 'Le invita a {{count}} grupo',
  summary_many: 'Le invita a {{count}} de grupos',
  summary_other: 'Le invita a {{count}} grupos',
  privacy:
    'Los admins verán su perfil. Usted y quien le apruebe verán mutuamente su número.',
  fullGroups_one:
    '{{count}} de estos grupos está lleno. Podrá unirse cuando salga algún miembro.',
  fullGroups_many:
    '{{count}} de estos grupos están llenos. Podrá unirse cuando salga algún miembro.',
  fullGroups_other:
    '{{count}} de estos grupos están llenos. Podrá unirse cuando salga algún miembro.',
  alreadyMember: 'Ya está en todos los grupos de este código.',
  groupFull:
    'El grupo está lleno. Pida a un admin que haga sitio y vuelva a intentarlo.',
  ask: 'Solicitar unirse',
  askSuccess: 'Solicitud enviada',
  linkNeedsInvite:
    'Su enlace de grupo está guardado, pero no es una invitación. Pida un código de invitación a quien se lo envió.',
  linkSaved:
    'Su enlace de grupo está guardado. Regístrese y podrá solicitar unirse.',
};
