import { payloadTexts } from '../../../dev/headless/payloadTexts';
import {
  connectDevices,
  createGroup,
  syncDevices,
  waitForEpochKey,
} from '../../../dev/headless/scenarios';
import { formatCaseSummary } from '../../../src/components/cases/formatCaseSummary';
import { correctCase } from '../../../src/services/features/cases/caseCorrections';
import { buildCaseSummary } from '../../../src/services/features/cases/caseSummary';
import { getCaseView } from '../../../src/services/features/cases/caseView';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../../support/testDevices';

export const resolveCase = (device, ref, text = 'DVT confirmed') =>
  device.session.composer.sendContent(ref, { kind: 'conclusion', text });

export const reopenCase = (device, { conversationId, caseId }) =>
  device.session.composer.sendAction(conversationId, {
    kind: 'reopen_case',
    caseId,
  });

export const correctCaseFields = ({ session }, ref, fields) =>
  correctCase(session, ref, {
    ...getCaseView(session, ref).caseMessage.content.details,
    ...fields,
  });

function runToCompletion(task) {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

export const copySummary = (device, ref) =>
  formatCaseSummary(
    payloadTexts,
    runToCompletion(buildCaseSummary(device.session, ref)),
    device.session.getLocalTime().calendar,
  );

export function expectCaseViews(devices, ref, expectedView) {
  expect(devices.map(device => getCaseView(device.session, ref))).toMatchObject(
    devices.map(() => expectedView),
  );
}

export function setUpClinicalTests() {
  const testDevices = setUpTestDevices();
  const { createDevice, getServer } = testDevices;

  /** Alice, a doctor, is the admin. Bob is a doctor and Carol a nurse. */
  async function createWard() {
    const members = await Promise.all([
      createDevice('Alice'),
      createDevice('Bob'),
      createDevice('Carol', { profession: 'nurse' }),
    ]);
    const [alice, bob, carol] = members;
    const conversationId = await createGroup(alice, 'Ward 7', [bob, carol]);
    const syncOnlineMembers = () =>
      syncDevices(
        conversationId,
        members.filter(device => device.platform.networkMonitor.isOnline()),
      );

    async function addMember(fullName) {
      const device = await createDevice(fullName);
      await connectDevices(device, alice);
      await alice.session.groups.addMembers(conversationId, [device.userId]);
      await waitForEpochKey(conversationId, [device]);
      members.push(device);
      return device;
    }

    return {
      alice,
      bob,
      carol,
      members,
      conversationId,
      timeline: getMainTimeline(conversationId),
      syncOnlineMembers,
      addMember,
    };
  }

  function advanceTime(durationMs, devices) {
    getServer().clock.advanceTime(durationMs);
    devices.forEach(device => device.platform.clock.advanceTime(durationMs));
  }

  return { ...testDevices, createWard, advanceTime };
}
