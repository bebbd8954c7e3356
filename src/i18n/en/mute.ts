export const mute = {
  mute: 'Mute',
  unmute: 'Unmute',
  muted: 'Muted',
  sheetTitle: 'Mute this chat',
  explanation:
    'Urgent messages, your jobs and mentions of you still alert you.',
  durations: {
    hour: 'For 1 hour',
    shift: 'For 8 hours',
    day: 'For 24 hours',
    week: 'For 1 week',
    indefinite: 'Until I unmute it',
  },
  mutedUntil: 'Muted until {{until}}',
} as const;
