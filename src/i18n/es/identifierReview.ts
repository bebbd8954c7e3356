export const identifierReview = {
  title: '¿Podría esto identificar al paciente?',
  body: 'Todo el mundo en {{chatTitle, isolate}} puede leerlo. Omita nombres, fechas, números de historia, lugares y detalles poco comunes, y tape caras y etiquetas en las fotos.',
  findings: 'Parecen datos identificativos: {{findings}}',
  finding: '«{{finding, isolate}}»',
  confirm: 'Nada lo identifica',
  cancel: 'Seguir editando',
};
