import { syncDevices } from '../../dev/headless/scenarios';
import { expect, expectAccessible } from './support';
import { getListRow } from './support/commonSteps';
import {
  appendNumberedHistory,
  type ConversationPage,
  openConversation,
  test,
} from './support/conversationSteps';

/** About five list heights of one-line messages, and the rows that are dropped together. */
const MAX_ROW_COUNT = 130;

/** Scrolls by `distance` in each frame until `lastText` is mounted. Returns the mounted texts of every frame. */
function scrollUntilMounted(
  { list }: ConversationPage,
  distance: number,
  lastText: string,
) {
  return list.evaluate(
    async (element, input) => {
      const windows: string[][] = [];
      while (!windows.at(-1)?.includes(input.lastText)) {
        element.scrollBy({ top: input.distance });
        await new Promise(requestAnimationFrame);
        windows.push(
          [...element.querySelectorAll('[role=article]')].map(
            row => row.textContent,
          ),
        );
      }
      return windows;
    },
    { distance, lastText },
  );
}

test('list: a long outbox is mounted in a bounded window that skips no message', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  const listTexts = (prefix: string, length: number) =>
    Array.from({ length }, (_value, index) => `${prefix} ${index}`);
  const unsentTexts = listTexts('Unsent', 180);
  const texts = [...listTexts('Note', 20), ...unsentTexts];
  appendNumberedHistory(alice, conversationId, 20);
  const device = await openDevice(alice);
  await device.setOnline(false);
  await device.page.evaluate(
    input => {
      const { composer, store } =
        window.wardline!.services.sessionManager.getSession()!;
      store.runTransaction(() =>
        input.unsentTexts.forEach(text =>
          composer.sendText(input.timeline, text),
        ),
      );
    },
    { timeline: { conversationId, caseId: null }, unsentTexts },
  );
  const conversation = await openConversation(device, 'Bob Osei');
  await expect(conversation.getBody('Unsent 179')).toBeInViewport({ ratio: 1 });

  for (const [distance, lastText] of [
    [-300, 'Note 0'],
    [300, 'Unsent 170'],
  ] as const) {
    for (const mountedTexts of await scrollUntilMounted(
      conversation,
      distance,
      lastText,
    )) {
      const firstIndex = texts.indexOf(mountedTexts[0]!);
      expect(mountedTexts.length).toBeLessThan(MAX_ROW_COUNT);
      expect(mountedTexts).toEqual(
        texts.slice(firstIndex, firstIndex + mountedTexts.length),
      );
    }
  }

  await conversation.sendText('Last one');
  await expect(conversation.getBody('Last one')).toBeInViewport({ ratio: 1 });
  await expectAccessible(device.page);
});

test('list: Chats shows a deleted message in no frame after the conversation closes', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await bob.sendText(conversationId, 'Give 50 mg');
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(alice);
  await expect(getListRow(device, 'Bob Osei')).toContainText('Give 50 mg');
  const conversation = await openConversation(device, 'Bob Osei');
  // A draft that changes in every frame leaves the covered tabs no pause in which to update.
  const previews = await device.page.evaluateHandle(
    timeline => {
      const { drafts } = window.wardline!.services.sessionManager.getSession()!;
      const texts: string[] = [];
      requestAnimationFrame(function recordFrame(timeMs) {
        const row = document.querySelector('[data-testid=chat-row]')!;
        if (row.checkVisibility()) {
          texts.push(row.textContent);
        } else {
          drafts.updateDraft(timeline, { text: ' '.repeat(1 + (timeMs % 7)) });
          requestAnimationFrame(recordFrame);
        }
      });
      return texts;
    },
    { conversationId, caseId: null },
  );
  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: messageId,
  });
  await expect(conversation.list.getByText(/deleted/)).toBeVisible();
  await device.getButton('Back').click();

  await expect
    .poll(() => previews.jsonValue())
    .toEqual([expect.stringContaining('deleted')]);
});
