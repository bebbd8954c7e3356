import { queueCase } from '../../../dev/headless/clinical';
import {
  filterLibraryEntries,
  listLibraryEntries,
} from '../../../src/services/features/cases/caseLibrary';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { setUpTestDevices } from '../../support/testDevices';

const { createPair } = setUpTestDevices();

test('the case library matches whole numbers and conversation titles, and ranks the exact phrase first', async () => {
  const { alice, conversationId } = await createPair();
  const bed2 = await queueCase(alice, conversationId, {
    title: 'Chest X-ray',
    patientReference: 'Bed 2, 999-123-4567',
  });
  await alice.syncConversation(conversationId);
  alice.platform.clock.advanceTime(1000);
  await queueCase(alice, NOTES_CONVERSATION_ID, { title: 'Bed 12' });
  const bed9 = await queueCase(alice, NOTES_CONVERSATION_ID, {
    title: 'Bed 9',
    question: 'Ceftriaxone 2 g?',
  });
  const searchCases = (query: string) =>
    filterLibraryEntries(listLibraryEntries(alice.session), { query });

  expect(['Bed 2', 'xray', '9991234567', 'bob'].map(searchCases)).toMatchObject(
    [[bed2, bed9], [bed2], [bed2], [bed2]],
  );
});
