export const forwarding = {
  forward: 'Reenviar',
  chooseChat: 'Reenviar a',
  confirmTitle: '¿Reenviar a {{chatTitle, isolate}}?',
  queued: 'Reenviando a {{chatTitle, isolate}}',
  queuedOffline:
    'No tiene conexión. La copia se enviará cuando vuelva a conectarse.',
  includePatient: 'Incluir la referencia de paciente',
  photoOrigin: 'La copia nombra el caso, pero no su referencia de paciente.',
  label: 'Reenviado, escrito por {{author, isolate}}',
  authorViaSender: '{{author, isolate}} vía {{sender, isolate}}',
  preview: 'Reenviado: {{preview}}',
  noConsent_one:
    'No consta el consentimiento del paciente para {{count}} foto.',
  noConsent_many:
    'No consta el consentimiento del paciente para {{count}} de fotos.',
  noConsent_other:
    'No consta el consentimiento del paciente para {{count}} fotos.',
  communityWarning:
    'Cualquiera puede unirse a esta comunidad. Compruebe que nada de esto identifica a un paciente.',
  expiry_one: 'Como el original, la copia se elimina al cabo de {{count}} día.',
  expiry_many:
    'Como el original, la copia se elimina al cabo de {{count}} de días.',
  expiry_other:
    'Como el original, la copia se elimina al cabo de {{count}} días.',
  unavailableTitle: 'Este mensaje no se puede reenviar',
  unavailableBody: 'Se eliminó o ha caducado.',
  notStored:
    'La foto, el documento o la grabación no está en este teléfono. Descargue el archivo primero.',
  sourceChanged:
    'El mensaje acaba de corregirse o eliminarse. No se ha enviado nada.',
  changeTitles: {
    corrected: 'El original de su copia se corrigió',
    deleted: 'El original de su copia se eliminó',
    renamed: 'El caso que nombra su copia se corrigió',
  },
  changeMarks: {
    corrected: 'El original se corrigió después',
    deleted: 'El original se eliminó después',
    renamed:
      'El título o la referencia de paciente del caso se corrigió después',
  },
  outOfDate: 'El original pudo cambiar antes de reenviarse',
  copyText: 'Su copia aún dice: {{text}}',
  sourceText: 'El original dice ahora: {{text}}',
  copyActions: 'Acciones para su copia',
  correctCopy: 'Corregir copia',
  deleteCopy: 'Eliminar copia',
  showOriginal: 'Ver original',
};
