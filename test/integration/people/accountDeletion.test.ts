import { createGroup } from '../../../dev/headless/scenarios';
import { COMMANDS } from '../../../server/src/operator/commands';
import { setUpTestDevices } from '../../support/testDevices';
import { listNotices } from '../restore/support';

const { getServer, createPair } = setUpTestDevices();

const DELETIONS = {
  user: device => device.session.api.callRoute('deleteAccount', {}),
  operator: device =>
    COMMANDS.find(command => command.name === 'delete').runCommand(
      { ...getServer().context, options: { yes: true } },
      device.userId,
    ),
};

test.each([
  ['user', 'direct'],
  ['operator', 'group'],
])(
  "a correction arrives after the %s has deleted its author's account, in a %s conversation",
  async (actor, kind) => {
    const { alice, bob, ...pair } = await createPair();
    const conversationId =
      kind === 'direct'
        ? pair.conversationId
        : await createGroup(alice, 'Ward 7', [bob]);
    const { messageId } = await alice.sendText(conversationId, '50 mg');
    await bob.waitForMessage(conversationId, messageId);
    bob.stopApp();
    alice.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: messageId,
      text: '5 mg',
    });
    await alice.syncConversation(conversationId);
    await DELETIONS[actor](alice);

    await bob.restartApp();
    await bob.syncConversation(conversationId);
    expect(bob.listTexts(conversationId)).toEqual(['5 mg']);
    expect(listNotices(bob, conversationId, 'messages_missed')).toEqual([]);
  },
);
