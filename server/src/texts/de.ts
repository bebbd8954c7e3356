export const de = {
  sms: {
    code: 'Ihr Wardline-Code: {{code}}. Er gilt {{minuteCount}} Minuten. Geben Sie ihn nie weiter.',
    urgent: 'Sie haben eine dringende Nachricht. Öffnen Sie jetzt Wardline.',
    unread:
      'Ihre dringende Wardline-Nachricht wurde nach 5 Minuten noch nicht gelesen. Rufen Sie die Person an.',
    reminder:
      'Eine Nachricht wartet auf Sie. Öffnen Sie Wardline, um sie zu empfangen.',
    test: 'Dies ist Ihr Probealarm von Wardline. So erfahren Sie von dringenden Nachrichten.',
  },
  joinPage: {
    title: 'Einer Gruppe bei Wardline beitreten',
    introduction:
      'Wardline ist der verschlüsselte Messenger für medizinische Fachkräfte. Über jede Beitrittsanfrage entscheidet ein Admin.',
    open: 'In Wardline öffnen',
    manualEntry:
      'Oder wählen Sie unter „Kontakte“ die Option „Gruppe beitreten“ und geben Sie diesen Code ein:',
    incomplete:
      'Dieser Link ist unvollständig. Lassen Sie ihn sich erneut senden.',
    noScript:
      'Kopieren Sie die Adresse dieser Seite und fügen Sie sie in Wardline unter „Kontakte“ bei „Gruppe beitreten“ ein.',
    installTitle: 'Neu bei Wardline?',
    install: 'Installieren Sie die App und öffnen Sie dann diesen Link erneut.',
    download: 'Wardline herunterladen',
    noDownloadUrl:
      'Wo es die App gibt, steht in der Nachricht mit diesem Link.',
  },
};
