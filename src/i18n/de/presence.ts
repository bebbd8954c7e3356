export const presence = {
  departures: {
    signed_out: {
      title: 'Abgemeldet',
      text: 'Die Person hat sich abgemeldet, oder ihr Zugang wurde beendet. Ihre Nachrichten erreichen sie zurzeit nicht. Nutzen Sie einen anderen Weg.',
    },
    left: {
      title: 'Hat Wardline verlassen',
      text: 'Dieses Konto wurde gelöscht. Erreichen Sie die Person auf anderem Weg.',
    },
  },
  pendingSignOut: {
    title: 'Ihre Kontakte wissen es noch nicht',
    text: 'Sie erscheinen vielleicht noch als verfügbar oder in Bereitschaft, aber Nachrichten kommen nicht bei Ihnen an. Gehen Sie mit geöffnetem Wardline online, dann werden die anderen informiert.',
  },
};
