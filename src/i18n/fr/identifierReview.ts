export const identifierReview = {
  title: 'Cela peut-il identifier le patient ?',
  body: 'Tout le monde dans {{chatTitle, isolate}} peut le lire. Omettez noms, dates, numéros de dossier, lieux et détails rares, et masquez visages et étiquettes sur les photos.',
  findings: 'Ceci ressemble à des données identifiantes : {{findings}}',
  finding: '« {{finding, isolate}} »',
  confirm: 'Rien ne l’identifie',
  cancel: 'Continuer à modifier',
};
