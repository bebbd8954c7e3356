export const transfer = {
  title: 'Move to a new phone',
  rowSubtitle: 'Take every chat, case and photo with you',
  rowInProgress: 'A move is under way',
  introduction:
    'Everything in Wardline goes to your new phone, end-to-end encrypted.',
  contentTitle: 'Nothing is left behind',
  contentText:
    'Messages, cases, jobs, the Vault, My notes, drafts, contacts and settings.',
  colleaguesTitle: 'Colleagues do nothing',
  colleaguesText: 'Your roles and safety codes stay the same.',
  erasureTitle: 'This phone is then erased',
  erasureText: 'Only Wardline’s data, and only once the new phone has it all.',
  start: 'Start the move',
  pinTitle: 'Enter your PIN',

  codeTitle: 'Enter this code on your new phone',
  codeDescription:
    'Open Wardline there, verify your number, and choose “Move from my old phone”. The code lasts an hour.',
  codeLabel: 'Move code',
  codeWarning:
    'Never read this code to anyone, or send it. Nobody from Wardline or IT will ask for it.',

  confirmTitle: 'Is this your new phone?',
  confirmDescription:
    'It has entered the code. Continue only if it’s in your hands: it will get everything, and write as you.',
  newPhone: 'New phone',
  confirm: 'Yes, move everything',
  reject: 'No, cancel the move',

  entryTitle: 'Enter the move code',
  entryDescription:
    'On your old phone, open Wardline’s Settings and choose “Move to a new phone”. If it isn’t there, update Wardline first.',
  entryHint: '{{digitCount, number}} of {{limit, number}} digits',
  lengthError:
    'The code has {{limit, number}} digits. You’ve entered {{digitCount, number}}.',
  entryErrors: {
    no_offer:
      'Your old phone isn’t showing a code for this number, or the code has expired. Start the move there.',
    wrong_code:
      'That isn’t the code on your old phone. Check each group of digits.',
    outdated_app:
      'Your old phone has a newer version of Wardline. Update Wardline on this phone, then try again.',
    insufficient_space:
      'This phone needs {{size}} more free space. Free some up, then try again.',
    corrupted: 'Something was damaged on the way. Start the move again.',
  },
  startFailureTitle: 'The move couldn’t start',

  waitTitle: 'Confirm on your old phone',
  waitDescription: 'It’s asking whether this phone is yours.',
  thisPhone: 'This phone',
  progressTitle: 'Moving everything',
  progressDescription:
    'Keep Wardline open on both phones, on Wi-Fi if you can. During the last step, new messages wait.',
  progressLabel: 'Progress of the move',
  percentage: '{{percentage, number}}%',
  estimating: 'Working out the time left…',
  paused: 'Paused',
  underOneMinute: 'Less than a minute left',
  minutesLeft_one: 'About {{count}} minute left',
  minutesLeft_other: 'About {{count}} minutes left',
  hoursLeft_one: 'About {{count}} hour left',
  hoursLeft_other: 'About {{count}} hours left',
  connecting: 'Connecting…',
  waiting: 'Waiting for your old phone…',
  cancelling: 'Cancelling…',
  keepWorking: 'You can go back and use Wardline until the last step.',
  retryCauses: {
    network: 'No connection. The move continues by itself once there is one.',
    server:
      'The server isn’t ready, so Wardline keeps trying. If your other phone says the move is complete, don’t cancel: contact {{administrator}}.',
    storage:
      'This phone is out of space. Free some up, and the move continues by itself.',
  },

  cancel: 'Cancel the move',
  cancelConfirmation: {
    title: 'Cancel the move?',
    body: 'Your old phone keeps everything and goes on working. The copy on the new phone is deleted.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep moving',
  },
  finalStepConfirmation: {
    title: 'Finish the move?',
    body: 'Your photos and files are on the new phone. For the last step, Wardline stops working on this one. If you choose Later, the move finishes when Wardline next locks.',
    confirmLabel: 'Finish now',
    cancelLabel: 'Later',
  },
  abortTitle: 'Nothing was moved',
  abortReasons: {
    cancelled: 'You cancelled the move. Everything is still on your old phone.',
    cancelled_offline:
      'You cancelled the move without a connection, so cancel it on your other phone too. Everything is still on your old phone.',
    ended:
      'The move was cancelled on your other phone or ran out of time, or your number was verified again. It erased nothing on your old phone.',
    corrupted:
      'Some data was missing or changed on the way, so it was refused. Everything is still on your old phone.',
    outdated_app:
      'Your old phone has a newer version of Wardline. Update Wardline on this phone, then try again.',
    failed:
      'The move failed. Everything is still on your old phone. If it happens again, contact {{administrator}}.',
  },
  retry: 'Try again',
  dismiss: 'Not now',

  completeTitle: 'Everything is on this phone',
  completeBody:
    'Your old phone erases its copy as soon as Wardline is open and online there. Check that before you pass it on.',
  completeAction: 'Open Wardline',
} as const;
