export const caseSummary = {
  chat: 'Discussion : {{title}}',
  status: 'Statut : {{status}}',
  statusAtLastSync: 'Statut à la dernière synchronisation : {{status}}',
  unknownStatus: 'Inconnu',
  lastSync: 'Dernière synchronisation complète : {{time}}',
  syncCaveats: {
    unsynced:
      'Peut-être obsolète : ce téléphone n’est pas synchronisé. Toute réponse, correction ou conclusion ultérieure est absente.',
    not_member:
      'Peut-être obsolète : ce téléphone n’est plus dans la discussion. Toute réponse, correction ou conclusion ultérieure est absente.',
  },
  cardUnavailable:
    'La fiche n’est pas disponible. Des réponses antérieures peuvent manquer.',
  postedEarlier:
    'Publié par {{author, isolate}}. Des réponses antérieures peuvent manquer.',
  posted: 'Publié par {{author}}, {{time}}',
  sharedAgain: 'Repartagé par {{author}}, {{time}}',
  originalCase: 'Second avis sur un cas de : {{source}}',
  referral:
    'Second avis demandé à {{chatTitle, isolate}}. Seules les réponses publiées dans ce cas sont incluses.',
  field: '{{label}} : {{value}}',
  selection: 'Messages sélectionnés',
  caseSelection: 'Messages sélectionnés du cas : {{title}}',
  selectionCaveat:
    'Ceci est une sélection. Les messages antérieurs et ultérieurs ne sont pas inclus.',
  omission_one: '{{count}} message omis ici (non sélectionné)',
  omission_many: '{{count}} de messages omis ici (non sélectionnés)',
  omission_other: '{{count}} messages omis ici (non sélectionnés)',
  repliesOmitted: '[Les réponses à ce cas ne sont pas incluses]',
  hiddenMessages_one:
    'Incomplet : {{count}} message omis (expiration, suppression de ce téléphone ou personne bloquée).',
  hiddenMessages_many:
    'Incomplet : {{count}} de messages omis (expiration, suppression de ce téléphone ou personne bloquée).',
  hiddenMessages_other:
    'Incomplet : {{count}} messages omis (expiration, suppression de ce téléphone ou personne bloquée).',
  logGap:
    'Peut-être incomplet : ce téléphone a manqué des messages de cette discussion.',
  marks: {
    conclusion: 'conclusion',
    staleConclusion: 'conclusion en conflit, non appliquée',
    forwarded: 'transféré, écrit par {{author}}, {{time}}',
    forwardedWithSource:
      'transféré, écrit par {{author}}, {{time}} dans {{source, isolate}}',
    urgent: 'urgent',
    urgencyWithdrawn: 'urgence levée',
    corrected: 'corrigé {{time}}',
    correctedByMember: 'corrigé par {{name, isolate}} {{time}}',
    unsent: 'non envoyé',
  },
  quote: 'En réponse à {{author, isolate}} : « {{snippet}} »',
  correctedQuote:
    'En réponse à {{author, isolate}} : « {{snippet}} » (corrigé depuis)',
  unavailableQuote: 'En réponse à un message indisponible',
  photos_one: 'Photos : {{count}}, non incluse',
  photos_many: 'Photos : {{count}}, non incluses',
  photos_other: 'Photos : {{count}}, non incluses',
  consent_one: 'Consentement du patient consigné pour {{count}} photo',
  consent_many: 'Consentement du patient consigné pour {{count}} de photos',
  consent_other: 'Consentement du patient consigné pour {{count}} photos',
  noConsent_one: 'Aucun consentement consigné pour {{count}} photo',
  noConsent_many: 'Aucun consentement consigné pour {{count}} de photos',
  noConsent_other: 'Aucun consentement consigné pour {{count}} photos',
  photoCaption:
    'Photo {{position}} sur {{photoCount}}, de {{author}}, {{time}}',
  photoConsent: 'Consentement du patient consigné',
  noPhotoConsent: 'Aucun consentement consigné',
  unsupportedAction:
    'A peut-être subi une modification que cette version de Wardline ne peut pas afficher.',
  earlierRevision: '[Avant correction : {{text}}]',
  deletedRevision: '[Avant correction : supprimé de ce téléphone]',
  unsentCorrection: '[Correction non envoyée : {{text}}]',
  unsentDeletion: '[Suppression non envoyée]',
  notAcknowledged: 'Personne n’a acquitté',
  acknowledged: 'Acquitté {{time}} {{name, isolate}}',
  reaction: 'Réaction {{reaction}} : {{people}}',
  earlierReaction: 'Réaction {{reaction}} avant correction : {{people}}',
  earlierReactionToText:
    'Réaction {{reaction}} avant correction, à « {{text}} » : {{people}}',
  emojiNames: {
    '👍': 'pouce levé',
    '✅': 'fait',
    '❤️': 'cœur',
    '🙏': 'merci',
    '😮': 'surprise',
    '❓': 'question',
  },
  reopening: '{{time}} {{actor, isolate}} a rouvert le cas',
  staleReopening:
    '{{time}} {{actor, isolate}} a tenté de rouvrir le cas sans avoir vu sa dernière conclusion. Le cas est resté résolu',
  footer: 'Copié depuis Wardline par {{author}}, {{time}}',
  exportFooter: 'Exporté depuis Wardline par {{author}}, {{time}}',
};
