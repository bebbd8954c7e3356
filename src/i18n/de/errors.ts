export const errors = {
  codes: {
    invalid_request:
      'Eine Eingabe wurde nicht akzeptiert. Prüfen Sie sie und versuchen Sie es erneut.',
    unsupported_version: 'Aktualisieren Sie Wardline, um fortzufahren.',
    invalid_control_event:
      'Die Änderung ließ sich nicht prüfen und wurde nicht vorgenommen. Versuchen Sie es erneut.',
    invalid_signature:
      'Die Änderung ließ sich nicht prüfen und wurde nicht vorgenommen. Versuchen Sie es erneut.',
    own_invite:
      'Das ist Ihr eigener Einladungscode. Senden Sie ihn an jemand anderen.',
    unauthenticated:
      'Der Server hat dieses Telefon nicht erkannt. Versuchen Sie es erneut. Passiert das öfter, informieren Sie {{administrator}}.',
    invalid_code:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn und versuchen Sie es erneut.',
    session_replaced:
      'Ihre Nummer ist jetzt auf einem anderen Telefon registriert.',
    session_revoked: 'Dieses Telefon hat keinen Zugriff mehr auf Ihr Konto.',
    account_suspended:
      'Ihr Konto ist gesperrt. Wenden Sie sich an {{administrator}}.',
    registration_blocked:
      'Diese Nummer kann hier nicht registriert werden. Wenden Sie sich an {{administrator}}.',
    registration_incomplete: 'Richten Sie zuerst Ihr Konto fertig ein.',
    not_connected: 'Sie müssen zuerst mit dieser Person vernetzt sein.',
    not_member: 'Sie sind nicht mehr Mitglied dieses Chats.',
    not_admin: 'Das können nur die Admins der Gruppe.',
    verification_required:
      'Diese Community ist für verifizierte Fachkräfte. Bitten Sie {{administrator}}, Ihr Profil zu verifizieren.',
    not_found: 'Das ist nicht mehr verfügbar.',
    request_timeout:
      'Ihre Verbindung ist gerade zu langsam. Versuchen Sie es erneut.',
    already_member: 'Diese Person ist bereits in der Gruppe.',
    conversation_closed: 'Diese Gruppe ist geschlossen.',
    conversation_exists:
      'Diese Person muss zuerst Ihr neues Telefon bestätigen.',
    group_full: 'Die Gruppe ist voll',
    last_admin:
      'Eine Gruppe braucht einen Admin. Ernennen Sie zuerst jemand anderen.',
    identity_mismatch:
      'Ein Kontakt hat ein neues Telefon. Bestätigen Sie die Person unter „Kontakte“ und versuchen Sie es erneut.',
    invalid_state:
      'Das hat sich seit dem Öffnen geändert. Prüfen Sie es und versuchen Sie es erneut.',
    recipient_unavailable:
      'Eine gewählte Person ist nicht bei Wardline angemeldet. Erreichen Sie sie auf anderem Weg.',
    recipient_unconfirmed:
      'Diese Person hat ein neues Telefon. Bestätigen Sie deren Identität, bevor Sie fortfahren.',
    stale_chain:
      'Jemand hat diesen Chat gleichzeitig geändert. Versuchen Sie es erneut.',
    stale_epoch:
      'Jemand hat diesen Chat gleichzeitig geändert. Versuchen Sie es erneut.',
    invite_invalid: 'Einladung nicht mehr gültig',
    group_code_unknown:
      'Der Code passt zu keiner Gruppe. Prüfen Sie jedes Zeichen, oder fügen Sie den Link ein.',
    group_code_expired:
      'Der Code ist abgelaufen. Bitten Sie einen Admin der Gruppe um einen neuen.',
    group_code_revoked:
      'Der Code wurde widerrufen. Bitten Sie einen Admin der Gruppe um einen neuen.',
    group_code_used_up:
      'Der Code hat seine Höchstzahl an Personen erreicht. Bitten Sie einen Admin der Gruppe um einen neuen.',
    payload_too_large: 'Das ist zum Senden zu groß.',
    quota_exceeded:
      'Ihr Limit für Fotos, die auf dem Server warten, ist erreicht. Versuchen Sie es erneut, sobald die anderen sie erhalten haben.',
    unsupported_media_type: 'Dieser Dateityp kann nicht gesendet werden.',
    voice_unavailable:
      'Anrufe sind nicht verfügbar. Fordern Sie eine neue SMS an.',
    code_locked:
      'Zu viele falsche Codes. Versuchen Sie es in 15 Minuten erneut.',
    rate_limited: 'Versuchen Sie es später erneut',
    internal_error: 'Der Server hatte ein Problem. Versuchen Sie es erneut.',
    unavailable:
      'Der Server ist gerade nicht verfügbar. Versuchen Sie es gleich noch einmal.',
  },
  limits: {
    deletionHold:
      'Diese Nummer wurde kürzlich neu registriert. Das Konto könnte also jemand anderem gehören. Es lässt sich löschen, sobald ein Kontakt dieses Telefon bestätigt hat, oder nach 30 Tagen. Melden Sie sich ab, um die Daten auf diesem Telefon zu löschen, oder fragen Sie {{administrator}}.',
    codeRequestsPerDay:
      'Wardline hat für heute alle erlaubten Codes gesendet. Versuchen Sie es morgen erneut, oder wenden Sie sich an {{administrator}}.',
    groupCodeCreationsPerDay:
      'Ihr Tageslimit für neue Gruppencodes ist erreicht. Teilen Sie einen vorhandenen, oder versuchen Sie es morgen erneut.',
    groupCodeGuessesPerHour:
      'Zu viele falsche Codes. Versuchen Sie es in einer Stunde erneut.',
    joinRequestsPerDay:
      'Ihr Tageslimit für Beitrittsanfragen ist erreicht. Versuchen Sie es morgen erneut.',
    transferQuotaBytes:
      'Dieses Telefon enthält mehr, als ein Umzug fasst. Löschen Sie unter „Speicher“ einige Fotos oder Dokumente und versuchen Sie es erneut.',
    transfersPerDay:
      'Sie haben heute zu viele Umzüge begonnen. Versuchen Sie es morgen erneut.',
    smsCountries:
      'In dieses Land können keine Codes gesendet werden. Verwenden Sie eine andere Nummer, oder wenden Sie sich an {{administrator}}.',
    groupCreationsPerDay:
      'Ihr Tageslimit für neue Gruppen ist erreicht. Versuchen Sie es morgen erneut, oder lassen Sie jemand anderen die Gruppe erstellen.',
    libraryDisabled:
      'Neue Lehrfälle sind für alle ausgeschaltet. Bei Fragen wenden Sie sich an {{administrator}}.',
    libraryQuotaBytes:
      'Diese Lehrsammlung ist voll. Ein Admin kann ältere Fälle zurückziehen, um Platz zu schaffen.',
    maxLibraryEntryCount:
      'Diese Lehrsammlung hat die Höchstzahl an Fällen erreicht. Ein Admin kann ältere zurückziehen, um Platz zu schaffen.',
    maxProposalCount:
      'Zu viele Ihrer Fälle warten auf einen Admin. Ziehen Sie einen zurück, oder bitten Sie einen Admin um Prüfung.',
    libraryEntriesPerDay:
      'Ihr Tageslimit für Lehrfälle ist erreicht. Versuchen Sie es morgen erneut.',
    reportsPerDay:
      'Ihr Tageslimit für Meldungen ist erreicht. Versuchen Sie es morgen erneut, oder wenden Sie sich an {{administrator}}.',
    unlistedSubjects:
      'Dieser Eintrag wurde durch {{administrator}} entfernt. Schalten Sie die Anzeige aus, um zu speichern, oder bitten Sie dort um erneute Freigabe.',
    maxCreatedGroupCount:
      'Ihr Limit für Gruppen ist erreicht. Schließen oder verlassen Sie eine, die Sie erstellt haben, und versuchen Sie es erneut.',
    controlEventsPerDay:
      'Ihr Tageslimit für neue Chats und Gruppenänderungen ist erreicht. Sie können weiterhin Nachrichten senden, Mitglieder entfernen und Gruppen verlassen.',
  },
  network: {
    unreachable:
      'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    timeout: 'Der Server hat zu lange gebraucht. Versuchen Sie es erneut.',
  },
  unexpected:
    'Auf diesem Telefon ist ein Fehler aufgetreten. Prüfen Sie, ob Speicherplatz frei ist, und versuchen Sie es erneut.',
};
