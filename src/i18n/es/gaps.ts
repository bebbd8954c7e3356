export const gaps = {
  outOfDate: 'Puede estar desactualizado',
  consequence: 'Puede que se hayan corregido o eliminado mensajes anteriores.',
  statusOutOfDate: 'Estado quizá desactualizado',
  detailsOutOfDate: 'Datos quizá desactualizados',
  unconfirmedStatus: '{{status}} (sin confirmar)',
  sharedRevision: 'Texto más reciente, compartido por {{name, isolate}}',
  settingsOutOfDate:
    'Los ajustes de este chat pueden estar desactualizados en este teléfono hasta que otro teléfono los confirme.',
  review: {
    prompt:
      'Ningún otro teléfono ha confirmado los ajustes y mensajes fijados de este chat.',
    action: 'Revisar',
    title: 'Revisar ajustes y fijados',
    body: 'Puede que a este teléfono le falten cambios. Al publicar, estos ajustes y mensajes fijados sustituyen a los de todo el mundo. Si algo está mal, cámbielo primero.',
    settings: 'Ajustes',
    pinnedMessages: 'Mensajes fijados',
    noPinnedMessages: 'Ninguno',
    on: 'Activado',
    off: 'Desactivado',
    unconfirmedTexts:
      'El mensaje de otra persona sigue marcado en este teléfono, porque puede haberlo corregido. Consúltelo con ella.',
    publish: 'Publicar para todo el mundo',
  },
  summary: {
    status: 'Estado, quizá desactualizado: {{status}}',
    mark: 'puede estar desactualizado',
    sharedRevision:
      'Texto más reciente, compartido por {{name, isolate}}: {{text}}',
    sharedBy: 'Copia compartida por {{name, isolate}}',
    gap: 'Laguna del {{start}} al {{end}}: {{reason}}.',
    gapWithoutStart: 'Laguna antes del {{end}}: {{reason}}.',
    reasons: {
      membership_gap: 'este teléfono no estaba en el chat',
      messages_missed:
        'algunos mensajes caducaron antes de llegar a este teléfono',
      log_restored: 'el servidor se restauró desde una copia de seguridad',
      key_missing: 'este teléfono no tenía la clave de algunos mensajes',
      branch_adopted:
        'al restaurar el servidor se perdieron cambios de este chat',
      entries_lost: 'este teléfono se apagó antes de guardar algunos mensajes',
    },
  },
};
