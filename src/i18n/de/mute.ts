export const mute = {
  mute: 'Ton aus',
  unmute: 'Ton an',
  muted: 'Stumm',
  sheetTitle: 'Diesen Chat stummschalten',
  explanation:
    'Bei dringenden Nachrichten, Ihren Aufgaben und Erwähnungen werden Sie weiterhin benachrichtigt.',
  durations: {
    hour: 'Für 1 Stunde',
    shift: 'Für 8 Stunden',
    day: 'Für 24 Stunden',
    week: 'Für 1 Woche',
    indefinite: 'Bis ich es ändere',
  },
  mutedUntil: 'Stumm bis {{until}}',
};
