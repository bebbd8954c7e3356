export const message = {
  unsupportedAction:
    'Actualice Wardline para ver un cambio o una respuesta a este mensaje',
  menu: 'Acciones del mensaje',
  reply: 'Responder',
  copy: 'Copiar',
  copied: 'Copiado',
  originalUnavailable: 'Mensaje original no disponible',
  editedSince: 'Corregido después',
  showOriginalHint: 'Muestra el mensaje original',
  saveFailed:
    'No se ha podido guardar. Libere espacio en este teléfono y vuelva a intentarlo.',
  quoteLabel: 'Cita, {{author}}: {{snippet}}',
  label: '{{sender}}: {{text}}, {{time}}',
  placeholders: {
    unsupported: 'Actualice Wardline para ver este mensaje',
    undecryptable: 'No se ha podido descifrar este mensaje',
    expired: 'Mensaje eliminado automáticamente',
    deleted: 'Mensaje eliminado',
  },
  deletion: {
    delete: 'Eliminar',
    title: '¿Eliminar este mensaje?',
    scopes: {
      device: {
        title: 'Eliminar para mí',
        subtitle: 'Lo quita solo de este teléfono',
      },
      everyone: {
        title: 'Eliminar para todos',
        subtitle: 'Puede que ya se haya leído',
      },
    },
    irreversible: 'Su texto y sus fotos no se podrán recuperar.',
  },
  links: {
    openFailed: 'Este teléfono no puede abrir ese enlace.',
    openAction: 'Abrir {{link}}',
  },
};
