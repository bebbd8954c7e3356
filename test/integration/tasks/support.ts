import { queueCase } from '../../../dev/headless/clinical';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import { describeNotice } from '../../../src/components/message/describeNotice';
import { getCaseOwnerId } from '../../../src/services/features/cases/caseOwner';
import { setUpGapTests } from '../gaps/support';

export const CASE_DETAILS = {
  title: 'Fast AF',
  patientReference: 'Bed 4',
  recommendation: 'Digoxin 500 mcg once',
};

export const stripIsolates = text => text.replace(/[\u2066-\u2069]/g, '');

/** The unread notices about the user's responsibilities. A dropped action has its reason appended. */
export const listTaskNotices = ({ session }) =>
  session.tasks.notices
    .listUnreadNotices()
    .map(entry =>
      stripIsolates(
        [describeNotice(entry, session, payloadTexts), entry.notice.reason]
          .filter(Boolean)
          .join(': '),
      ),
    );

export const listTaskTexts = ({ session: { tasks } }, filter) =>
  tasks.listOpenTasks(filter).map(ref => tasks.findTask(ref).content.text);

export function expectTask(devices, ref, expectedContent) {
  expect(
    devices.map(device => device.session.tasks.findTask(ref)?.content),
  ).toMatchObject(devices.map(() => expectedContent));
}

export function expectCaseOwner(devices, ref, expectedOwner) {
  expect(devices.map(({ session }) => getCaseOwnerId(session, ref))).toEqual(
    devices.map(() => expectedOwner?.userId ?? null),
  );
}

export async function getSystemState(device) {
  await device.session.notifications.syncSystemAlerts();
  return device.platform.systemNotifications.getState();
}

export function setUpTaskTests() {
  const gapTests = setUpGapTests();

  /** Alice is the admin. Bob has posted the case `caseRef`. */
  async function createWard() {
    const ward = await gapTests.createWard();
    const { bob, members, conversationId, syncMembers } = ward;
    const caseRef = await queueCase(bob, conversationId, CASE_DETAILS);
    await syncMembers();

    return {
      ...ward,
      caseRef,

      async addTask(author, text, fields = {}, timeline = caseRef) {
        const messageId = author.session.tasks.sendTask(timeline, {
          text,
          ...fields,
        });
        await syncMembers();
        return { conversationId: timeline.conversationId, messageId };
      },

      /** Queues each `[device, queueChange]` offline, and then sends them in that order. */
      async runConcurrently(...steps) {
        for (const [device, queueChange] of steps) {
          device.setOnline(false);
          queueChange(device.session);
        }
        for (const [device] of steps) {
          device.setOnline(true);
          await syncMembers();
        }
      },

      async advanceTime(durationMs) {
        for (const device of members) {
          device.setOnline(false);
          device.platform.clock.advanceTime(durationMs);
        }
        gapTests.getServer().clock.advanceTime(durationMs);
        members.forEach(device => device.setOnline(true));
        await syncMembers();
      },
    };
  }

  return { ...gapTests, createWard };
}
