import { createScrollPosition } from '../scrollPosition';

/** Mounted at `offset`, where the row that the scroll view anchors to starts. */
function createMountedPosition(
  platformName: 'android' | 'ios' | 'web',
  offset: number,
) {
  const commands: number[] = [];
  let frame = { key: 'anchor', top: offset, height: 50 };
  const position = createScrollPosition(
    platformName,
    { getFrame: () => frame },
    commandOffset => commands.push(commandOffset),
  );
  position.recordOffset(offset, true);
  position.setAnchorFrame(frame);
  function commitShift(shift: number, endOffset: number) {
    frame = { ...frame, top: frame.top + shift };
    position.recordCommit(endOffset);
  }
  return { position, commands, commitShift };
}

describe('scrollPosition', () => {
  test.each(['android', 'ios', 'web'] as const)(
    '%s: sends no command for a shift that the scroll view applies',
    platformName => {
      const { position, commands, commitShift } = createMountedPosition(
        platformName,
        2000,
      );
      commitShift(150, 3150);
      commitShift(-400, 2750);
      position.recordMount();
      expect([position.getOffset(), commands]).toEqual([1750, []]);
    },
  );

  test('ignores an offset that was reported before rows above the screen were dropped', () => {
    const { position, commitShift } = createMountedPosition('ios', 2000);
    commitShift(-400, 2600);
    expect(position.recordOffset(2010, false)).toBe(false);
    expect(position.getOffset()).toBe(1600);

    position.recordOffset(1620, true);
    commitShift(0, 2750);
    position.recordOffset(1630, false);
    expect(position.getOffset()).toBe(1630);
  });

  test.each([
    ['ios', 2000, -1500, 600, [500]],
    ['web', 2000, -1500, 600, []],
    ['web', 0, 150, 2000, [150]],
    ['ios', 0, 150, 2000, []],
  ] as const)(
    '%s: offset=%d shift=%d endOffset=%d sends %j',
    (platformName, offset, shift, endOffset, expectedCommands) => {
      const { commands, commitShift } = createMountedPosition(
        platformName,
        offset,
      );
      commitShift(shift, endOffset);
      expect(commands).toEqual(expectedCommands);
    },
  );

  test('android: repeats a command once after the mount, and ignores the offsets until then', () => {
    const { position, commands, commitShift } = createMountedPosition(
      'android',
      2000,
    );
    commitShift(-1500, 600);
    expect(position.recordOffset(0, true)).toBe(false);
    expect([position.recordMount(), position.recordMount()]).toEqual([
      true,
      false,
    ]);
    expect(commands).toEqual([500, 500]);
    expect(position.recordOffset(500, true)).toBe(true);
  });
});
