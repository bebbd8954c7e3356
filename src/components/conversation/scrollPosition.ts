import type { PlatformOSType } from 'react-native';
import type { ListLayout, RowFrame } from './listLayout';

/** Layout values are rounded, and scroll offsets are not. */
export const ROUNDING_TOLERANCE = 2;

/**
 * The offset of a scroll view in the committed layout. The scroll view moves with its first visible row, but reports
 * the new offset only later.
 */
export function createScrollPosition(
  platformName: PlatformOSType,
  layout: Pick<ListLayout, 'getFrame'>,
  sendScrollCommand: (offset: number) => void,
) {
  /** Android runs a scroll command before a layout that is committed but not mounted. */
  const runsCommandsEarly = platformName === 'android';
  let offset = 0;
  let anchorFrame: RowFrame | undefined;
  let isShiftUnreported = false;
  let isMountPending = false;
  let mustRepeatCommand = false;

  function scrollToOffset(newOffset: number): void {
    offset = Math.max(0, newOffset);
    mustRepeatCommand = isMountPending;
    sendScrollCommand(offset);
  }

  /** A browser does not anchor at offset 0. iOS and Android clamp the offset to the new end before they shift it. */
  const isShiftMisapplied = (shift: number, endOffset: number) =>
    platformName === 'web'
      ? shift > 0 && offset === 0
      : shift < 0 && offset > endOffset + ROUNDING_TOLERANCE;

  return {
    /** After this many frames, a committed layout is mounted. */
    mountFrameCount: runsCommandsEarly ? 2 : 1,
    getOffset: () => offset,
    scrollToOffset,

    setAnchorFrame(frame: RowFrame | undefined): void {
      anchorFrame = frame;
    },

    recordCommit(endOffset: number): void {
      isMountPending = runsCommandsEarly;
      const frame = layout.getFrame(anchorFrame?.key);
      const shift = frame && anchorFrame ? frame.top - anchorFrame.top : 0;
      const needsCommand = isShiftMisapplied(shift, endOffset);
      anchorFrame = frame;
      offset = Math.max(0, Math.min(offset + shift, endOffset));
      isShiftUnreported ||= shift !== 0;
      if (needsCommand) {
        scrollToOffset(offset);
      }
    },

    /** Returns whether commands since the last commit may have run before its layout. */
    recordMount(): boolean {
      const wasMountPending = isMountPending;
      isMountPending = false;
      if (mustRepeatCommand) {
        scrollToOffset(offset);
      }
      return wasMountPending;
    },

    /** Returns false, and keeps the offset, when `reportedOffset` would denote other rows than those on screen. */
    recordOffset(reportedOffset: number, isLayoutCurrent: boolean): boolean {
      if (mustRepeatCommand || (isShiftUnreported && !isLayoutCurrent)) {
        return false;
      }
      offset = reportedOffset;
      isShiftUnreported = false;
      return true;
    },
  };
}
