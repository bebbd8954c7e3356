export const safetyCode = {
  title: 'Code de sécurité',
  checked: 'Code contrôlé',
  checkedHint:
    'À activer quand tous les chiffres concordent. Se désactive si la personne change de téléphone.',
  compare: 'Comparer le code de sécurité',
  showOwn: 'Mon code de sécurité',
  ownPhone: 'Votre téléphone',
  phoneLabel: 'Téléphone de {{name, isolate}}',
  ownInstructions:
    'Lisez ces chiffres à la personne qui vérifie votre nouveau téléphone, face à face ou lors d’un appel où elle reconnaît votre voix.',
  newPhoneInstructions:
    'Demandez à {{name}} d’ouvrir « Contacts » sur le nouveau téléphone et de toucher « Mon code de sécurité ». Comparez face à face ou lors d’un appel où vous reconnaissez sa voix.',
  instructions:
    'Comparez ces chiffres à ceux que {{name}} voit pour vous, face à face ou lors d’un appel où vous reconnaissez sa voix.',
  explanation:
    'S’ils concordent, vos messages arrivent sur son téléphone sans intermédiaire. Sinon, n’envoyez aucune donnée de patient et prévenez {{administrator}}.',
};
