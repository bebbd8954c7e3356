export const expiry = {
  explanation:
    'Les nouveaux messages sont supprimés de chaque téléphone après ce délai, une fois lus, passés ou marqués comme lus sur celui-ci. Les messages non lus attendent d’abord jusqu’à 90 jours. Les cas ouverts sont conservés jusqu’à leur résolution.',
  subtitle: 'Pour les nouveaux messages, une fois lus',
  adminsOnly: 'Seuls les admins peuvent modifier ceci',
  shortDays: '{{expiryDays}} j',
  mark_one: 'Supprimé {{count}} jour après lecture',
  mark_many: 'Supprimé {{count}} de jours après lecture',
  mark_other: 'Supprimé {{count}} jours après lecture',
  option_zero: 'Désactivée',
  option_one: '{{count}} jour',
  option_many: '{{count}} de jours',
  option_other: '{{count}} jours',
};
