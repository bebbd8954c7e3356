import { DAY_MS } from '@wardline/protocol';
import { syncDevices } from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { listPinnedMessages } from '../../../src/services/features/pinnedMessages/pinnedMessages';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { reconnectDevice, setUpGroupTests } from '../groups/support';

export function setUpGapTests() {
  const groupTests = setUpGroupTests();
  const { getServer, createMember, createThreeMemberGroup } = groupTests;

  /** Alice is the admin. Each function resolves when the online members have applied its effects. */
  async function createWard() {
    const group = await createThreeMemberGroup();
    const { alice, members, conversationId } = group;
    const { groups, contacts } = alice.session;

    /** A request and its response take one round each. */
    async function syncMembers() {
      const devices = members.filter(device =>
        device.platform.networkMonitor.isOnline(),
      );
      await syncDevices(conversationId, devices);
      await syncDevices(conversationId, devices);
    }

    async function sendAction(device, action) {
      device.session.composer.sendAction(conversationId, action);
      await syncMembers();
    }

    const setPinned = (device, messageId, isPinned = true) =>
      sendAction(device, { kind: 'pin', messageId, isPinned });

    return {
      ...group,
      timeline: getMainTimeline(conversationId),
      syncMembers,
      sendAction,
      setPinned,
      correctText: (device, targetMessageId, text) =>
        sendAction(device, { kind: 'edit', targetMessageId, text }),

      async sendPinnedText(device, text) {
        const { messageId } = await device.sendText(conversationId, text);
        await setPinned(alice, messageId);
        return messageId;
      },

      async addNewMember(admin = alice) {
        const device = await createMember('Dave');
        const { code } = await device.session.contacts.createInvite();
        await admin.session.contacts.redeemInvite(code);
        await admin.session.groups.addMembers(conversationId, [device.userId]);
        members.push(device);
        await syncMembers();
        return device;
      },

      async runWhileRemoved(device, runSteps) {
        await syncMembers();
        await groups.removeMembers(conversationId, [device.userId]);
        await runSteps();
        await contacts.refreshContacts();
        await groups.addMembers(conversationId, [device.userId]);
        await syncMembers();
      },

      /** `device` stays offline until the server has deleted what `runSteps` sent. */
      async runWhileOffline(device, runSteps) {
        await syncMembers();
        device.setOnline(false);
        await runSteps();
        getServer().clock.advanceTime(100 * DAY_MS);
        await runRetention(getServer().context);
        await reconnectDevice(device);
        await syncMembers();
      },

      getSettings: device =>
        device.session.conversationSettings.getSettings(conversationId),
      findMessage: (device, messageId) =>
        device.session.timelines.findMessage(conversationId, messageId),
      listPinnedTexts: device =>
        listPinnedMessages(device.session, conversationId).map(
          message => message.content.text,
        ),
      isEntryOutOfDate: ({ session }, messageId) =>
        session.gaps.isEntryOutOfDate(
          session.timelines.findMessage(conversationId, messageId),
        ),
      areSettingsOutOfDate: device =>
        device.session.gaps.isStateOutOfDate(getMainTimeline(conversationId)),
    };
  }

  return { ...groupTests, createWard };
}
