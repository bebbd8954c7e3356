export const writeTime = {
  original: 'Geschrieben: {{time}}, {{delay}} früher',
  correction: 'Korrektur geschrieben: {{time}}, {{delay}} vor dem Senden',
  prefix: '{{delay}} verspätet gesendet:',
  seconds_one: '{{count}} Sek.',
  seconds_other: '{{count}} Sek.',
  minutes_one: '{{count}} Min.',
  minutes_other: '{{count}} Min.',
  hours_one: '{{count}} Std.',
  hours_other: '{{count}} Std.',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
};
