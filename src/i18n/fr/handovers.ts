export const handovers = {
  handover: 'Relève',
  handOver: 'Passer la relève',
  preview: 'Relève : {{items}}',
  caseCount_one: '{{count}} cas',
  caseCount_many: '{{count}} de cas',
  caseCount_other: '{{count}} cas',
  taskCount_one: '{{count}} tâche',
  taskCount_many: '{{count}} de tâches',
  taskCount_other: '{{count}} tâches',
  casesAndTasks: '{{cases}} et {{tasks}}',
  parties: 'De {{sender, isolate}} à {{recipient, isolate}}',
  statuses: {
    pending: 'En attente',
    accepted: 'Acceptée',
    declined: 'Refusée',
    withdrawn: 'Retirée',
  },
  sentAt: 'Envoi : {{time}}',
  missingTitle: 'Cette relève n’existe plus',
  explanations: {
    pending:
      '{{sender, isolate}} en reste responsable jusqu’à l’acceptation de la relève.',
    accepted: '{{recipient, isolate}} a accepté : {{time}}.',
    declined:
      '{{recipient, isolate}} a refusé : {{time}}. Rien n’a été transmis.',
    withdrawn:
      '{{sender, isolate}} l’a retirée : {{time}}. Rien n’a été transmis.',
  },
  review: 'Examiner',
  open: 'Ouvrir',
  accept: 'Accepter',
  decline: 'Refuser',
  declineTitle: 'Refuser cette relève ?',
  declineReason: 'Motif (facultatif)',
  withdraw: 'Retirer la relève',
  showTasks: 'Voir vos tâches',
  ownCase: 'À votre charge',
  noRecommendation: 'Aucune sur la fiche.',
  cardUnavailable: 'La fiche n’est pas sur ce téléphone.',
  partialCopy:
    'Copie de {{name, isolate}}. Les éventuelles photos et anciennes réponses d’avant votre arrivée sont absentes.',
  latestReply: 'Dernière réponse : {{name, isolate}}, {{time}}',
  caseOwner: 'À la charge de {{name, isolate}}',
  tasksOnly: 'Tâches seules',
  otherTasks: 'Hors de cette relève',
  missingItems_one:
    '{{count}} élément a été supprimé ou n’est pas sur ce téléphone, et ne sera pas transmis.',
  missingItems_many:
    '{{count}} d’éléments ont été supprimés ou ne sont pas sur ce téléphone, et ne seront pas transmis.',
  missingItems_other:
    '{{count}} éléments ont été supprimés ou ne sont pas sur ce téléphone, et ne seront pas transmis.',
  incoming: 'Relève de {{name, isolate}}',
  outgoing: 'En attente d’acceptation par {{name, isolate}}',
  unsentHandover: 'Votre relève n’a pas encore été envoyée',
  unsentClosure: 'Votre réponse n’a pas encore été envoyée',
  stillYours: 'Encore à votre charge : {{items}}',
  warnings: {
    failed: 'Votre relève pour {{name, isolate}} n’a pas été envoyée',
    recipient_left: '{{name, isolate}} ne peut plus accepter votre relève',
    timed_out: '{{name, isolate}} n’a pas encore accepté votre relève',
  },
  timeoutAlert: 'Votre relève n’a pas encore été acceptée',
  offDuty: {
    title: 'Passer la relève avant de partir ?',
    body_one: 'Vous êtes en repos avec {{count}} tâche à faire.',
    body_many: 'Vous êtes en repos avec {{count}} de tâches à faire.',
    body_other: 'Vous êtes en repos avec {{count}} tâches à faire.',
    cancelLabel: 'Pas maintenant',
  },
  notices: {
    case_taken: {
      byYou: 'Vous avez repris le cas',
      byOther: '{{actor, isolate}} a repris le cas',
    },
    accepted: '{{actor, isolate}} a accepté votre relève',
    declined:
      '{{actor, isolate}} a refusé votre relève. Les cas et tâches restent à votre charge',
    withdrawn: '{{actor, isolate}} a retiré la relève qui vous était destinée',
    incomplete_one:
      '{{count}} cas ou tâche en cours n’a pas suivi la relève. Vérifiez qui en est responsable',
    incomplete_many:
      '{{count}} de cas ou tâches en cours n’ont pas suivi la relève. Vérifiez qui en est responsable',
    incomplete_other:
      '{{count}} cas ou tâches en cours n’ont pas suivi la relève. Vérifiez qui en est responsable',
  },
  summary: {
    handover: 'Relève pour {{recipient, isolate}} : {{items}}',
    ownerChange: '{{time}} {{actor, isolate}} a repris le cas',
    partialCopy:
      'Incomplet : ce cas a été copié lors d’une relève, sans photos ni anciennes réponses.',
    pending: 'Pas encore acceptée',
    closure: '{{time}} {{status}}',
    closureWithNote: '{{time}} {{status}} : {{note}}',
  },
  droppedActions: {
    handover_accepted: 'La relève n’a pas été acceptée',
    handover_declined: 'La relève n’a pas été refusée',
    handover_withdrawn: 'La relève n’a pas été retirée',
    take_case: 'Vous n’avez pas repris le cas',
  },
  dropReasons: {
    handover_accepted: 'Elle avait déjà été acceptée.',
    handover_declined: 'Elle avait été refusée.',
    handover_withdrawn: 'Elle avait été retirée : rien n’a été transmis.',
    case_owner_changed: 'Quelqu’un l’a repris avant vous.',
  },
  form: {
    recipient: 'Passer la relève à',
    note: 'Note (facultatif)',
    noteHint_one: 'Tout le monde dans la discussion peut la lire.',
    noteHint_many:
      'Tout le monde dans ces {{count}} de discussions peut la lire.',
    noteHint_other:
      'Tout le monde dans ces {{count}} discussions peut la lire.',
    showOthers: 'Ajouter d’autres cas et tâches',
    notInChat:
      '{{name, isolate}} n’est pas dans cette discussion : ces éléments ne seront pas transmis.',
    remainingItems:
      'Non inclus : {{items}} dans des discussions sans {{name, isolate}}.',
    recipientRequired: 'Choisissez à qui passer la relève.',
    itemsRequired:
      'Choisissez au moins un cas ou une tâche dans une discussion où figure cette personne.',
    tooManyItems:
      'Une relève contient au plus {{limit, number}} cas et {{limit, number}} tâches.',
    submit: 'Envoyer {{items}}',
    emptySubmit: 'Envoyer la relève',
    emptyTitle: 'Rien à transmettre',
    emptyBody: 'Vos discussions n’ont ni cas ouvert ni tâche à faire.',
  },
};
