export const serverPrivacy = {
  introduction:
    'Everything you send is encrypted on your phone, and only the phones in that chat hold the keys. The server still needs some details to deliver it.',
  sections: {
    hidden: {
      title: 'It can’t see',
      items: {
        messages: 'Your messages, cases, jobs, polls and reactions',
        photos: 'Your photos, voice notes and documents, or their names',
        groupNames: 'The names of your groups',
        deviceData: 'Your PIN, private keys, drafts and notes',
      },
    },
    visible: {
      title: 'It can see',
      items: {
        profile: 'Your number, profile, language and availability',
        contacts:
          'Your colleagues, your groups’ members, and people you’ve blocked',
        traffic:
          'Who writes to whom, when, roughly how much, and which message a reply quotes',
        receipts: 'When messages are delivered and read',
        alerts:
          'Which messages are urgent, corrected or deleted, who they mention or give a job to, and which chats you’ve muted',
        searches: 'Your directory searches',
        device: 'Your phone’s name and network address',
      },
    },
    limits: {
      title: 'Good to know',
      items: {
        retention:
          'Encrypted messages are deleted from the server 3 days after everyone has received them, and after 90 days at most.',
        delays:
          'The server could delay or hold back a message. Check its delivery mark when it matters.',
        safetyCodes:
          'To be sure who you’re talking to, compare safety codes in person or on a call.',
      },
    },
  },
} as const;
