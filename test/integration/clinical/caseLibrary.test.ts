import { queueCase } from '../../../dev/headless/clinical';
import {
  filterLibraryEntries,
  listLibraryEntries,
  listLibraryTags,
  listRecentLibraryEntries,
} from '../../../src/services/features/cases/caseLibrary';
import { RECENT_CASE_COUNT } from '../../../src/services/features/cases/caseStore';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { setUpClinicalTests } from './support';

const { createWard, createDevice } = setUpClinicalTests();

test('the library finds cases across conversations by status, tag and text', async () => {
  const { alice, bob, conversationId, syncOnlineMembers } = await createWard();
  const directChatId =
    await alice.session.directConversations.openDirectConversation(bob.userId);
  const vertigo = await queueCase(alice, directChatId, {
    title: 'Vertigo',
    patientReference: '943 476 5919',
    background: 'Known Ménière’s disease',
    tags: ['ENT', 'Falls'],
  });
  await alice.syncConversation(directChatId);
  const syncope = await queueCase(bob, conversationId, {
    title: 'Syncope',
    tags: ['falls'],
  });
  bob.session.composer.sendContent(syncope, {
    kind: 'conclusion',
    text: 'Postural hypotension',
  });
  await syncOnlineMembers();

  const entries = listLibraryEntries(alice.session);
  expect(listLibraryTags(entries)).toEqual(['Falls', 'ENT']);
  for (const [filter, expectedRefs] of [
    [{ tag: 'FALLS' }, [syncope, vertigo]],
    [{ status: 'open' }, [vertigo]],
    [{ query: '9434765919' }, [vertigo]],
    [{ query: " meniere's  VERTIGO" }, [vertigo]],
    [{ query: '#falls postural', status: 'resolved' }, [syncope]],
    [{ query: 'syncope', tag: 'ENT' }, []],
  ]) {
    expect(filterLibraryEntries(entries, filter)).toMatchObject(expectedRefs);
  }
});

test('the library opens on a bounded number of cases, which an old case rejoins with a reply', async () => {
  const device = await createDevice('Alice');
  device.setOnline(false);
  const refs = [];
  for (let index = 0; index < RECENT_CASE_COUNT + 5; index++) {
    refs.push(
      await queueCase(device, NOTES_CONVERSATION_ID, {
        title: `Case ${index}`,
      }),
    );
    device.platform.clock.advanceTime(10);
  }
  device.session.composer.sendText(refs[0], 'Readmitted');
  await device.restartApp();
  const recentEntries = listRecentLibraryEntries(device.session);
  expect(recentEntries[0]).toMatchObject(refs[0]);
  expect(recentEntries).toEqual(
    listLibraryEntries(device.session).slice(0, RECENT_CASE_COUNT),
  );

  for (const { conversationId, caseId } of recentEntries) {
    device.session.messageDeletion.deleteForMe({
      conversationId,
      messageId: caseId,
    });
  }
  expect(listRecentLibraryEntries(device.session)).toHaveLength(5);
});
