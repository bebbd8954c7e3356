export const recordExport = {
  title: 'Export pour le dossier',
  select: 'Choisir pour exporter',
  selectedCount_one: '{{count}} sélectionné',
  selectedCount_many: '{{count}} sélectionnés',
  selectedCount_other: '{{count}} sélectionnés',
  selectionHint: 'Touchez les messages à exporter',
  exportSelection: 'Exporter',
  cancelSelection: 'Annuler la sélection',
  wholeCase:
    'Le cas et toutes ses réponses forment un PDF, avec noms, heures et corrections.',
  selection_one:
    '{{count}} message sélectionné forme un PDF, avec nom, heure et corrections.',
  selection_many:
    '{{count}} de messages sélectionnés forment un PDF, avec noms, heures et corrections.',
  selection_other:
    '{{count}} messages sélectionnés forment un PDF, avec noms, heures et corrections.',
  attachmentsOmitted:
    'Les documents et messages vocaux sont listés, mais pas inclus.',
  referenceHint: 'Un numéro de lit ou de dossier. Il figure sur chaque page.',
  referenceRequired:
    'Saisissez la référence patient, pour qu’aucune page ne soit mal classée.',
  severalCases:
    'Vous avez sélectionné plusieurs cas. Vérifiez qu’ils concernent le même patient.',
  includePhotos_one: 'Inclure {{count}} photo',
  includePhotos_many: 'Inclure {{count}} de photos',
  includePhotos_other: 'Inclure {{count}} photos',
  noConsent_one:
    'Aucun consentement du patient n’est consigné pour {{count}} photo.',
  noConsent_many:
    'Aucun consentement du patient n’est consigné pour {{count}} de photos.',
  noConsent_other:
    'Aucun consentement du patient n’est consigné pour {{count}} photos.',
  outdated:
    'Ce téléphone n’est pas synchronisé : des réponses ou corrections ultérieures peuvent manquer. Le PDF le signale.',
  unencrypted:
    'Le PDF n’est pas chiffré, et supprimer les messages ne le supprime pas. Ne l’envoyez qu’au dossier patient.',
  announced: 'Tout le monde dans la discussion verra que vous l’avez exporté.',
  notAllowedTitle: 'L’exportation est désactivée',
  notAllowedBody:
    'Votre établissement n’autorise pas les exports depuis Wardline.',
  emptyTitle: 'Rien à exporter',
  emptyBody:
    'Ces messages ne sont plus sur ce téléphone. Revenez en choisir d’autres.',
  pinTitle: 'Saisissez votre PIN pour exporter',
  creating: 'Création du PDF',
  incompleteTitle: 'Le PDF ne peut pas tout afficher',
  escapes:
    'Certains caractères (emoji, arabe, hébreu ou chinois, par exemple) apparaissent sous forme de codes comme [U+4E2D]. Vérifiez le PDF avant de le classer.',
  missingPhotos_one:
    '{{count}} photo n’est pas sur ce téléphone. Le PDF indique où elle manque.',
  missingPhotos_many:
    '{{count}} de photos ne sont pas sur ce téléphone. Le PDF indique où elles manquent.',
  missingPhotos_other:
    '{{count}} photos ne sont pas sur ce téléphone. Le PDF indique où elles manquent.',
  shareAnyway: 'Exporter quand même',
  tooLarge:
    'Ces photos sont trop volumineuses pour un seul PDF. Excluez-les, ou sélectionnez moins de messages.',
  outcomes: {
    shared: 'PDF exporté. Vérifiez qu’il est arrivé dans le dossier patient.',
    unannounced: 'PDF exporté, mais la discussion n’a pas pu en être informée.',
    cancelled: 'Rien n’a été exporté.',
  },
  notices: {
    case: {
      byYou: 'Vous avez exporté ce cas en PDF',
      byOther: '{{actor, isolate}} a exporté ce cas en PDF',
    },
    caseWithPhotos: {
      byYou: 'Vous avez exporté ce cas en PDF, avec photos',
      byOther: '{{actor, isolate}} a exporté ce cas en PDF, avec photos',
    },
    messages: {
      byYou_one: 'Vous avez exporté {{count}} message en PDF',
      byYou_many: 'Vous avez exporté {{count}} de messages en PDF',
      byYou_other: 'Vous avez exporté {{count}} messages en PDF',
      byOther_one: '{{actor, isolate}} a exporté {{count}} message en PDF',
      byOther_many: '{{actor, isolate}} a exporté {{count}} de messages en PDF',
      byOther_other: '{{actor, isolate}} a exporté {{count}} messages en PDF',
    },
    messagesWithPhotos: {
      byYou_one: 'Vous avez exporté {{count}} message en PDF, avec photos',
      byYou_many: 'Vous avez exporté {{count}} de messages en PDF, avec photos',
      byYou_other: 'Vous avez exporté {{count}} messages en PDF, avec photos',
      byOther_one:
        '{{actor, isolate}} a exporté {{count}} message en PDF, avec photos',
      byOther_many:
        '{{actor, isolate}} a exporté {{count}} de messages en PDF, avec photos',
      byOther_other:
        '{{actor, isolate}} a exporté {{count}} messages en PDF, avec photos',
    },
  },
  droppedAnnouncement: 'La discussion n’a pas été informée de votre export',
  pdf: {
    reference: 'Référence patient : {{reference}}',
    enteredReference: 'Référence patient (saisie à l’export) : {{reference}}',
    pageNumber: 'Page {{pageNumber}} sur {{pageCount}}',
    escapeNote:
      '[U+…] est le numéro Unicode d’un caractère non affichable ici. Lisez l’original dans Wardline.',
    missingPhoto: 'Non incluse : la photo n’est pas sur ce téléphone',
  },
};
