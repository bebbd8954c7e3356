export const secondOpinion = {
  chooseChat: 'À qui demander ?',
  submit: 'Envoyer pour second avis',
  explanation:
    'Seul ce que vous voyez ici est envoyé. Vérifiez le texte, et touchez chaque photo pour masquer ce qui identifie le patient.',
  keepReference: 'Garder la référence patient',
  includeFiles: 'Inclure les photos et documents du fil',
  includeFilesHint:
    'Ils sont envoyés tels quels et peuvent identifier le patient.',
  fileNotes: {
    notStored: 'Pas sur ce téléphone',
    noConsent: 'Aucun consentement consigné',
    hasReference: 'Contient la référence patient',
  },
  missingFile:
    'Une photo ou un document coché n’est pas sur ce téléphone. Décochez-le pour envoyer le reste.',
  sourceCorrected:
    'La fiche d’origine a été corrigée depuis que vous avez commencé. Vérifiez-la avant d’envoyer.',
  linkedCases: 'Cas liés',
  originalLink: 'Cas d’origine : {{chatTitle, isolate}}',
  referralLink: 'Second avis : {{chatTitle, isolate}}',
  post: 'Publier dans le cas d’origine',
  postTitle: 'Publier dans le cas d’origine ?',
  postDestination: '{{caseLabel}}, dans {{chatTitle, isolate}}',
  postHint:
    'Si la personne qui l’a écrit le corrige ou le supprime, la copie change aussi.',
  posted: 'Copié dans le cas d’origine',
  referenceWarning:
    'Ceci contient encore tout ou partie de la référence patient.',
  referenceConfirmation: {
    title: 'Envoyer avec la référence patient ?',
    body: 'Le texte contient encore tout ou partie de la référence patient. Les personnes de l’autre discussion la verront.',
    confirmLabel: 'Envoyer quand même',
    cancelLabel: 'Continuer à modifier',
  },
  unavailableTitle: 'Ce cas n’est plus disponible',
  unavailableBody: 'Sa fiche a été supprimée. Revenez publier un nouveau cas.',
  outOfDate:
    'Ces détails sont peut-être obsolètes : ce téléphone a pu manquer une correction. Vérifiez-les avant d’envoyer.',
  missingPhotos_one:
    '{{count}} photo n’est pas sur ce téléphone et ne sera pas envoyée.',
  missingPhotos_many:
    '{{count}} de photos ne sont pas sur ce téléphone et ne seront pas envoyées.',
  missingPhotos_other:
    '{{count}} photos ne sont pas sur ce téléphone et ne seront pas envoyées.',
};
