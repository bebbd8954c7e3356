import type { CaseRef } from '../../src/services/features/cases/caseStore';
import { waitForPhoto } from '../headless/photos';
import type { DemoDevices } from './clinicians';

export async function downloadCasePhoto(
  { tomas, priya, yusuf }: DemoDevices,
  { conversationId, caseId }: CaseRef,
) {
  for (const device of [tomas, priya, yusuf]) {
    await device.waitForMessage(conversationId, caseId);
    await waitForPhoto(device, {
      conversationId,
      messageId: caseId,
      attachmentIndex: 0,
    });
  }
}
