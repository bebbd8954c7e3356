export const reregistration = {
  title: 'Die Nummer von {{name, isolate}} ist auf einem neuen Telefon',
  advice:
    'Eine Nummer kann gestohlen oder neu vergeben werden. Prüfen Sie die Identität auf anderem Weg, etwa persönlich oder über die Telefonzentrale. Ihre Nachrichten warten, bis Sie bestätigen.',
  needsConfirmation: 'Neues Telefon. Zuerst die Identität bestätigen.',
  claimedName: 'Auf dem neuen Telefon angegebener Name',
  setupIncomplete:
    'Sie können bestätigen, sobald das neue Telefon fertig eingerichtet ist.',
  confirmerTitle: '{{name, isolate}} muss Ihr neues Telefon bestätigen',
  confirmerText:
    'Die Person wurde unter „Kontakte“ darum gebeten. Danach können Sie einander schreiben.',
  lostTitle_one: '{{count}} früherer Kontakt ist nicht mehr mit Ihnen vernetzt',
  lostTitle_other:
    '{{count}} frühere Kontakte sind nicht mehr mit Ihnen vernetzt',
  lostText:
    'Auch dort wurde das Telefon gewechselt, oder Ihres wurde nicht anerkannt. Senden Sie unter „Kontakte“ eine Einladung, oder suchen Sie im Verzeichnis, um sich neu zu vernetzen.',
  dismiss: 'Verstanden',
  demotionOffer:
    '{{name, isolate}} wurde während Ihres Telefonwechsels Admin von {{title, isolate}}. Sie selbst sind wieder Admin.',
  keepAdmin: 'Als Admin behalten',
  demoteAdmin: 'Adminrolle entziehen',
  rejectedPeer:
    'Sie sind nicht mehr mit {{name}} vernetzt, daher warten Ihre Nachrichten. Senden Sie unter „Kontakte“ eine Einladung und bestätigen Sie dann das Telefon der Person.',
  pendingTitle: 'Ihre Kontakte müssen Ihre Identität noch bestätigen',
  pendingColleagues_one:
    '{{count}} Kontakt wurde gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingColleagues_other:
    '{{count}} Kontakte wurden gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingGroups_one:
    '{{count}} Gruppe wurde gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingGroups_other:
    '{{count}} Gruppen wurden gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingColleaguesAndOneGroup_one:
    '{{count}} Kontakt und 1 Gruppe wurden gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingColleaguesAndOneGroup_other:
    '{{count}} Kontakte und 1 Gruppe wurden gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingColleaguesAndGroups_one:
    '{{count}} Kontakt und {{groupCount}} Gruppen wurden gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
  pendingColleaguesAndGroups_other:
    '{{count}} Kontakte und {{groupCount}} Gruppen wurden gebeten, Ihr neues Telefon zu bestätigen. Jeder Chat kehrt nach der Bestätigung zurück, ohne seine früheren Nachrichten.',
};
