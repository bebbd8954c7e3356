export const notices = {
  group_created: {
    byYou: 'Vous avez créé le groupe',
    byOther: '{{actor, isolate}} a créé le groupe',
  },
  group_closed: {
    byYou: 'Vous avez fermé le groupe',
    byOther: '{{actor, isolate}} a fermé le groupe',
  },
  group_renamed: {
    byYou: 'Vous avez renommé le groupe',
    byOther: '{{actor, isolate}} a renommé le groupe',
  },
  groupRenamedTo: {
    byYou: 'Vous avez renommé le groupe en « {{title}} »',
    byOther: '{{actor, isolate}} a renommé le groupe en « {{title}} »',
  },
  member_left: {
    byYou: 'Vous avez quitté la discussion',
    byOther: '{{actor, isolate}} a quitté la discussion',
  },
  members_added: {
    byYou: 'Vous avez ajouté {{people}}',
    byOther: '{{actor, isolate}} a ajouté {{people}}',
    toYou: '{{actor, isolate}} vous a fait entrer dans le groupe',
  },
  members_removed: {
    byYou: 'Vous avez retiré {{people}}',
    byOther: '{{actor, isolate}} a retiré {{people}}',
    toYou: '{{actor, isolate}} vous a retiré l’accès au groupe',
  },
  member_approved: {
    byYou: 'Vous avez confirmé {{people}} sur un nouveau téléphone',
    byOther:
      '{{actor, isolate}} a confirmé {{people}} sur un nouveau téléphone',
    toYou: '{{actor, isolate}} a confirmé votre nouveau téléphone',
  },
  member_promoted: {
    byYou: 'Vous avez donné le rôle d’admin à {{people}}',
    byOther: '{{actor, isolate}} a donné le rôle d’admin à {{people}}',
    toYou: '{{actor, isolate}} vous a donné le rôle d’admin',
  },
  member_demoted: {
    byYou: 'Vous avez retiré le rôle d’admin à {{people}}',
    byOther: '{{actor, isolate}} a retiré le rôle d’admin à {{people}}',
    toYou: '{{actor, isolate}} vous a retiré le rôle d’admin',
  },
  admin_resigned: {
    byYou: 'Vous avez quitté le rôle d’admin',
    byOther: '{{actor, isolate}} a quitté le rôle d’admin',
  },
  admin_succeeded: {
    toYou: 'Le rôle d’admin vous a été transmis',
    toOther: 'Le rôle d’admin a été transmis à {{people}}',
  },
  key_mismatch: {
    toYou:
      'Le code de sécurité vous concernant diffère de celui de ce téléphone. Vérifiez par un autre moyen',
    toOther:
      'Le code de sécurité de {{people}} diffère de celui enregistré sur ce téléphone. Vérifiez par un autre moyen',
  },
  youAmongPeople: 'vous-même',
  awaitingReadmission:
    '{{actor, isolate}} a un nouveau téléphone, qu’un admin doit encore confirmer ici',
  member_suspended: {
    reregistered: {
      byYou: 'Vous avez inscrit un nouveau téléphone',
      byOther: '{{actor, isolate}} a inscrit un nouveau téléphone',
    },
    signed_out: {
      byYou: 'Vous avez fermé votre session et ne recevrez plus de messages',
      byOther:
        '{{actor, isolate}} a fermé sa session et ne recevra plus de messages',
    },
    revoked: {
      byYou: 'Vous ne pouvez plus utiliser Wardline',
      byOther: '{{actor, isolate}} ne peut plus utiliser Wardline',
    },
    deleted: {
      byYou: 'Vous avez quitté Wardline',
      byOther: '{{actor, isolate}} a quitté Wardline',
    },
    removal_lost: {
      byYou:
        'Vous n’étiez plus membre avant la restauration du serveur. Un admin peut vous rajouter',
      byOther:
        '{{actor, isolate}} n’était plus membre avant la restauration du serveur. Un admin peut rajouter cette personne',
    },
  },
  messages_missed_one:
    '{{count}} message a expiré avant d’atteindre ce téléphone',
  messages_missed_many:
    '{{count}} de messages ont expiré avant d’atteindre ce téléphone',
  messages_missed_other:
    '{{count}} messages ont expiré avant d’atteindre ce téléphone',
  log_restored:
    'Le serveur a été restauré depuis une sauvegarde. Certains messages récents ne sont peut-être pas arrivés',
  membership_gap:
    'Ce téléphone n’a rien reçu de ce qui a été envoyé quand vous n’étiez pas membre',
  key_missing:
    'Ce téléphone n’avait pas la clé de certains messages et changements',
  thread_gap: 'Des réponses ou des modifications peuvent manquer ici',
  branch_adopted:
    'Le serveur a perdu des modifications des membres, des admins ou du nom. Vérifiez les infos de la discussion',
  admission_lost:
    'Votre place dans ce groupe a été perdue lors de la restauration du serveur. Demandez à un admin de vous rajouter',
  conversation_replaced:
    'Cette discussion est terminée. Choisissez cette personne dans « Contacts » pour en ouvrir une nouvelle',
  entries_lost:
    'Ce téléphone s’est éteint avant d’avoir enregistré des messages récents. Demandez à vos collègues de les renvoyer',
  unsupported_setting:
    '{{actor, isolate}} a modifié un réglage de cette discussion. Mettez Wardline à jour pour l’appliquer sur ce téléphone',
  message_corrected: {
    byYou: 'Vous avez corrigé un message',
    byOther: '{{actor, isolate}} a corrigé un message',
  },
  message_pinned: {
    byYou: 'Vous avez épinglé un message',
    byOther: '{{actor, isolate}} a épinglé un message',
  },
  oldestPinReplaced: {
    byYou:
      'Vous avez épinglé un message. Le plus ancien a été désépinglé pour faire de la place',
    byOther:
      '{{actor, isolate}} a épinglé un message. Le plus ancien a été désépinglé pour faire de la place',
  },
  case_reopened: {
    byYou: 'Vous avez rouvert le cas',
    byOther: '{{actor, isolate}} a rouvert le cas',
  },
  stale_reopening: {
    byYou:
      'Votre réouverture n’a pas été appliquée, car le cas a peut-être une conclusion plus récente. Vérifiez-la, et rouvrez le cas si nécessaire',
    byOther:
      '{{actor, isolate}} a tenté de rouvrir le cas sans avoir vu sa dernière conclusion. Le cas reste résolu',
  },
  own_stale_conclusion:
    'Votre conclusion n’a pas été appliquée, car le cas a peut-être été résolu ou rouvert avant son arrivée. Faites le point avec vos collègues',
  earlier_case: 'Réponses à un cas publié avant votre arrivée',
  expiry_changed: {
    byYou_zero:
      'Vous avez désactivé la suppression automatique. Les nouveaux messages sont conservés',
    byYou_one:
      'Vous avez réglé la suppression automatique. Les nouveaux messages sont supprimés {{count}} jour après lecture',
    byYou_many:
      'Vous avez réglé la suppression automatique. Les nouveaux messages sont supprimés {{count}} de jours après lecture',
    byYou_other:
      'Vous avez réglé la suppression automatique. Les nouveaux messages sont supprimés {{count}} jours après lecture',
    byOther_zero:
      '{{actor, isolate}} a désactivé la suppression automatique. Les nouveaux messages sont conservés',
    byOther_one:
      '{{actor, isolate}} a réglé la suppression automatique. Les nouveaux messages sont supprimés {{count}} jour après lecture',
    byOther_many:
      '{{actor, isolate}} a réglé la suppression automatique. Les nouveaux messages sont supprimés {{count}} de jours après lecture',
    byOther_other:
      '{{actor, isolate}} a réglé la suppression automatique. Les nouveaux messages sont supprimés {{count}} jours après lecture',
  },
  state_shared: {
    byYou_zero:
      'Vous avez partagé les réglages de la discussion. Les nouveaux messages sont conservés',
    byYou_one:
      'Vous avez partagé les réglages de la discussion. Les nouveaux messages sont supprimés {{count}} jour après lecture',
    byYou_many:
      'Vous avez partagé les réglages de la discussion. Les nouveaux messages sont supprimés {{count}} de jours après lecture',
    byYou_other:
      'Vous avez partagé les réglages de la discussion. Les nouveaux messages sont supprimés {{count}} jours après lecture',
    byOther_zero:
      '{{actor, isolate}} a partagé les réglages de la discussion. Les nouveaux messages sont conservés',
    byOther_one:
      '{{actor, isolate}} a partagé les réglages de la discussion. Les nouveaux messages sont supprimés {{count}} jour après lecture',
    byOther_many:
      '{{actor, isolate}} a partagé les réglages de la discussion. Les nouveaux messages sont supprimés {{count}} de jours après lecture',
    byOther_other:
      '{{actor, isolate}} a partagé les réglages de la discussion. Les nouveaux messages sont supprimés {{count}} jours après lecture',
  },
  urgencyRestricted: {
    byYou: 'Vous avez réservé aux admins l’envoi de messages urgents',
    byOther:
      '{{actor, isolate}} a réservé aux admins l’envoi de messages urgents',
  },
  urgencyAllowed: {
    byYou: 'Vous avez autorisé tout le monde à envoyer des messages urgents',
    byOther:
      '{{actor, isolate}} a autorisé tout le monde à envoyer des messages urgents',
  },
};
