export const invites = {
  invite: 'Invitar a alguien',
  explanation:
    'Quien introduzca este código será su contacto de inmediato, así que envíelo a una sola persona.',
  creating: 'Creando su código de invitación',
  creationFailed: 'Aún no hay código de invitación',
  share: 'Compartir invitación',
  shareFailed: 'No se ha podido compartir. Copie el código.',
  copy: 'Copiar código',
  copied: 'Código copiado',
  expiry: 'Válido una vez, hasta {{expiry}}',
  invitation:
    'Conecte conmigo en Wardline, la mensajería cifrada para profesionales de la salud.\n\nMi código de invitación es {{code}}. Introdúzcalo en «Contactos». Es válido una vez, hasta {{expiry}}.\n\nDescargue la aplicación: {{downloadUrl}}',
  redeem: 'Usar código de invitación',
  redeemDescription:
    'Escriba el código que le dio su colega o pegue la invitación completa. Verán mutuamente su perfil y su número.',
  codeLabel: 'Código de invitación',
  codePlaceholder: 'ABCD-2345',
  connect: 'Conectar',
  malformedCode:
    'Un código de invitación tiene 8 letras y dígitos, y nunca 0, 1, I, L ni O.',
  ownerBlocked:
    'Esta invitación es de una persona a la que bloqueó. Desbloquéela primero en «Contactos».',
};
