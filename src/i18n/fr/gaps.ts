export const gaps = {
  outOfDate: 'Peut-être obsolète',
  consequence:
    'Des messages antérieurs ont peut-être été corrigés ou supprimés.',
  statusOutOfDate: 'Statut peut-être obsolète',
  detailsOutOfDate: 'Détails peut-être obsolètes',
  unconfirmedStatus: '{{status}} (non confirmé)',
  sharedRevision: 'Texte plus récent, partagé par {{name, isolate}}',
  settingsOutOfDate:
    'Les réglages de cette discussion sont peut-être obsolètes sur ce téléphone, tant qu’un autre téléphone ne les a pas confirmés.',
  review: {
    prompt:
      'Aucun autre téléphone n’a confirmé les réglages et messages épinglés de cette discussion.',
    action: 'Examiner',
    title: 'Examiner réglages et épingles',
    body: 'Ce téléphone a peut-être manqué des modifications. La publication remplace les réglages et épingles de tout le monde par ceux-ci. En cas d’erreur, corrigez-la d’abord.',
    settings: 'Réglages',
    pinnedMessages: 'Messages épinglés',
    noPinnedMessages: 'Aucun',
    on: 'Activé',
    off: 'Désactivé',
    unconfirmedTexts:
      'Le message d’une autre personne reste signalé sur ce téléphone, car elle l’a peut-être corrigé. Vérifiez auprès d’elle.',
    publish: 'Publier pour tout le monde',
  },
  summary: {
    status: 'Statut, peut-être obsolète : {{status}}',
    mark: 'peut-être obsolète',
    sharedRevision:
      'Texte plus récent, partagé par {{name, isolate}} : {{text}}',
    sharedBy: 'Copie partagée par {{name, isolate}}',
    gap: 'Lacune du {{start}} au {{end}} : {{reason}}.',
    gapWithoutStart: 'Lacune avant le {{end}} : {{reason}}.',
    reasons: {
      membership_gap: 'ce téléphone n’était pas dans la discussion',
      messages_missed: 'des messages ont expiré avant d’atteindre ce téléphone',
      log_restored: 'le serveur a été restauré depuis une sauvegarde',
      key_missing: 'ce téléphone n’avait pas la clé de certains messages',
      branch_adopted:
        'la restauration du serveur a perdu des modifications de cette discussion',
      entries_lost:
        'ce téléphone s’est éteint avant d’avoir enregistré des messages',
    },
  },
};
