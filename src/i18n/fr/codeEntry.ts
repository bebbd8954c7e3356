export const codeEntry = {
  title: 'Saisissez le code',
  code: 'Code à 6 chiffres',
  verify: 'Vérifier',
  resend: 'Renvoyer le code',
  call: 'Recevoir un appel',
  sentNotices: {
    sms: 'Un nouveau code est en route.',
    voice: 'Répondez à l’appel pour entendre votre code.',
  },
  failureTitles: {
    sms: 'Le SMS n’a pas pu être envoyé',
    voice: 'L’appel n’a pas pu être passé',
  },
  failureAdvice:
    'Un échec ne compte pas dans vos {{limit}} codes par heure. Vérifiez le numéro et réessayez. Si cela persiste, prévenez {{administrator}}.',
  descriptions: {
    pending: 'Nous envoyons un code au {{phone}}.',
    sms: 'Nous avons envoyé un code par SMS au {{phone}}.',
    voice: 'Nous appelons le {{phone}}.',
    failed: 'Nous n’avons pas pu joindre le {{phone}}.',
    unknown: 'Utilisez le code reçu au {{phone}}.',
  },
  inviteTitle: 'Il vous faut une invitation',
  inviteDescription:
    'Ici, Wardline est sur invitation. Saisissez le code que l’on vous a donné, ou collez l’invitation entière. Vous verrez mutuellement vos profils et numéros.',
  inviteAdvice: 'Personne pour vous inviter ? Contactez {{administrator}}.',
  rejectedTitle: 'Numéro non autorisé',
  rejectedDescription:
    'Le {{phone}} n’est pas autorisé sur Wardline. Essayez le numéro connu de votre établissement.',
  changeNumber: 'Utiliser un autre numéro',
  resendDelay: 'Pas de code ? Nouveau SMS ou appel possible dans {{countdown}}',
  lockout_one: 'Trop de codes erronés. Réessayez dans {{count}} minute.',
  lockout_many: 'Trop de codes erronés. Réessayez dans {{count}} de minutes.',
  lockout_other: 'Trop de codes erronés. Réessayez dans {{count}} minutes.',
};
