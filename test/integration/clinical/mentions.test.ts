import { randomUUID } from 'node:crypto';
import {
  resolveCorrectionMentions,
  resolveMemberMentions,
} from '../../../src/services/features/mentions/mentions';
import { MUTED_INDEFINITELY } from '../../../src/services/messaging/conversationList/chatList';
import { setUpClinicalTests } from './support';

const { createWard } = setUpClinicalTests();

test('a first name is a mention, unless the next word completes the name of a known user outside the group', async () => {
  const { bob, carol, conversationId } = await createWard();
  const { profiles } = bob.session;
  profiles.saveProfiles([
    {
      ...profiles.getProfile(carol.userId),
      userId: randomUUID(),
      fullName: 'Carol Smith',
    },
  ]);
  expect(
    ['@Carol Please see bed 4', '@Carol Smith please see bed 4'].map(text =>
      resolveMemberMentions(bob.session, conversationId, text),
    ),
  ).toEqual([[carol.userId], []]);
});

test.each([{ isRead: true }, { isRead: false }])(
  'a mention that a correction adds bypasses mute and has a badge: isRead=$isRead',
  async ({ isRead }) => {
    const { alice, bob, carol, conversationId, syncOnlineMembers } =
      await createWard();
    carol.session.chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
    const message = await bob.sendText(conversationId, 'Please see bed 4');
    await syncOnlineMembers();
    if (isRead) {
      carol.readTimeline(conversationId);
    }
    const text = '@Carol please see bed 4';
    bob.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: message.messageId,
      text,
      mentionedUserIds: resolveCorrectionMentions(bob.session, message, text),
    });
    await carol.waitUntil(({ notifications }) =>
      notifications.getBanner(false, false),
    );
    await syncOnlineMembers();
    expect(
      [alice, carol].map(({ session }) =>
        session.chatList.getChatSummary(conversationId),
      ),
    ).toMatchObject([
      { unreadCount: 1, mentionCount: 0 },
      { unreadCount: 1, mentionCount: 1 },
    ]);
  },
);
