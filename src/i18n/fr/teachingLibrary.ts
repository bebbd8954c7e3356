export const teachingLibrary = {
  title: 'Bibliothèque pédagogique',
  listLabel: 'Bibliothèques pédagogiques',
  browse_one: 'Lire {{count}} cas pédagogique',
  browse_many: 'Parcourir {{count}} de cas pédagogiques',
  browse_other: 'Parcourir {{count}} cas pédagogiques',
  caseCount_zero: 'Aucun cas',
  caseCount_one: '{{count}} cas',
  caseCount_many: '{{count}} de cas',
  caseCount_other: '{{count}} cas',
  reviewCount_one: '{{count}} à examiner',
  reviewCount_many: '{{count}} à examiner',
  reviewCount_other: '{{count}} à examiner',
  awaitingReview_one:
    '{{count}} cas est proposé pour la bibliothèque pédagogique.',
  awaitingReview_many:
    '{{count}} de cas sont proposés pour la bibliothèque pédagogique.',
  awaitingReview_other:
    '{{count}} cas sont proposés pour la bibliothèque pédagogique.',
  review: 'Examiner',
  search: 'Rechercher des cas pédagogiques',
  emptyTitle: 'Aucun cas pédagogique',
  emptyBody:
    'Résolvez un de vos cas, puis choisissez « Ajouter à la bibliothèque » dans son menu. Les personnes arrivées plus tard pourront aussi le lire.',
  noMatchTitle: 'Aucun cas pédagogique correspondant',
  noMatchBody: 'Essayez moins de mots, ou un autre nom de la pathologie.',
  outOfDate:
    'Ce téléphone a manqué des modifications de ce groupe : des cas peuvent manquer tant qu’aucun admin n’est en ligne.',
  caseTitle: 'Cas pédagogique',
  byline: 'Par {{name, isolate}} · {{date}}',
  formerMember: 'un ancien membre',
  consentNote:
    'La personne qui l’a proposé a confirmé le consentement du patient à un usage pédagogique.',
  outdated: 'Peut-être erroné : l’original a changé',
  outdatedNote:
    'Le cas d’origine a été corrigé, rouvert ou supprimé après cette copie. Ne vous fiez ni aux doses ni à la conclusion de la copie.',
  proposed: 'En attente d’un admin',
  needsReview: 'À examiner par vous',
  reviewNote:
    'Vérifiez que rien n’identifie le patient. Une fois accepté, le cas sera lisible par tous les membres actuels et futurs de ce groupe.',
  pollVotes_one: '{{count}} vote',
  pollVotes_many: '{{count}} de votes',
  pollVotes_other: '{{count}} votes',
  unavailableTitle: 'Ce cas pédagogique n’est plus disponible',
  unavailableBody:
    'Il a été retiré, aucun admin ne l’a accepté sous 30 jours, ou le serveur ne l’a plus.',
  accept: 'Accepter ce cas',
  accepted: 'Ajouté à la bibliothèque pédagogique',
  withdraw: 'Retirer de la bibliothèque',
  decline: 'Refuser',
  remove: 'Retirer de la liste',
  withdrawn: 'Cas pédagogique retiré',
  withdrawConfirmation: {
    title: 'Retirer ce cas pédagogique ?',
    body: 'Il est supprimé pour tout le monde, avec ses photos. Le cas d’origine reste dans la discussion.',
    confirmLabel: 'Retirer',
  },
  form: {
    explanation:
      'Tout le monde dans {{chatTitle, isolate}} peut lire cette copie, y compris les personnes arrivées plus tard. Elle reste jusqu’à son retrait par vous ou un admin, même si les messages de la discussion sont supprimés.',
    outOfDate:
      'Ce téléphone a manqué une partie de la discussion : les détails, la conclusion et les résultats des sondages ont pu changer.',
    sourceChanged:
      'Le cas a changé depuis que vous avez commencé cette copie, qui ne contient pas la modification.',
    compared: 'J’ai vérifié',
    compareFirst: 'Le cas a changé. Comparez-le d’abord à cette copie.',
    conclusionRequired: 'Indiquez ce que ce cas enseigne.',
    includePoll: 'Inclure les résultats de ce sondage',
    tooManyPolls: 'Incluez {{limit}} sondages au plus.',
    consent: 'Le patient a consenti à cet usage pédagogique',
    consentRequired: 'Confirmez d’abord le consentement du patient.',
    submitAsAdmin: 'Ajouter à la bibliothèque',
    submit: 'Envoyer aux admins',
    submitted: 'Envoyé. Un admin décidera de son ajout.',
    unavailableTitle: 'Ce cas ne peut pas être ajouté',
    unavailableBody:
      'Il a été rouvert, ou sa fiche ou sa conclusion a été supprimée.',
  },
  notices: {
    proposed: {
      byYou: 'Vous avez proposé un cas pour la bibliothèque pédagogique',
      byOther:
        '{{actor, isolate}} a proposé un cas pour la bibliothèque pédagogique',
    },
    accepted: {
      byYou: 'Vous avez ajouté un cas à la bibliothèque pédagogique',
      byOther:
        '{{actor, isolate}} a ajouté un cas à la bibliothèque pédagogique',
    },
    declined: {
      byYou: 'Vous avez refusé un cas pour la bibliothèque pédagogique',
      byOther:
        '{{actor, isolate}} a refusé votre cas pour la bibliothèque pédagogique',
    },
    outdated: {
      byYou:
        'Un cas a changé : sa copie pédagogique est peut-être erronée. Retirez la copie et ajoutez-la de nouveau',
      byOther:
        'Un cas a changé : sa copie pédagogique est peut-être erronée. Retirez la copie et ajoutez-la de nouveau',
    },
    withdrawn: {
      byYou: 'Vous avez retiré un cas de la bibliothèque pédagogique',
      byOther:
        '{{actor, isolate}} a retiré un cas de la bibliothèque pédagogique',
    },
  },
  droppedAction: 'Le cas n’a pas été ajouté à la bibliothèque pédagogique',
};
