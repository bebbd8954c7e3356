export const mute = {
  mute: 'Sourdine',
  unmute: 'Réactiver le son',
  muted: 'En sourdine',
  sheetTitle: 'Mettre cette discussion en sourdine',
  explanation:
    'Les messages urgents, vos tâches et les mentions vous alertent toujours.',
  durations: {
    hour: 'Pendant 1 heure',
    shift: 'Pendant 8 heures',
    day: 'Pendant 24 heures',
    week: 'Pendant 1 semaine',
    indefinite: 'Jusqu’à réactivation',
  },
  mutedUntil: 'En sourdine jusqu’{{until}}',
};
