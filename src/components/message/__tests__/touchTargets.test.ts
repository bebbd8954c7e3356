import { createTouchTargets, type TouchTargetRef } from '../touchTargets';

function setUpRows() {
  const targets = createTouchTargets();
  const calls: string[] = [];
  return {
    targets,
    calls,
    touchRow(name: string, canReply = true) {
      const targetRef: TouchTargetRef = {
        current: {
          canReply,
          onSwipeStart: () => calls.push(`swipe ${name}`),
          onReply: () => calls.push(`reply ${name}`),
          onLongPress: () => calls.push(`menu ${name}`),
        },
      };
      targets.reportRowTouch(targetRef);
      targets.startTouch();
      return targetRef;
    },
  };
}

describe('touchTargets', () => {
  test('replies to the swiped row after a second finger touches another', () => {
    const { targets, calls, touchRow } = setUpRows();
    touchRow('first');
    targets.startSwipe();
    touchRow('second');
    targets.dispatchReply();
    expect(calls).toEqual(['swipe first', 'reply first']);
  });

  test('ignores a swipe that activates before its touch is reported', () => {
    const { targets, calls, touchRow } = setUpRows();
    touchRow('previous');
    targets.resetSwipe();
    targets.startSwipe();
    targets.dispatchReply();
    expect(calls).toEqual([]);
  });

  test('opens the menu after the long press has cancelled the swipe', () => {
    const { targets, calls, touchRow } = setUpRows();
    touchRow('first');
    targets.resetSwipe();
    targets.dispatchLongPress();
    expect(calls).toEqual(['menu first']);
  });

  test('does not swipe a row without canReply', () => {
    const { targets, calls, touchRow } = setUpRows();
    touchRow('first', false);
    targets.startSwipe();
    targets.dispatchReply();
    expect(calls).toEqual([]);
  });

  test('ignores a row that is unmounted during the touch', () => {
    const { targets, calls, touchRow } = setUpRows();
    const targetRef = touchRow('first');
    targets.startSwipe();
    targetRef.current = null;
    targets.dispatchReply();
    targets.dispatchLongPress();
    expect(calls).toEqual(['swipe first']);
  });
});
