import type { ComponentRef } from 'react';
import type { View } from 'react-native';
import { spacing } from '../../theme';

export const CONTENT_END_PADDING = spacing.sm;

export type ViewElement = ComponentRef<typeof View>;

/** `top` is measured from the top of the content. */
export interface RowFrame {
  readonly key: string;
  readonly top: number;
  readonly height: number;
}

/** The part of the content that is on screen, and the rows that overlap it. */
export interface Viewport {
  readonly top: number;
  readonly height: number;
  readonly frames: readonly RowFrame[];
}

/** Reads the committed layout synchronously, so no size is estimated or cached. */
export function createListLayout() {
  const rowElements = new Map<string, ViewElement>();
  const containerRef: { current: ViewElement | null } = { current: null };

  function getFrame(key: string | undefined): RowFrame | undefined {
    const element = key && rowElements.get(key);
    return element
      ? { key, top: element.offsetTop, height: element.offsetHeight }
      : undefined;
  }

  return {
    containerRef,
    getFrame,
    getViewportHeight: () => containerRef.current?.offsetHeight ?? 0,

    getContentHeight(lastRowKey: string | undefined): number {
      const frame = getFrame(lastRowKey);
      return frame ? frame.top + frame.height + CONTENT_END_PADDING : 0;
    },

    setRowElement(key: string, element: ViewElement | null): void {
      if (element) {
        rowElements.set(key, element);
      } else {
        rowElements.delete(key);
      }
    },
  };
}

export type ListLayout = ReturnType<typeof createListLayout>;

/** Negative for a row outside the viewport, by its distance. */
export function getVisibleHeight(
  frame: RowFrame,
  { top, height }: Omit<Viewport, 'frames'>,
): number {
  return (
    Math.min(frame.top + frame.height, top + height) - Math.max(frame.top, top)
  );
}
