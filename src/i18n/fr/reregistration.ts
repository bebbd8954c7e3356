export const reregistration = {
  title: 'Le numéro de {{name, isolate}} est sur un nouveau téléphone',
  advice:
    'Un numéro peut être volé ou réattribué. Vérifiez l’identité de la personne par un autre moyen, en personne ou par le standard, par exemple. Vos messages attendent votre confirmation.',
  needsConfirmation: 'Nouveau téléphone. Confirmez d’abord son identité.',
  claimedName: 'Nom saisi sur le nouveau téléphone',
  setupIncomplete:
    'Vous pourrez confirmer une fois le nouveau téléphone configuré.',
  confirmerTitle: '{{name, isolate}} doit confirmer votre nouveau téléphone',
  confirmerText:
    'La demande figure dans ses contacts. Vous pourrez échanger des messages après sa confirmation.',
  lostTitle_one: '{{count}} personne ne fait plus partie de vos contacts',
  lostTitle_many: '{{count}} de personnes ne font plus partie de vos contacts',
  lostTitle_other: '{{count}} personnes ne font plus partie de vos contacts',
  lostText:
    'Ces personnes ont aussi changé de téléphone, ou n’ont pas reconnu le vôtre. Pour reprendre contact, invitez-les depuis « Contacts » ou trouvez-les dans l’annuaire.',
  dismiss: 'Compris',
  demotionOffer:
    '{{name, isolate}} a reçu le rôle d’admin de {{title, isolate}} pendant votre changement de téléphone. Vous êtes de nouveau admin.',
  keepAdmin: 'Laisser admin',
  demoteAdmin: 'Retirer le rôle d’admin',
  rejectedPeer:
    'Vous n’êtes plus en contact avec {{name}} : vos messages attendent. Pour reprendre contact, envoyez-lui une invitation depuis « Contacts », puis confirmez son téléphone.',
  pendingTitle: 'Vos collègues doivent encore confirmer votre identité',
  pendingColleagues_one:
    '{{count}} collègue doit confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleagues_many:
    '{{count}} de collègues doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleagues_other:
    '{{count}} collègues doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingGroups_one:
    '{{count}} groupe doit confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingGroups_many:
    '{{count}} de groupes doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingGroups_other:
    '{{count}} groupes doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleaguesAndOneGroup_one:
    '{{count}} collègue et 1 groupe doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleaguesAndOneGroup_many:
    '{{count}} de collègues et 1 groupe doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleaguesAndOneGroup_other:
    '{{count}} collègues et 1 groupe doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleaguesAndGroups_one:
    '{{count}} collègue et {{groupCount}} groupes doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleaguesAndGroups_many:
    '{{count}} de collègues et {{groupCount}} groupes doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
  pendingColleaguesAndGroups_other:
    '{{count}} collègues et {{groupCount}} groupes doivent confirmer votre nouveau téléphone. Chaque discussion revient après confirmation, sans ses anciens messages.',
};
