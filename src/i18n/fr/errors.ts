export const errors = {
  codes: {
    invalid_request:
      'Une saisie n’a pas été acceptée. Vérifiez-la et réessayez.',
    unsupported_version: 'Mettez Wardline à jour pour continuer.',
    invalid_control_event:
      'Cette modification n’a pas pu être vérifiée et n’a pas été faite. Réessayez.',
    invalid_signature:
      'Cette modification n’a pas pu être vérifiée et n’a pas été faite. Réessayez.',
    own_invite:
      'C’est votre propre code d’invitation. Envoyez-le plutôt à quelqu’un.',
    unauthenticated:
      'Le serveur n’a pas reconnu ce téléphone. Réessayez, et prévenez {{administrator}} si cela persiste.',
    invalid_code: 'Ce code est erroné ou a expiré. Vérifiez-le et réessayez.',
    session_replaced:
      'Votre numéro est désormais inscrit sur un autre téléphone.',
    session_revoked: 'Ce téléphone n’a plus accès à votre compte.',
    account_suspended:
      'Votre compte est suspendu. Contactez {{administrator}}.',
    registration_blocked:
      'Ce numéro ne peut pas s’inscrire ici. Contactez {{administrator}}.',
    registration_incomplete:
      'Terminez d’abord la configuration de votre compte.',
    not_connected: 'Cette personne doit d’abord faire partie de vos contacts.',
    not_member: 'Vous n’êtes plus membre de cette discussion.',
    not_admin: 'Seuls les admins du groupe peuvent le faire.',
    verification_required:
      'Cette communauté est réservée au personnel vérifié. Demandez à {{administrator}} de vérifier votre profil.',
    not_found: 'Ce n’est plus disponible.',
    request_timeout:
      'Votre connexion est trop lente pour le moment. Réessayez.',
    already_member: 'Cette personne est déjà dans le groupe.',
    conversation_closed: 'Ce groupe est fermé.',
    conversation_exists:
      'Cette personne doit d’abord confirmer votre nouveau téléphone.',
    group_full: 'Le groupe est complet',
    last_admin:
      'Un groupe a besoin d’un admin. Nommez d’abord une autre personne.',
    identity_mismatch:
      'Un contact a un nouveau téléphone. Confirmez son identité dans « Contacts », puis réessayez.',
    invalid_state: 'Cela a changé depuis l’ouverture. Vérifiez et réessayez.',
    recipient_unavailable:
      'Une personne choisie n’a pas de session Wardline ouverte. Joignez-la autrement.',
    recipient_unconfirmed:
      'Cette personne a un nouveau téléphone. Confirmez son identité avant de continuer.',
    stale_chain:
      'Quelqu’un a modifié cette discussion en même temps. Réessayez.',
    stale_epoch:
      'Quelqu’un a modifié cette discussion en même temps. Réessayez.',
    invite_invalid: 'L’invitation n’est plus valable',
    group_code_unknown:
      'Ce code ne correspond à aucun groupe. Vérifiez chaque caractère, ou collez le lien.',
    group_code_expired:
      'Ce code a expiré. Demandez-en un nouveau à l’admin du groupe.',
    group_code_revoked:
      'Ce code a été révoqué. Demandez-en un nouveau à l’admin du groupe.',
    group_code_used_up:
      'Ce code a atteint sa limite de personnes. Demandez-en un nouveau à l’admin du groupe.',
    payload_too_large: 'C’est trop volumineux pour être envoyé.',
    quota_exceeded:
      'Vous avez atteint votre limite de photos en attente sur le serveur. Réessayez quand vos collègues les auront reçues.',
    unsupported_media_type: 'Ce type de fichier ne peut pas être envoyé.',
    voice_unavailable:
      'Les appels ne sont pas disponibles. Demandez plutôt un nouveau SMS.',
    code_locked: 'Trop de codes erronés. Réessayez dans 15 minutes.',
    rate_limited: 'Réessayez plus tard',
    internal_error: 'Le serveur a rencontré un problème. Réessayez.',
    unavailable: 'Le serveur est indisponible. Réessayez dans un instant.',
  },
  limits: {
    deletionHold:
      'Ce numéro a été réinscrit récemment : le compte appartient peut-être à quelqu’un d’autre. Il pourra être supprimé dès qu’un contact aura confirmé ce téléphone, ou après 30 jours. Déconnectez-vous pour effacer Wardline sur ce téléphone, ou contactez {{administrator}}.',
    codeRequestsPerDay:
      'Wardline a envoyé tous les codes autorisés pour aujourd’hui. Réessayez demain, ou contactez {{administrator}}.',
    groupCodeCreationsPerDay:
      'Vous avez atteint la limite du jour pour les codes de groupe. Partagez un code existant, ou réessayez demain.',
    groupCodeGuessesPerHour: 'Trop de codes erronés. Réessayez dans une heure.',
    joinRequestsPerDay:
      'Vous avez atteint la limite du jour pour les demandes d’adhésion. Réessayez demain.',
    transferQuotaBytes:
      'Ce téléphone contient trop de données pour une migration. Supprimez des photos ou des documents dans « Stockage », puis réessayez.',
    transfersPerDay:
      'Vous avez lancé trop de migrations aujourd’hui. Réessayez demain.',
    smsCountries:
      'Impossible d’envoyer des codes vers ce pays. Utilisez un autre numéro, ou contactez {{administrator}}.',
    groupCreationsPerDay:
      'Vous avez atteint la limite du jour pour les nouveaux groupes. Réessayez demain, ou demandez à quelqu’un de le créer.',
    libraryDisabled:
      'Les nouveaux cas pédagogiques sont désactivés pour tout le monde. Pour toute question, contactez {{administrator}}.',
    libraryQuotaBytes:
      'Cette bibliothèque pédagogique est pleine. Un admin peut retirer d’anciens cas pour faire de la place.',
    maxLibraryEntryCount:
      'Cette bibliothèque pédagogique a atteint son nombre maximal de cas. Un admin peut en retirer d’anciens pour faire de la place.',
    maxProposalCount:
      'Trop de vos cas attendent un admin. Retirez-en un, ou demandez à un admin de les examiner.',
    libraryEntriesPerDay:
      'Vous avez atteint la limite du jour pour les cas pédagogiques. Réessayez demain.',
    reportsPerDay:
      'Vous avez atteint la limite du jour pour les signalements. Réessayez demain, ou contactez {{administrator}}.',
    unlistedSubjects:
      'Cette entrée a été retirée par {{administrator}}. Désactivez son affichage pour enregistrer, ou demandez-lui de l’autoriser de nouveau.',
    maxCreatedGroupCount:
      'Vous avez atteint votre limite de groupes. Fermez ou quittez un groupe que vous avez créé, puis réessayez.',
    controlEventsPerDay:
      'Vous avez atteint la limite du jour pour les nouvelles discussions et les modifications de groupe. Vous pouvez toujours envoyer des messages, retirer des membres et quitter des groupes.',
  },
  network: {
    unreachable:
      'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
  },
  unexpected:
    'Une erreur est survenue sur ce téléphone. Vérifiez qu’il reste de l’espace libre et réessayez.',
};
