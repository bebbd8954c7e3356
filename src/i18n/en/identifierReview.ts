export const identifierReview = {
  title: 'Could this identify the patient?',
  body: 'Everyone in {{chatTitle, isolate}} can read it. Leave out names, dates, record numbers, places and rare details, and cover faces and labels in photos.',
  findings: 'These look like identifiers: {{findings}}',
  finding: '“{{finding, isolate}}”',
  confirm: 'Nothing identifies them',
  cancel: 'Keep editing',
} as const;
