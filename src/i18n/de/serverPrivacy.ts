export const serverPrivacy = {
  introduction:
    'Alles, was Sie senden, wird auf Ihrem Telefon verschlüsselt, und nur die Telefone im jeweiligen Chat haben die Schlüssel. Für die Zustellung braucht der Server dennoch einige Angaben.',
  sections: {
    hidden: {
      title: 'Das sieht er nicht',
      items: {
        messages: 'Ihre Nachrichten, Fälle, Aufgaben, Umfragen und Reaktionen',
        photos: 'Ihre Fotos, Sprachnachrichten und Dokumente sowie deren Namen',
        groupNames: 'Die Namen Ihrer Gruppen',
        deviceData: 'Ihre PIN, privaten Schlüssel, Entwürfe und Notizen',
      },
    },
    visible: {
      title: 'Das sieht er',
      items: {
        profile: 'Ihre Nummer, Ihr Profil, Ihre Sprache und Verfügbarkeit',
        contacts:
          'Ihre Kontakte, die Mitglieder Ihrer Gruppen und wen Sie blockiert haben',
        traffic:
          'Wer wem wann ungefähr wie viel schreibt, und welche Nachricht eine Antwort zitiert',
        receipts: 'Wann Nachrichten zugestellt und gelesen werden',
        alerts:
          'Welche Nachrichten dringend, korrigiert oder gelöscht sind, wer darin erwähnt wird oder eine Aufgabe erhält, und welche Chats Sie stummgeschaltet haben',
        searches: 'Ihre Suchen im Verzeichnis',
        device: 'Name und Netzwerkadresse Ihres Telefons',
      },
    },
    limits: {
      title: 'Gut zu wissen',
      items: {
        retention:
          'Verschlüsselte Nachrichten werden 3 Tage nach der Zustellung an alle vom Server gelöscht, spätestens nach 90 Tagen.',
        delays:
          'Der Server könnte eine Nachricht verzögern oder zurückhalten. Prüfen Sie den Zustellstatus, wenn es darauf ankommt.',
        safetyCodes:
          'Um sicher zu sein, mit wem Sie schreiben, vergleichen Sie die Sicherheitscodes persönlich oder in einem Anruf.',
      },
    },
  },
};
