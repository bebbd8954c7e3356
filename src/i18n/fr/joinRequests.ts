export const joinRequests = {
  title: 'Demandes d’adhésion',
  waiting_one: '{{count}} personne veut adhérer',
  waiting_many: '{{count}} de personnes veulent adhérer',
  waiting_other: '{{count}} personnes veulent adhérer',
  emptyTitle: 'Personne n’attend',
  emptyBody:
    'Les personnes qui demandent à rejoindre vos groupes s’affichent ici.',
  disclosure:
    'Les personnes que vous approuvez liront les nouveaux messages et les tâches à faire, avec leurs références patient.',
  section: 'Pour {{groups}}',
  reviewSection: 'À vérifier d’abord : pour {{groups}}',
  warnings: {
    other_admin:
      'Ce téléphone n’a pas créé le code et ne peut pas vérifier la demande. N’approuvez qu’une personne que vous attendez.',
    code_revoked: 'Envoyée avec un code révoqué depuis.',
    repeated: 'Nouvelle demande après un refus ou un retrait.',
    unconfirmed_key:
      'Ce numéro est sur un nouveau téléphone non confirmé. Un numéro peut être volé ou réattribué : vérifiez l’identité de la personne par un autre moyen.',
    invalid:
      'Cette demande ne correspond pas à votre code et ne peut pas être approuvée. Refusez-la et prévenez {{administrator}}.',
  },
  knownAs: 'Vous connaissiez ce numéro sous le nom de {{name, isolate}}',
  approve: 'Approuver',
  approveNamed: 'Approuver {{name}}',
  approveTitle: 'Approuver {{name}} ?',
  decline: 'Refuser',
  declineNamed: 'Refuser {{name}}',
  approveAll: 'Tout approuver ({{requestCount}})',
  approveAllTitle_one: 'Approuver {{count}} personne ?',
  approveAllTitle_many: 'Approuver {{count}} de personnes ?',
  approveAllTitle_other: 'Approuver {{count}} personnes ?',
  approveAllBody:
    'Ces personnes deviendront vos contacts. Dans les groupes demandés, elles liront les nouveaux messages et les tâches à faire, avec leurs références patient.',
  selfDeclared_one:
    '{{count}} profil est autodéclaré. Quiconque a obtenu le code a pu saisir ce nom.',
  selfDeclared_many:
    '{{count}} de profils sont autodéclarés. Quiconque a obtenu le code a pu saisir ces noms.',
  selfDeclared_other:
    '{{count}} profils sont autodéclarés. Quiconque a obtenu le code a pu saisir ces noms.',
  excluded_one: 'Exclut {{count}} demande à traiter à part',
  excluded_many: 'Exclut {{count}} de demandes à traiter une par une',
  excluded_other: 'Exclut {{count}} demandes à traiter une par une',
  approveSuccess_one: '{{count}} personne ajoutée',
  approveSuccess_many: '{{count}} de personnes ajoutées',
  approveSuccess_other: '{{count}} personnes ajoutées',
  notAdmitted_one:
    '{{count}} personne n’a pas pu être ajoutée à tous les groupes.',
  notAdmitted_many:
    '{{count}} de personnes n’ont pas pu être ajoutées à tous les groupes.',
  notAdmitted_other:
    '{{count}} personnes n’ont pas pu être ajoutées à tous les groupes.',
  noCapacity_one:
    'Il n’y a plus de place dans {{groups}}. {{count}} personne attend.',
  noCapacity_many:
    'Il n’y a plus de place dans {{groups}}. {{count}} de personnes attendent.',
  noCapacity_other:
    'Il n’y a plus de place dans {{groups}}. {{count}} personnes attendent.',
  declineAll: 'Tout refuser',
  declineAllTitle_one: 'Refuser {{count}} demande ?',
  declineAllTitle_many: 'Refuser {{count}} de demandes ?',
  declineAllTitle_other: 'Refuser {{count}} demandes ?',
  declineAllBody:
    'Ces personnes sauront qu’elles n’ont pas été ajoutées, et pourront redemander.',
  own: {
    pending_one: 'En attente pour {{count}} groupe',
    pending_many: 'En attente pour {{count}} de groupes',
    pending_other: 'En attente pour {{count}} groupes',
    declined_one: 'Adhésion refusée pour {{count}} groupe',
    declined_many: 'Adhésion refusée pour {{count}} de groupes',
    declined_other: 'Adhésion refusée pour {{count}} groupes',
    codeFrom: 'Code de {{name, isolate}}',
    withdrawConfirmation: {
      title: 'Un admin doit encore vous approuver',
      body: 'Les groupes apparaîtront dans « Discussions » après votre ajout.',
      confirmLabel: 'Retirer la demande',
      cancelLabel: 'Continuer d’attendre',
    },
    withdrawSuccess: 'Demande retirée',
    dismissConfirmation: {
      title: 'Un admin a refusé votre demande',
      body: 'S’il s’agit d’une erreur, parlez-lui et saisissez de nouveau le code.',
      confirmLabel: 'Masquer',
    },
    dismissSuccess: 'Masqué',
  },
  placement: {
    title: 'Stage terminé',
    offer_one: 'Revoir {{count}} personne à retirer',
    offer_many: 'Revoir {{count}} de personnes à retirer',
    offer_other: 'Revoir {{count}} personnes à retirer',
    explanation:
      'Retire les personnes sélectionnées de {{groups}}. Celles que vous décochez restent.',
    keepAll: 'Garder tout le monde',
    keepConfirmation: {
      title: 'Garder tout le monde dans ces groupes ?',
      body: 'Ces personnes continueront de lire les nouveaux messages, et la question ne sera plus posée aux admins.',
      confirmLabel: 'Garder tout le monde',
    },
    keepSuccess: 'Tout le monde reste',
    emptyTitle: 'Plus personne à retirer',
  },
};
