export const writeTime = {
  original: 'Written {{time}}, {{delay}} earlier',
  correction: 'Correction written {{time}}, {{delay}} before it was sent',
  prefix: 'Sent {{delay}} late:',
  seconds_one: '{{count}} s',
  seconds_other: '{{count}} s',
  minutes_one: '{{count}} min',
  minutes_other: '{{count}} min',
  hours_one: '{{count}} h',
  hours_other: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
} as const;
