export const photoViewer = {
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  consent: 'Consta el consentimiento del paciente',
  showInChat: 'Ver en el chat',
  sendToChat: 'Enviar a un chat',
  delete: 'Eliminar',
  errors: {
    failed: {
      title: 'Esta foto no se ha cargado',
      body: 'No llegó completa, así que no se muestra. Compruebe su conexión y vuelva a intentarlo.',
    },
    unavailable: {
      title: 'Esta foto ya no está disponible',
      body: 'Si aún la necesita, pida que se la envíen de nuevo.',
    },
  },
  deleteConfirmation: {
    title: '¿Eliminar esta foto?',
    body: 'Se quita de la bóveda y del chat en este teléfono, y no se podrá recuperar. Las demás personas conservan su copia.',
    confirmLabel: 'Eliminar foto',
  },
  deleteUnsentConfirmation: {
    title: '¿Eliminar este mensaje sin enviar?',
    body: 'Su descripción y todas sus fotos se quitan y no se enviarán.',
    confirmLabel: 'Eliminar mensaje',
  },
  searchChats: 'Buscar chats',
  noChatsTitle: 'No se han encontrado chats',
  noChatsBody: 'Revise el nombre o inicie primero el chat desde «Chats».',
};
