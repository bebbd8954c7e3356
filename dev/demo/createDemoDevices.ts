import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import type { HeadlessDevice } from '../headless/headlessDevice';
import { registerDevice, type RegistrationServer } from '../headless/scenarios';
import {
  DEMO_CLINICIAN_IDS,
  DEMO_CLINICIANS,
  type DemoClinicianId,
  type DemoDevices,
} from './clinicians';
import { runDemoScript } from './demoScript';
import { getFictionalPhone } from './fictionalPhone';

async function syncAllConversations(device: HeadlessDevice) {
  for (const conversationId of device.session.conversationActivity.listConversationIds()) {
    if (conversationId !== NOTES_CONVERSATION_ID) {
      await device.syncConversation(conversationId);
    }
  }
}

/** Registers every demo clinician and runs the demo script. The returned devices are stopped. */
export async function createDemoDevices(
  server: RegistrationServer,
  firstPhoneIndex: number,
) {
  const devices = new Map<DemoClinicianId, HeadlessDevice>();
  try {
    for (const clinicianId of DEMO_CLINICIAN_IDS) {
      const phone = getFictionalPhone(firstPhoneIndex + devices.size);
      devices.set(
        clinicianId,
        await registerDevice(server, {
          ...DEMO_CLINICIANS[clinicianId],
          phone,
        }),
      );
    }
    await runDemoScript(Object.fromEntries(devices) as DemoDevices);
    await Promise.all([...devices.values()].map(syncAllConversations));
    return devices;
  } finally {
    devices.forEach(device => device.stopApp());
  }
}
