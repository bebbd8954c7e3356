import { DAY_MS } from '@wardline/protocol';
import { CONVERSATION_ID, createObservation } from './createObservation';
import { findViolations } from './findViolations';
import { createLabel } from './history';

function missThirdMessage({ alice, bob }, stateShownToAlice) {
  bob.missLastMessage();
  alice.messages[2].recipientStates = { bob: stateShownToAlice };
}

function replaceBobBeforeThirdMessage(run, stateShownToAlice) {
  run.bob.isReplaced = true;
  missThirdMessage(run, stateShownToAlice);
}

function loseThirdMessageInRestore(run, stateShownToAlice) {
  run.restoreBackup(1);
  missThirdMessage(run, stateShownToAlice);
}

function expireThirdMessageOnServer(run, dayCount, gapIndex) {
  run.log.undeliveredEventIds.add(run.getRows().at(-1).eventId);
  run.serverTimeMs = dayCount * DAY_MS;
  run.bob.timeline.gapIndex = gapIndex;
  missThirdMessage(run, 'not_delivered');
}

function addUnsentMessage(run, device, failure) {
  device.showMessage(run.requestPayload(undefined, device.name), {
    index: null,
    isUnsent: true,
    failure,
  });
}

/** Neither device shows the payload. */
function applyPayload(run, payload, senderName) {
  const request = run.commitRequest(run.requestPayload(payload, senderName));
  run.alice.appliedMessageIds.add(request.messageId);
  run.bob.appliedMessageIds.add(request.messageId);
  return request;
}

function eraseExpiringMessage(run, dayCount) {
  applyPayload(run, { kind: 'text', text: createLabel(), expiryDays: 7 });
  run.serverTimeMs = dayCount * DAY_MS;
}

function notifyBob({ bob, getRows }, indexes) {
  const rows = getRows().filter(row => !row.control);
  bob.seenMessageIds.clear();
  bob.notifications.push({
    timelineId: CONVERSATION_ID,
    timelineLength: bob.messages.length,
    sentTimes: indexes.map(index => rows[index].sentAt.getTime()),
  });
}

const correctFirstMessage = run =>
  applyPayload(run, {
    kind: 'edit',
    targetMessageId: run.bob.messages[0].messageId,
    text: createLabel(),
  });

function showUncorrectedText(run, { isMarked, hasGap }) {
  const { bob, log } = run;
  const [{ messageId, text }] = bob.messages;
  const correction = correctFirstMessage(run);
  bob.states.push({
    subjectType: 'message',
    subjectId: messageId,
    values: { text },
    isMarked,
  });
  if (hasGap) {
    bob.appliedMessageIds.delete(correction.messageId);
    bob.timeline.gapIndex = bob.messages.length;
    log.undeliveredEventIds.add(run.getRows().at(-1).eventId);
    run.serverTimeMs = 100 * DAY_MS;
  }
}

function showSettings({ bob }, values) {
  bob.states.push({
    subjectType: 'settings',
    subjectId: CONVERSATION_ID,
    values,
    isMarked: false,
  });
}

function pinFirstMessage(run, senderName) {
  const { messageId } = run.bob.messages[0];
  applyPayload(run, { kind: 'pin', messageId, isPinned: true }, senderName);
  showSettings(run, { pinnedMessageIds: [messageId] });
}

/** Alice sends under the first key after a restore has lost Carol's removal. */
function sendAfterLostRemoval(run, recipients) {
  run.restoreBackup(2);
  const request = run.commitRequest(run.requestPayload(), run.firstKey);
  run.alice.showMessage(request, {
    recipientStates: { carol: 'not_delivered' },
  });
  recipients.forEach(device => device.showMessage(request));
}

test.each([
  ['an undisturbed run', null, () => {}],
  [
    'an unseen message has no notification',
    'missed_alert',
    run => notifyBob(run, [0, 2]),
  ],
  [
    'each unseen message has a notification',
    null,
    run => notifyBob(run, [0, 1, 2]),
  ],
  ['a member lacks a message', 'lost', ({ bob }) => bob.missLastMessage()],
  ['a member has erased a message', 'lost', ({ bob }) => bob.messages.pop()],
  [
    'a member lacks an action',
    'lost',
    run => run.bob.appliedMessageIds.delete(correctFirstMessage(run).messageId),
  ],
  [
    'a file has other bytes',
    'lost',
    ({ bob }) => (bob.messages[0].files = [Uint8Array.of(9)]),
  ],
  [
    'a file does not open',
    'lost',
    ({ bob }) => (bob.messages[0].files = ['unavailable']),
  ],
  ['an accepted message disappears', 'lost', run => run.requestPayload()],
  [
    'a message stays queued',
    'lost',
    run => addUnsentMessage(run, run.alice, null),
  ],
  [
    'a member is told that it is not one',
    'lost',
    run => addUnsentMessage(run, run.alice, 'not_member'),
  ],
  [
    'a removed member sees its message fail',
    null,
    run => addUnsentMessage(run, run.carol, 'not_member'),
  ],
  [
    'a message to a replaced key stays sent',
    'lost',
    run => replaceBobBeforeThirdMessage(run, 'sent'),
  ],
  [
    'a message to a replaced key shows as not delivered',
    null,
    run => replaceBobBeforeThirdMessage(run, 'not_delivered'),
  ],
  [
    'a message that a restore has lost stays sent',
    'lost',
    run => loseThirdMessageInRestore(run, 'sent'),
  ],
  [
    'a message that a restore has lost shows as not delivered',
    null,
    run => loseThirdMessageInRestore(run, 'not_delivered'),
  ],
  [
    'retention deletes a message after 90 days, with a gap line',
    null,
    run => expireThirdMessageOnServer(run, 90, 2),
  ],
  [
    'retention deletes a message after 90 days, without a gap line',
    'lost',
    run => expireThirdMessageOnServer(run, 90, -1),
  ],
  [
    'retention deletes an undelivered message after 89 days',
    'lost',
    run => expireThirdMessageOnServer(run, 89, 2),
  ],
  [
    'a message expires after its expiryDays',
    null,
    run => eraseExpiringMessage(run, 7),
  ],
  ['a message expires early', 'lost', run => eraseExpiringMessage(run, 6)],
  [
    'a correction that a restore has lost is not sent again',
    'lost',
    run => {
      run.bob.appliedMessageIds.delete(correctFirstMessage(run).messageId);
      run.restoreBackup(1);
    },
  ],
  [
    'a restore loses a correction that every member has',
    null,
    run => {
      correctFirstMessage(run);
      run.restoreBackup(1);
    },
  ],
  [
    'a correction that a restore has lost is sent again',
    null,
    run => {
      const correction = correctFirstMessage(run);
      run.restoreBackup(1);
      run.commitRequest(correction);
    },
  ],
  [
    'a bubble appears twice',
    'duplicate',
    ({ bob }) => bob.messages.push(bob.messages[2]),
  ],
  [
    'the log has a message twice',
    'duplicate',
    run => run.commitRequest(run.history.requests[2]),
  ],
  [
    'a rejected message is sent',
    'duplicate',
    ({ history }) => (history.requests[0].outcome = 'rejected'),
  ],
  [
    'two devices disagree on the order',
    'reordered',
    ({ bob }) => bob.messages.reverse(),
  ],
  [
    "the log differs from the sender's order",
    'reordered',
    ({ history }) => history.requests.reverse(),
  ],
  [
    'later messages overtake a failed one',
    null,
    ({ history: { requests }, alice }) => {
      requests.unshift(requests.pop());
      alice.releasedMessageIds.add(requests[0].messageId);
    },
  ],
  [
    'a member sees a placeholder',
    'undecryptable',
    ({ bob }) => (bob.messages[0].form = 'placeholder'),
  ],
  [
    'no recorded key opens a message',
    'undecryptable',
    ({ keys, secondKey }) => keys.holdersByKey.delete(secondKey),
  ],
  [
    'a former member shows a message',
    'leaked',
    ({ carol, history }) => carol.showMessage(history.requests[2]),
  ],
  [
    'a former member has held a later key',
    'leaked',
    ({ keys, secondKey }) => keys.holdersByKey.get(secondKey).add('carol'),
  ],
  [
    'an old key opens a later message',
    'leaked',
    run => {
      run.getRows().pop();
      run.commitRequest(run.history.requests[2], run.firstKey);
    },
  ],
  [
    'nobody asked for an admission',
    'leaked',
    ({ history }) => history.additions.pop(),
  ],
  [
    'the log lacks a completed removal',
    'leaked',
    run => {
      run.getRows().splice(3, 1);
      run.carol.showMessage(run.history.requests[2]);
    },
  ],
  [
    'the server withholds a message after a lost removal',
    null,
    run => sendAfterLostRemoval(run, [run.bob]),
  ],
  [
    'a withheld message stays sent while the lost removal is deferred',
    null,
    run => {
      sendAfterLostRemoval(run, [run.bob]);
      run.alice.messages.at(-1).recipientStates = { carol: 'sent' };
    },
  ],
  [
    'a withheld message shows as delivered',
    'lost',
    run => {
      sendAfterLostRemoval(run, [run.bob]);
      run.alice.messages.at(-1).recipientStates = { carol: 'delivered' };
    },
  ],
  [
    'a member reads a message after its lost removal',
    'leaked',
    run => {
      sendAfterLostRemoval(run, [run.bob, run.carol]);
      run.alice.messages.at(-1).recipientStates = {};
    },
  ],
  [
    "a device that has applied a lost removal uses the removed member's key",
    'leaked',
    run => {
      run.alice.appliedControlBodies.set(run.getRows().at(-2).body, 0);
      sendAfterLostRemoval(run, [run.bob]);
    },
  ],
  [
    'a text from before a gap is marked',
    null,
    run => showUncorrectedText(run, { isMarked: true, hasGap: true }),
  ],
  [
    'a text from before a gap is not marked',
    'diverged',
    run => showUncorrectedText(run, { isMarked: false, hasGap: true }),
  ],
  [
    'a marked text ignores a correction that arrived',
    'diverged',
    run => showUncorrectedText(run, { isMarked: true, hasGap: false }),
  ],
  [
    "an admin's pinned message is shown",
    null,
    run => pinFirstMessage(run, 'alice'),
  ],
  [
    "a plain member's pinned message is shown",
    'diverged',
    run => pinFirstMessage(run, 'bob'),
  ],
  [
    'a device keeps an earlier setting',
    'diverged',
    run => {
      applyPayload(run, { kind: 'set_expiry', expiryDays: 7 });
      showSettings(run, { expiryDays: 0 });
    },
  ],
])('%s: violation=%s', (_description, expectedKind, alterObservation) => {
  const observation = createObservation();
  alterObservation(observation);

  const kinds = new Set(
    findViolations(observation).violations.map(violation => violation.kind),
  );
  expect([...kinds]).toEqual(expectedKind ? [expectedKind] : []);
});
