export const transfer = {
  title: 'Telefon wechseln',
  rowSubtitle: 'Alle Chats, Fälle und Fotos mitnehmen',
  rowInProgress: 'Ein Umzug läuft',
  introduction:
    'Alles in Wardline zieht Ende-zu-Ende-verschlüsselt auf Ihr neues Telefon um.',
  contentTitle: 'Nichts bleibt zurück',
  contentText:
    'Nachrichten, Fälle, Aufgaben, Tresor, Notizen, Entwürfe, Kontakte und Einstellungen.',
  colleaguesTitle: 'Ihre Kontakte müssen nichts tun',
  colleaguesText: 'Ihre Rollen und Sicherheitscodes bleiben gleich.',
  erasureTitle: 'Danach werden die Daten hier gelöscht',
  erasureText:
    'Nur die Daten von Wardline, und erst, wenn das neue Telefon alles hat.',
  start: 'Umzug starten',
  pinTitle: 'PIN eingeben',
  codeTitle: 'Geben Sie diesen Code auf dem neuen Telefon ein',
  codeDescription:
    'Öffnen Sie dort Wardline, bestätigen Sie Ihre Nummer und wählen Sie „Vom alten Telefon umziehen“. Der Code gilt eine Stunde.',
  codeLabel: 'Umzugscode',
  codeWarning:
    'Lesen Sie diesen Code niemandem vor und versenden Sie ihn nie. Niemand von Wardline oder der IT fragt danach.',
  confirmTitle: 'Ist das Ihr neues Telefon?',
  confirmDescription:
    'Dort wurde der Code eingegeben. Fahren Sie nur fort, wenn Sie es in der Hand haben: Es erhält alles und schreibt in Ihrem Namen.',
  newPhone: 'Neues Telefon',
  confirm: 'Ja, alles umziehen',
  reject: 'Nein, Umzug abbrechen',
  entryTitle: 'Umzugscode eingeben',
  entryDescription:
    'Öffnen Sie auf dem alten Telefon die Wardline-Einstellungen und wählen Sie „Telefon wechseln“. Fehlt der Eintrag, aktualisieren Sie zuerst Wardline.',
  entryHint: '{{digitCount, number}} von {{limit, number}} Ziffern',
  lengthError:
    'Der Code hat {{limit, number}} Ziffern. Sie haben {{digitCount, number}} eingegeben.',
  entryErrors: {
    no_offer:
      'Ihr altes Telefon zeigt keinen Code für diese Nummer, oder der Code ist abgelaufen. Starten Sie dort den Umzug.',
    wrong_code:
      'Das ist nicht der Code auf Ihrem alten Telefon. Prüfen Sie jede Zifferngruppe.',
    outdated_app:
      'Ihr altes Telefon hat eine neuere Wardline-Version. Aktualisieren Sie Wardline auf dem neuen Telefon und versuchen Sie es erneut.',
    insufficient_space:
      'Dieses Telefon braucht {{size}} mehr freien Speicher. Geben Sie Speicher frei und versuchen Sie es erneut.',
    corrupted: 'Unterwegs wurden Daten beschädigt. Starten Sie den Umzug neu.',
  },
  startFailureTitle: 'Der Umzug konnte nicht starten',
  waitTitle: 'Bestätigen Sie auf dem alten Telefon',
  waitDescription: 'Es fragt, ob dieses Telefon Ihnen gehört.',
  thisPhone: 'Dieses Telefon',
  progressTitle: 'Alles zieht um',
  progressDescription:
    'Lassen Sie Wardline auf beiden Telefonen geöffnet, möglichst im WLAN. Während des letzten Schritts warten neue Nachrichten.',
  progressLabel: 'Fortschritt des Umzugs',
  percentage: '{{percentage, number}} %',
  estimating: 'Restzeit wird berechnet…',
  paused: 'Angehalten',
  underOneMinute: 'Weniger als eine Minute',
  minutesLeft_one: 'Noch etwa {{count}} Minute',
  minutesLeft_other: 'Noch etwa {{count}} Minuten',
  hoursLeft_one: 'Noch etwa {{count}} Stunde',
  hoursLeft_other: 'Noch etwa {{count}} Stunden',
  connecting: 'Verbindungsaufbau…',
  waiting: 'Warten auf Ihr altes Telefon…',
  cancelling: 'Wird abgebrochen…',
  keepWorking:
    'Sie können zurückgehen und Wardline bis zum letzten Schritt nutzen.',
  retryCauses: {
    network:
      'Keine Verbindung. Der Umzug geht von selbst weiter, sobald es eine gibt.',
    server:
      'Der Server ist nicht bereit, Wardline versucht es weiter. Meldet Ihr anderes Telefon den Umzug als abgeschlossen, brechen Sie nicht ab, sondern wenden Sie sich an {{administrator}}.',
    storage:
      'Der Speicher dieses Telefons ist voll. Geben Sie etwas frei, dann geht der Umzug von selbst weiter.',
  },
  cancel: 'Umzug abbrechen',
  cancelConfirmation: {
    title: 'Umzug abbrechen?',
    body: 'Ihr altes Telefon behält alles und funktioniert weiter. Die Kopie auf dem neuen Telefon wird gelöscht.',
    confirmLabel: 'Ja, abbrechen',
    cancelLabel: 'Umzug fortsetzen',
  },
  finalStepConfirmation: {
    title: 'Umzug abschließen?',
    body: 'Ihre Fotos und Dateien sind auf dem neuen Telefon. Für den letzten Schritt stellt Wardline auf dem alten den Betrieb ein. Wählen Sie „Später“, wird der Umzug beim nächsten Sperren von Wardline abgeschlossen.',
    confirmLabel: 'Jetzt abschließen',
    cancelLabel: 'Später',
  },
  abortTitle: 'Es ist nichts umgezogen',
  abortReasons: {
    cancelled:
      'Sie haben den Umzug abgebrochen. Alles ist noch auf Ihrem alten Telefon.',
    cancelled_offline:
      'Sie haben den Umzug ohne Verbindung abgebrochen. Brechen Sie ihn daher auch auf dem anderen Telefon ab. Alles ist noch auf Ihrem alten Telefon.',
    ended:
      'Der Umzug wurde auf dem anderen Telefon abgebrochen, die Zeit ist abgelaufen, oder Ihre Nummer wurde erneut bestätigt. Auf Ihrem alten Telefon wurde dabei nichts gelöscht.',
    corrupted:
      'Daten fehlten oder wurden unterwegs verändert und daher abgelehnt. Alles ist noch auf Ihrem alten Telefon.',
    outdated_app:
      'Ihr altes Telefon hat eine neuere Wardline-Version. Aktualisieren Sie Wardline auf dem neuen Telefon und versuchen Sie es erneut.',
    failed:
      'Der Umzug ist fehlgeschlagen. Alles ist noch auf Ihrem alten Telefon. Passiert das wieder, wenden Sie sich an {{administrator}}.',
  },
  retry: 'Erneut versuchen',
  dismiss: 'Nicht jetzt',
  completeTitle: 'Alles ist auf diesem Telefon',
  completeBody:
    'Ihr altes Telefon löscht seine Kopie, sobald Wardline dort geöffnet und online ist. Prüfen Sie das, bevor Sie es weitergeben.',
  completeAction: 'Wardline öffnen',
};
