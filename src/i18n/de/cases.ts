export const cases = {
  case: 'Fall',
  secondOpinion: 'Zweitmeinung',
  conclusion: 'Fazit',
  staleConclusion: 'Fazit nicht übernommen',
  staleConclusionNote:
    'Der Fall wurde möglicherweise abgeschlossen oder wieder geöffnet, bevor dies ankam.',
  conflictingConclusion: 'Konkurrierendes Fazit, nicht übernommen',
  deletedTitle: 'Gelöschter Fall',
  openThread: 'Verlauf öffnen',
  unreadThreads: 'Fälle mit ungelesenen Antworten',
  actionsLabel: 'Aktionen zum Fall',
  summaryCopied:
    'Zusammenfassung kopiert. Fügen Sie sie nur in die Patientenakte ein.',
  outdatedSummaryCopied:
    'Zusammenfassung kopiert, aber möglicherweise veraltet. Sie endet beim letzten Abgleich dieses Telefons.',
  reopened: 'Fall wieder geöffnet',
  reopeningQueued:
    'Sie sind offline. Die anderen sehen den Fall als abgeschlossen, bis Sie wieder online sind.',
  statuses: {
    unsent: 'Noch nicht gesendet',
    open: 'Offen',
    resolved: 'Abgeschlossen',
    earlier: 'Früher erstellt',
    deleted: 'Gelöscht',
  },
  actions: {
    resolve: 'Fall abschließen',
    reopen: 'Fall wieder öffnen',
    correct: 'Fallkarte korrigieren',
    take: 'Diesen Fall übernehmen',
    copySummary: 'Zusammenfassung kopieren',
    exportRecord: 'Für die Akte exportieren',
    secondOpinion: 'Zweitmeinung einholen',
    addToLibrary: 'In die Lehrsammlung',
    shareAgain: 'Fallkarte erneut teilen',
  },
  unsentNote:
    'Dieser Fall hat Ihr Telefon noch nicht verlassen. Andere sehen ihn erst, wenn er gesendet ist.',
  deletedNote:
    'Die Fallkarte wurde gelöscht, oder sie stammt von einer Person, die Sie blockiert haben. Die Antworten bleiben hier erhalten.',
  earlierNote:
    'Dieser Fall wurde vor Ihrem Beitritt erstellt, oder die Fallkarte ist nicht angekommen. Bitten Sie die Person, die ihn erstellt hat, oder einen Admin, sie erneut zu teilen.',
  shareAgainConfirmation: {
    title: 'Fallkarte erneut teilen?',
    body: 'Später beigetretene Mitglieder sehen die ganze Fallkarte mit Patientenkennung und Fotos. Frühere Antworten werden nicht geteilt.',
    confirmLabel: 'Erneut teilen',
  },
  sharedAgain: 'Fallkarte erneut geteilt',
  sharedWithoutPhotos_one:
    'Fallkarte ohne {{count}} Foto geteilt, das auf diesem Telefon fehlt',
  sharedWithoutPhotos_other:
    'Fallkarte ohne {{count}} Fotos geteilt, die auf diesem Telefon fehlen',
  sharedCopy: 'Erneut geteilt. Ursprünglich von {{name}}.',
  byline: '{{name, isolate}} · {{time}}',
  patient: 'Pat.: {{reference}}',
  privatePatient: 'Pat.: {{reference, isolate}} (nur für Sie sichtbar)',
  resolvedBy: 'Abgeschlossen von {{name, isolate}}',
  replyCount_one: '{{count}} Antwort',
  replyCount_other: '{{count}} Antworten',
  openNamedThread: 'Verlauf öffnen: {{title}}',
  unreadReplyCount_one: '{{count}} ungelesen',
  unreadReplyCount_other: '{{count}} ungelesen',
  threadName: 'Fall: {{title}}',
  withPatient: '{{reference, isolate}} · {{text}}',
  previews: {
    secondOpinion: 'Zweitmeinung: {{title}}',
    conclusion: 'Fazit: {{text}}',
    staleConclusion: 'Fazit nicht übernommen: {{text}}',
    resolved: 'Fall abgeschlossen',
  },
  fields: {
    title: 'Titel',
    question: 'Frage',
    situation: 'Situation',
    background: 'Hintergrund',
    assessment: 'Einschätzung',
    recommendation: 'Empfehlung',
    patientReference: 'Patientenkennung',
    tags: 'Schlagwörter',
  },
  library: {
    filters: 'Fälle filtern',
    mine: 'Meine',
    openTaskCount_one: '{{count}} offene Aufgabe',
    openTaskCount_other: '{{count}} offene Aufgaben',
    allChats: 'Alle Chats',
    chatFilter: 'Fälle anzeigen aus',
    emptyTitle: 'Noch keine Fälle',
    emptyBody:
      'Tippen Sie auf „Neuer Fall“ oder in einem Chat auf +. Jeder Fall hat einen eigenen Verlauf und erscheint hier.',
    noMatchTitle: 'Keine passenden Fälle',
    noMatchBody:
      'Versuchen Sie andere Wörter, oder entfernen Sie einen Filter.',
    tag: '#{{tag}}',
  },
  correction: {
    hint: 'Der Chat erfährt, was geändert wurde, und frühere Fassungen bleiben sichtbar. Ein weiteres Foto senden Sie im Verlauf.',
    notAllowed: 'Sie können diese Fallkarte jetzt nicht korrigieren.',
    emptyField: '(leer)',
    earlierReferences: 'Frühere Kennung: {{references, isolate}}',
    byline: 'Korrigiert · {{time}}',
    unsent:
      'Ihre Korrektur wurde nicht gesendet. Die anderen sehen noch die frühere Fallkarte.',
    discardConfirmation: {
      title: 'Diese Korrektur verwerfen?',
      body: 'Die Fallkarte bleibt unverändert.',
      confirmLabel: 'Verwerfen',
      cancelLabel: 'Weiter bearbeiten',
    },
    notice: {
      byYou: 'Sie haben die Fallkarte korrigiert',
      byOther: '{{actor, isolate}} hat die Fallkarte korrigiert',
    },
  },
  resolution: {
    hint: 'Was entschieden wurde und wie es weitergeht. Sie können den Fall später wieder öffnen.',
    required: 'Schreiben Sie das Fazit.',
    notAllowed:
      'Sie können diesen Fall jetzt nicht abschließen. Er wurde möglicherweise inzwischen abgeschlossen oder gelöscht.',
    discardConfirmation: {
      title: 'Dieses Fazit verwerfen?',
      body: 'Es wurde nichts gesendet, und Ihre Eingaben gehen verloren.',
      confirmLabel: 'Verwerfen',
      cancelLabel: 'Weiter bearbeiten',
    },
  },
};
