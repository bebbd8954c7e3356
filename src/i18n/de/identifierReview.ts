export const identifierReview = {
  title: 'Ist die behandelte Person erkennbar?',
  body: 'Alle in {{chatTitle, isolate}} können das lesen. Lassen Sie Namen, Datumsangaben, Aktennummern, Orte und seltene Details weg, und decken Sie Gesichter und Etiketten auf Fotos ab.',
  findings: 'Das sieht nach identifizierenden Angaben aus: {{findings}}',
  finding: '„{{finding, isolate}}“',
  confirm: 'Niemand ist erkennbar',
  cancel: 'Weiter bearbeiten',
};
