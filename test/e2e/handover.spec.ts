import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { connectDevices, syncDevices } from '../../dev/headless/scenarios';
import { getCaseOwnerId } from '../../src/services/features/cases/caseOwner';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { type BrowserDevice, expect, expectAccessible } from './support';
import {
  chooseAttachment,
  openAvailability,
  openThread,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getField,
  getVisibleElement,
} from './support/commonSteps';
import {
  openChatInfo,
  openListedConversation,
  test,
  togglePeople,
} from './support/groupSteps';

const SMALL_PHONE = { width: 360, height: 640, locale: 'en-GB' };
const BED_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

const getRadio = ({ page }: BrowserDevice, name: string | RegExp) =>
  page.getByRole('radio', { name });

/** Counts the presses that reach the page while `runSteps` runs. */
async function countTaps(
  { page }: BrowserDevice,
  runSteps: () => Promise<void>,
) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate(state => state.tapCount);
}

/** Scrolls through the virtualised list of `testId` elements, which must match `patterns` in turn. */
async function expectListItems(
  device: BrowserDevice,
  testId: string,
  patterns: RegExp[],
) {
  for (const pattern of patterns) {
    const item = getVisibleElement(device, testId).filter({ hasText: pattern });
    await item.evaluate(element => element.scrollIntoView());
    await expect(item).toBeInViewport();
  }
}

test('handover: 12 patients go from day to night and back, in at most 5 taps to hand over and 2 to accept', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  test.slow();
  const caseRefs = [];
  for (const bed of BED_NUMBERS) {
    const ref = await queueCase(alice, conversationId, {
      title: 'Sepsis',
      patientReference: `Bed ${bed}`,
      recommendation: `Fluids at ${bed}0 ml/h.`,
    });
    alice.session.composer.sendText(ref, `Lactate is ${bed}.5 now.`);
    alice.session.tasks.sendTask(ref, {
      text: `Repeat gas ${bed} and review.`,
      assigneeId: alice.userId,
      dueAt: Date.now() + bed * HOUR_MS,
    });
    caseRefs.push(ref);
  }
  await syncDevices(conversationId, [alice, bob, carol]);
  const day = await openDevice(alice, SMALL_PHONE);
  const night = await openDevice(bob, SMALL_PHONE);

  async function handOver(
    sender: BrowserDevice,
    recipientName: string,
    bedNumbers: number[],
  ) {
    const tapCount = await countTaps(sender, async () => {
      expect(
        await countTaps(sender, async () => {
          await sender.getButton(`Jobs ${bedNumbers.length} for you`).click();
          await expectListItems(
            sender,
            'task-row',
            bedNumbers.map(
              bed => new RegExp(`Bed ${bed}\\b.*Repeat gas ${bed} `),
            ),
          );
        }),
      ).toBe(1);
      await sender.getButton('Hand over').click();
      await getRadio(sender, recipientName).click();
      await sender
        .getButton(`Send 12 cases and ${bedNumbers.length} jobs`)
        .click();
    });
    expect(tapCount).toBeLessThanOrEqual(5);
    await sender.getButton('Back').click();
    await expect(getVisibleElement(sender, 'notice-card')).toContainText(
      'Still with you',
    );
    await expect(
      sender.getButton(`Jobs ${bedNumbers.length} for you`),
    ).toBeVisible();
  }

  async function acceptHandover(
    recipient: BrowserDevice,
    userId: string,
    bedNumbers: number[],
  ) {
    const tapCount = await countTaps(recipient, async () => {
      await recipient.getButton(/^Handover from/).click();
      await expectListItems(
        recipient,
        'handover-section',
        BED_NUMBERS.map(
          bed =>
            new RegExp(
              `Bed ${bed}\\b.*at ${bed}0 ml/h.*is ${bed}\\.5 now${bedNumbers.includes(bed) ? `.*gas ${bed} ` : ''}`,
            ),
        ),
      );
      await recipient.getButton('Accept').click();
    });
    expect(tapCount).toBe(2);
    await carol.waitUntil(
      session =>
        caseRefs.every(ref => getCaseOwnerId(session, ref) === userId) &&
        session.tasks.listOpenTasks().every(task => task.assigneeId === userId),
    );
  }

  await handOver(day, 'Bob Osei', BED_NUMBERS);
  await expectAccessible(night.page);
  await acceptHandover(night, bob.userId, BED_NUMBERS);
  await expect(day.getButton('Jobs None for you')).toBeVisible();

  await night.getButton('Go to your jobs').click();
  const getCheckbox = (bed: number) =>
    night.page.getByRole('checkbox', { name: `Repeat gas ${bed} and` });
  await getCheckbox(2).click();
  await night.getButton('Undo').click();
  await expect(getCheckbox(2)).not.toBeChecked();
  await getCheckbox(1).click();
  await expect(getCheckbox(1)).toBeChecked();
  await expectAccessible(night.page);
  await night.getButton('Back').click();

  await handOver(night, 'Alice Hart', BED_NUMBERS.slice(1));
  await acceptHandover(day, alice.userId, BED_NUMBERS.slice(1));
  await day.getButton('Back').click();
  await expect(day.getButton('Jobs 11 for you')).toBeVisible();
});

test('handover: going off duty offers one, which leaves out other chats and warns until it is answered', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  const { tasks, conversations } = alice.session;
  const caseRef = await queueCase(alice, conversationId, {
    title: 'Fast AF',
    patientReference: 'Bed 4',
    recommendation: 'Digoxin 500 mcg once, then review the rate.',
  });
  alice.session.composer.sendText(caseRef, 'Rate 110 after the first dose.');
  tasks.sendTask(caseRef, {
    text: 'Repeat ECG',
    dueAt: Date.now() - MINUTE_MS,
  });
  tasks.sendTask(
    getMainTimeline(conversations.directConversationIds.get(carol.userId)!),
    {
      text: 'Sign the drug chart',
      assigneeId: alice.userId,
    },
  );
  const day = await openDevice(alice, SMALL_PHONE);
  await openAvailability(day);
  await getRadio(day, 'Off duty').click();
  await day.getButton('Save').click();
  await confirmInSheet(day, 'Hand over');
  await day.getButton('Send 1 case and 2 jobs').click();
  await expect(day.getVisibleText('Choose who to hand over to.')).toBeVisible();
  await getRadio(day, 'Bob Osei').click();
  await getField(day, 'Note (optional)').fill('Family would like a call.');
  await expect(day.getVisibleText('Not included: 1 job')).toBeVisible();
  await expectAccessible(day.page);
  await day.getButton('Send 1 case and 1 job').click();
  await expect(getVisibleElement(day, 'notice-card')).toContainText(
    'Waiting for',
  );
  // Online, the server's clock would correct the device's.
  await day.setOnline(false);
  await day.advanceTime(16 * MINUTE_MS);
  await expect(getVisibleElement(day, 'notice-card')).toContainText(
    'hasn’t accepted your handover',
  );

  const night = await openDevice(bob, SMALL_PHONE);
  await openListedConversation(night);
  await expectAccessible(night.page);
  await night.getButton('Review').click();
  await expect(night.getVisibleText('Family would like a call.')).toBeVisible();
  await expectAccessible(night.page);
  await night.getButton('Decline').click();
  await getField(night, 'Reason (optional)').fill('In theatre');
  await expectAccessible(night.page);
  await night.restart();
  await night.enterPinCode();
  await night.getButton(/^Handover from/).click();
  await expect(getField(night, 'Reason (optional)')).toHaveValue('In theatre');
  await confirmInSheet(night, 'Decline');
  await day.setOnline(true);
  await expect(getVisibleElement(day, 'notice-card')).toContainText(
    'declined your handover',
  );

  await day.getButton('New job').click();
  await expectAccessible(day.page);
  await day.getButton(/Bed 4/).click();
  await getField(day, 'What needs doing?').fill('Call the family');
  await day.getButton('Add job').click();
  await expect(getVisibleElement(day, 'task-row').last()).toContainText(
    /Bed 4.*Call the family/,
  );
  await expectAccessible(day.page);
});

test('handover: a job is added to a case, taken, reassigned, completed with a note, reopened and cancelled', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  await queueCase(bob, conversationId, {
    title: 'Fast AF',
    patientReference: 'Bed 4',
  });
  const device = await openDevice(alice, {
    ...SMALL_PHONE,
    timezoneId: 'Asia/Kolkata',
  });
  await openListedConversation(device);
  await openThread(device, 'Fast AF');
  await chooseAttachment(device, 'Job');
  await device.getButton('Add job').click();
  await expect(device.getVisibleText('Say what needs doing.')).toBeVisible();
  await getField(device, 'What needs doing?').fill('Repeat potassium');
  await device.getButton('06:00').click();
  await expectAccessible(device.page);
  await device.getButton('Add job').click();
  const task = await bob.waitUntil(({ tasks }) => tasks.listOpenTasks()[0]);
  expect(new Date(task.dueAt!).toISOString()).toContain('T00:30:00');

  await device.getButton('Take').click();
  await expect(getVisibleElement(device, 'task-card')).toContainText('took it');
  await expectAccessible(device.page);
  await device.getButton('Details').click();
  await device.getButton(/^Due/).click();
  await expectAccessible(device.page);
  await confirmInSheet(device, 'Save');
  await device.getButton(/^Owner/).click();
  await getRadio(device, 'Bob Osei').click();
  await expectAccessible(device.page);
  await confirmInSheet(device, 'Save');
  await getField(device, 'Note (optional)').fill('K 4.1');
  await device.restart();
  await device.enterPinCode();
  await openListedConversation(device);
  await device.getButton(/^Draft job note/).click();
  await device.getButton('Mark as done').click();
  await device.getButton('Reopen').click();
  await getVisibleElement(device, 'task-step').first().scrollIntoViewIfNeeded();
  await expectAccessible(device.page);
  await device.getButton('Cancel job').click();
  await confirmInSheet(device, 'Cancel job');
  await expect(getVisibleElement(device, 'task-step')).toContainText([
    /Alice Hart.* added it.*\d\d:\d\d/,
    'took it',
    /gave it to .*Bob Osei/,
    /marked it as done.*K 4\.1/,
    'reopened it',
    'cancelled it',
  ]);
  await bob.waitUntil(
    ({ tasks }) => tasks.findTask(task)?.content.status === 'cancelled',
  );
});

test('handover: a later member sees whose advice was forwarded, and what their copy lacks', async ({
  group: { alice, bob, conversationId },
  createClinician,
  openDevice,
}) => {
  const caseRef = await queueCase(bob, conversationId, {
    title: 'Fast AF',
    patientReference: 'Bed 4',
    recommendation: 'Second digoxin dose at 22:00.',
  });
  const { composer, handovers, tasks } = bob.session;
  composer.sendContent(
    caseRef,
    { kind: 'text', text: 'Do NOT give the second dose.' },
    { forwardedFrom: { authorName: 'Erin Shah', writtenAt: Date.now() } },
  );
  tasks.sendTask(caseRef, { text: 'Repeat ECG', assigneeId: alice.userId });
  const dave = await createClinician('Dave Roy');
  await connectDevices(alice, dave);
  await syncDevices(conversationId, [alice, bob]);

  const admin = await openDevice(alice, SMALL_PHONE);
  await openListedConversation(admin);
  await openChatInfo(admin);
  await admin.getButton('Add members').click();
  await togglePeople(admin, 'Dave Roy');
  await expect(
    admin.getVisibleText('with any patient reference'),
  ).toBeVisible();
  await admin.getButton('Add 1 member').click();
  await dave.waitUntil(session => session.tasks.listOpenTasks()[0]);
  await syncDevices(conversationId, [bob, dave]);
  handovers.sendHandover({
    recipientId: dave.userId,
    cases: [caseRef],
    tasks: [],
  });

  const night = await openDevice(dave, SMALL_PHONE);
  await night.getButton(/^Handover from/).click();
  const copyNotice = /Copy from Bob Osei.*photos and older replies/;
  const section = getVisibleElement(night, 'handover-section');
  await expect(section).toContainText(/Erin Shah.*Do NOT give/);
  await expect(section).toContainText(copyNotice);
  await expectAccessible(night.page);
  await night.getButton(/Bed 4/).click();
  await expect(getVisibleElement(night, 'case-intro')).toContainText(
    copyNotice,
  );
});
