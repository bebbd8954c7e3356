export const mute = {
  mute: 'Silenciar',
  unmute: 'Activar sonido',
  muted: 'Silenciado',
  sheetTitle: 'Silenciar este chat',
  explanation:
    'Los mensajes urgentes, sus tareas y las menciones le seguirán avisando.',
  durations: {
    hour: 'Durante 1 hora',
    shift: 'Durante 8 horas',
    day: 'Durante 24 horas',
    week: 'Durante 1 semana',
    indefinite: 'Hasta que lo reactive',
  },
  mutedUntil: 'Silenciado hasta {{until}}',
};
